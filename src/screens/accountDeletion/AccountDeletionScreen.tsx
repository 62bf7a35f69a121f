import {type ReactElement, useEffect, useState} from 'react';

import {SECOND_MS} from '../../../domain/time/units';
import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {useAppSelector} from '../../hooks/store';
import {selectIsOnline} from '../../state/device/slice';
import {useTheme} from '../../theme/useTheme';

const SPINNER_TIMEOUT_MS = 20 * SECOND_MS;

export function AccountDeletionScreen(): ReactElement {
  const {colors} = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), SPINNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      {isOnline && !isOverdue ? (
        <StateMessage
          icon="trash-can-outline"
          color={colors.danger}
          title="Deleting your account"
          message="Removing everything from our servers and this phone."
          isLoading
        />
      ) : (
        <StateMessage
          icon="cloud-off-outline"
          color={colors.warning}
          title="Waiting for signal"
          message="Your account isn’t fully deleted yet. Pennant finishes the job as soon as it’s open with a connection."
        />
      )}
    </Screen>
  );
}
