import type {ReactElement} from 'react';

import {useAppSelector} from '../hooks/store';
import {selectIsOnline} from '../state/device/slice';
import {useTheme} from '../theme/useTheme';
import {Tag} from './Tag';

export function OfflinePill(): ReactElement | null {
  const {colors} = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Tag icon="cloud-off-outline" label="Offline" color={colors.warning} />
  );
}
