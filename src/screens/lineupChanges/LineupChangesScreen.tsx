import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {LineupChange} from '../../../domain/festival/lineupChanges';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionDivider} from '../../components/SectionDivider';
import {StateMessage} from '../../components/StateMessage';
import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import type {RootScreenProps} from '../../navigation/routes';
import {selectFavouriteSetIds} from '../../state/favourites/selectors';
import {selectLineupChanges} from '../../state/lineupUpdates/selectors';
import {spacing} from '../../theme/metrics';
import {ChangeRow} from './components/ChangeRow';

/** A string is a section heading. */
type ListItem = string | LineupChange;

function buildSection(heading: string, changes: LineupChange[]): ListItem[] {
  return changes.length === 0 ? [] : [heading, ...changes];
}

function renderItem({item}: {item: ListItem}): ReactElement {
  return (
    <View style={styles.item}>
      {typeof item === 'string' ? (
        <SectionDivider label={item} />
      ) : (
        <ChangeRow change={item} />
      )}
    </View>
  );
}

export function LineupChangesScreen({
  navigation,
}: RootScreenProps<'LineupChanges'>): ReactElement {
  const insets = useSafeAreaInsets();
  const {festival} = useFestivalPack();
  const changes = useAppSelector(selectLineupChanges);
  const favouriteSetIds = useAppSelector(selectFavouriteSetIds);
  const items = [
    ...buildSection(
      'Your starred sets',
      changes.filter(change => favouriteSetIds.has(change.setId)),
    ),
    ...buildSection(
      'Across the lineup',
      changes.filter(change => !favouriteSetIds.has(change.setId)),
    ),
  ];
  return (
    <Screen>
      <ScreenHeader
        overline={`Lineup version ${festival.lineupVersion}`}
        title="What changed"
        onBack={navigation.goBack}
      />
      {items.length === 0 ? (
        <StateMessage
          icon="calendar-check"
          title="No changes to the schedule"
          message="Sets that move, join or drop out after your download show up here."
        />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          getItemType={item => typeof item}
          keyExtractor={item => (typeof item === 'string' ? item : item.setId)}
          contentContainerStyle={{paddingBottom: insets.bottom}}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.screen, paddingBottom: spacing.md},
});
