import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  countSetRows,
  removeFinishedRows,
} from '../../../../domain/timeline/timelineRow';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {StateMessage} from '../../../components/StateMessage';
import {useAppSelector} from '../../../hooks/store';
import {useNextFrameValue} from '../../../hooks/useNextFrameValue';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {selectTimelineRows} from '../../../state/favourites/timelineSelectors';
import {spacing} from '../../../theme/metrics';
import {IncrementalList} from '../components/IncrementalList';
import {FinishedSetsToggle} from './FinishedSetsToggle';
import {TimelineHeader} from './TimelineHeader';
import {TimelineRowView} from './TimelineRowView';
import {type SheetRequest, TimelineSheet} from './TimelineSheet';

/** Expanding the finished sets must reveal them, not hold the row that was on top. */
const NO_SCROLL_ANCHOR = {disabled: true};

interface TimelineViewProps {
  date: string;
  onBrowseLineup(): void;
}

export function TimelineView({
  date,
  onBrowseLineup,
}: TimelineViewProps): ReactElement {
  // A decision renders every row, so the rows follow a frame after the plan is built.
  const rows = useNextFrameValue(
    useAppSelector(state => selectTimelineRows(state, date)),
  );
  const nowMs = useAppSelector(selectNowMinuteMs);
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);

  if (countSetRows(rows) === 0) {
    return (
      <ScreenScrollView>
        {rows.map(row => (
          <TimelineRowView
            key={row.key}
            row={row}
            onOpenSheet={setSheetRequest}
          />
        ))}
        <StateMessage
          icon="star-outline"
          title="Nothing planned yet"
          message="Star acts to build your day."
          action={{label: 'Browse the lineup', onPress: onBrowseLineup}}
        />
      </ScreenScrollView>
    );
  }

  const remainingRows = removeFinishedRows(rows, nowMs);
  const finishedCount = countSetRows(rows) - countSetRows(remainingRows);
  const header = (
    <View style={[styles.row, styles.header]}>
      <TimelineHeader
        date={date}
        onDecideClashes={() => setSheetRequest({kind: 'unresolvedClashes'})}
      />
      {finishedCount > 0 && (
        <FinishedSetsToggle
          finishedCount={finishedCount}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );

  return (
    <>
      <IncrementalList
        data={isExpanded ? rows : remainingRows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({item}) => (
          <View style={styles.row}>
            <TimelineRowView row={item} onOpenSheet={setSheetRequest} />
          </View>
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
      />
      {sheetRequest && (
        <TimelineSheet
          request={sheetRequest}
          date={date}
          onClose={() => setSheetRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.md},
  header: {gap: spacing.md},
  row: {paddingHorizontal: spacing.screen, paddingBottom: spacing.md},
});
