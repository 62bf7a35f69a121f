import type {ReactElement} from 'react';

import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {StateMessage} from '../../../components/StateMessage';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {TopBar} from './TopBar';

interface MissingSetProps {
  onBack(): void;
}

/** An old notification can name a set that an update removed, or one of another festival. */
export function MissingSet({onBack}: MissingSetProps): ReactElement {
  const {festival} = useFestivalPack();
  return (
    <Screen>
      <TopBar onBack={onBack} />
      <ScreenScrollView>
        <StateMessage
          icon="calendar-remove-outline"
          title="Set not found"
          message={`This set isn’t in the latest ${festival.name} lineup.`}
          action={{label: 'Go back', onPress: onBack}}
        />
      </ScreenScrollView>
    </Screen>
  );
}
