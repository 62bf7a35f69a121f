import type {ReactElement} from 'react';

import {useAnnouncement} from '../../../components/bluetooth/useAnnouncement';
import {StateMessage} from '../../../components/StateMessage';
import {useTheme} from '../../../theme/useTheme';

const TEXT = {
  title: 'Connect to tap phones',
  message:
    'Or enter their code in Friends now, and it sends when you have signal.',
};

export function OfflineState(): ReactElement {
  const {colors} = useTheme();
  useAnnouncement(TEXT);
  return (
    <StateMessage {...TEXT} icon="cloud-off-outline" color={colors.warning} />
  );
}
