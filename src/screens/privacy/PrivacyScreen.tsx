import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader overline="Pennant" title="Your data" />
    </Screen>
  );
}
