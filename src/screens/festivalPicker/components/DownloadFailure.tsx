import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import type {DownloadFailureCause} from '../../../state/festival/slice';
import {useTheme} from '../../../theme/useTheme';

const ADVICE: Record<DownloadFailureCause, string> = {
  connection: 'Check your signal',
  storage: 'Free up some space',
  invalidData: 'This lineup isn’t available right now',
};

interface DownloadFailureProps {
  cause: DownloadFailureCause;
  onRetry(): void;
}

export function DownloadFailure({
  cause,
  onRetry,
}: DownloadFailureProps): ReactElement {
  const {colors} = useTheme();
  return (
    <ListRow
      leading={<Icon name="alert-circle-outline" color={colors.danger} />}
      title="Download stopped"
      subtitle={ADVICE[cause]}
      trailing={
        <Button
          label="Retry"
          variant="tinted"
          size="compact"
          onPress={onRetry}
        />
      }
    />
  );
}
