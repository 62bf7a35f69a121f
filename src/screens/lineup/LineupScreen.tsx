import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {DeferredMount} from '../../components/DeferredMount';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import {StateMessage} from '../../components/StateMessage';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {selectShownDay} from '../../state/lineup/daySelectors';
import {
  type LineupView,
  selectLineupView,
  viewSelected,
} from '../../state/lineup/slice';
import {spacing} from '../../theme/metrics';
import {DaySelector} from './components/DaySelector';
import {GridView} from './grid/GridView';
import {ListView} from './list/ListView';
import {TimelineView} from './timeline/TimelineView';

const VIEW_OPTIONS: SegmentOption<LineupView>[] = [
  {value: 'list', label: 'List'},
  {value: 'timeline', label: 'Timeline'},
  {value: 'grid', label: 'Grid'},
];

export function LineupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const view = useAppSelector(selectLineupView);
  const day = useAppSelector(selectShownDay);
  return (
    <Screen>
      <ScreenHeader
        overline={festival.name}
        title="Lineup"
        trailing={
          <SegmentedControl
            label="View"
            variant="filled"
            options={VIEW_OPTIONS}
            value={view}
            onChange={newView => dispatch(viewSelected(newView))}
          />
        }
      />
      {day ? (
        <DeferredMount>
          <View key={view} style={styles.content}>
            {view === 'list' ? (
              <ListView date={day.date} />
            ) : (
              <DaySelector date={day.date} />
            )}
            {view === 'timeline' && (
              <TimelineView
                key={day.date}
                date={day.date}
                onBrowseLineup={() => dispatch(viewSelected('list'))}
              />
            )}
            {view === 'grid' && <GridView date={day.date} />}
          </View>
        </DeferredMount>
      ) : (
        <StateMessage
          icon="calendar-blank-outline"
          title="No set times yet"
          message="The lineup appears here as soon as it’s published."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.md},
});
