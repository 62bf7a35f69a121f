import type {
  PermissionKind,
  PermissionStatus,
} from '../services/deviceServices';
import {selectPermissionStatus} from '../state/device/slice';
import {requestPermission} from '../state/device/thunks';
import {useAppDispatch, useAppSelector} from './store';

interface Permission {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  isMissing: boolean;
  /** Shows the system prompt, or opens the system settings once the prompt is blocked. */
  action: {label: string; onPress(): void};
}

export function usePermission(kind: PermissionKind): Permission {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectPermissionStatus(state, kind));
  return {
    status,
    isMissing: status !== null && status !== 'granted',
    action: {
      label: status === 'blocked' ? 'Open settings' : 'Allow',
      onPress: () => dispatch(requestPermission(kind)),
    },
  };
}
