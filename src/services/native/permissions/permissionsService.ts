import {Platform} from 'react-native';

import type {PermissionsService} from '../../deviceServices';
import {createAndroidPermissions} from './androidPermissions';
import {createIosPermissions} from './iosPermissions';

export function createPermissionsService(): PermissionsService {
  return Platform.OS === 'android'
    ? createAndroidPermissions(Platform.Version)
    : createIosPermissions();
}
