import {type ReactElement, useEffect} from 'react';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/routes';
import {selectIsOnline} from '../../state/device/slice';
import {
  selectAvailableFestivals,
  selectFestivalId,
} from '../../state/festival/selectors';
import {festivalRequested} from '../../state/festival/slice';
import {openFestival, refreshCatalog} from '../../state/festival/thunks';
import {EmptyCatalog} from './components/EmptyCatalog';
import {FestivalCard} from './components/FestivalCard';

export function FestivalPickerScreen({
  navigation,
}: RootScreenProps<'FestivalPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const festivals = useAppSelector(selectAvailableFestivals);
  const activeFestivalId = useAppSelector(selectFestivalId);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (isOnline) {
      dispatch(refreshCatalog());
    }
  }, [isOnline, dispatch]);

  // A download that finishes after the user has left must not switch their festival.
  useEffect(
    () => () => {
      dispatch(festivalRequested(null));
    },
    [dispatch],
  );

  function handleFestivalPress(festivalId: string): void {
    if (festivalId === activeFestivalId) {
      navigation.goBack();
    } else {
      dispatch(openFestival(festivalId));
    }
  }

  return (
    <Screen>
      <ScreenHeader
        overline="Download once, use offline"
        title="Pick your festival"
        onBack={activeFestivalId === null ? undefined : navigation.goBack}
      />
      <ScreenScrollView>
        {festivals.length === 0 && <EmptyCatalog />}
        {festivals.map((festival, index) => (
          <FestivalCard
            key={festival.id}
            festival={festival}
            artworkIndex={index}
            onPress={() => handleFestivalPress(festival.id)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
