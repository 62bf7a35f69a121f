import type {ReactElement} from 'react';

import {useAppDispatch} from '../../hooks/store';
import {usePermission} from '../../hooks/usePermission';
import type {RadioError} from '../../state/bluetooth/selectors';
import {scanRetried} from '../../state/bluetooth/slice';
import {useTheme} from '../../theme/useTheme';
import {StateMessage} from '../StateMessage';
import {type StatusText, useAnnouncement} from './useAnnouncement';

interface RadioErrorStateProps {
  error: RadioError;
  /** One line that says why the screen needs the permission. */
  permissionReason: string;
}

export function RadioErrorState({
  error,
  permissionReason,
}: RadioErrorStateProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {status, action} = usePermission('bluetooth');
  const texts: Record<RadioError, StatusText> = {
    missingPermission: {
      title:
        status === 'blocked' ? 'Bluetooth isn’t allowed' : 'Allow Bluetooth',
      message: permissionReason,
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Turn it on to start searching.',
    },
    unsupported: {
      title: 'No Bluetooth on this phone',
      message: 'This needs Bluetooth Low Energy, which your phone lacks.',
    },
    scanFailed: {
      title: 'Bluetooth didn’t start',
      message: 'Turn it off and on. Some phones also need Location turned on.',
    },
  };
  useAnnouncement(texts[error]);

  if (error === 'missingPermission') {
    return <StateMessage {...texts[error]} icon="bluetooth" action={action} />;
  }
  const retryAction = {
    label: 'Try again',
    onPress: () => dispatch(scanRetried()),
  };
  return (
    <StateMessage
      {...texts[error]}
      icon="bluetooth-off"
      color={colors.warning}
      action={error === 'scanFailed' ? retryAction : undefined}
    />
  );
}
