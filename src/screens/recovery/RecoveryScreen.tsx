import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {useTheme} from '../../theme/useTheme';

export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Screen gradientColor={colors.warning}>
      <StateMessage
        icon="lifebuoy"
        color={colors.warning}
        title="Something went wrong"
        message="Your stars, pins and friends are safe on this phone."
        action={{label: 'Restart Pennant', onPress: () => resetErrorBoundary()}}
      />
    </Screen>
  );
}
