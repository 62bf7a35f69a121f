import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader overline="Pennant" title="Map" />
    </Screen>
  );
}
