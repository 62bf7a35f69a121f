import type {FlashListRef, ViewToken} from '@shopify/flash-list';
import {type ReactElement, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DayList} from '../../../../domain/lineup/dayList';
import type {ListRow} from '../../../../domain/lineup/listRows';
import {useNextFrameValue} from '../../../hooks/useNextFrameValue';
import {BackToNowButton, type NowPosition} from '../components/BackToNowButton';
import {useScrollToNow} from '../components/useScrollToNow';
import {NoMatchingSets} from '../filters/NoMatchingSets';
import {SetList} from './SetList';

interface DaySetListProps {
  date: string;
  dayList: DayList;
}

function getNowPosition(
  {nowIndex, onNowCount}: DayList,
  visibleRows: readonly ViewToken<ListRow>[],
): NowPosition {
  const indexes = visibleRows.flatMap(row => row.index ?? []);
  if (nowIndex === null || indexes.length === 0) {
    return 'visible';
  }
  if (Math.min(...indexes) > nowIndex + onNowCount + 1) {
    return 'above';
  }
  return Math.max(...indexes) < nowIndex ? 'below' : 'visible';
}

export function DaySetList({
  date,
  dayList: latestDayList,
}: DaySetListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListRow>>(null);
  // A clock tick or an update renders every screen, so the rows follow a frame later.
  const dayList = useNextFrameValue(latestDayList);
  const [initialIndex] = useState(dayList.nowIndex);
  const [nowPosition, setNowPosition] = useState<NowPosition>('visible');

  function scrollToNow(): void {
    const index = dayList.nowIndex ?? 0;
    listRef.current?.scrollToIndex({index, animated: true});
  }
  useScrollToNow(nowPosition === 'visible', scrollToNow);

  if (dayList.rows.length === 0) {
    return <NoMatchingSets date={date} />;
  }
  return (
    <View style={styles.container}>
      <SetList
        ref={listRef}
        rows={dayList.rows}
        keyExtractor={row => row.key}
        initialScrollIndex={initialIndex}
        onViewableItemsChanged={({viewableItems}) =>
          setNowPosition(getNowPosition(dayList, viewableItems))
        }
      />
      <BackToNowButton nowPosition={nowPosition} onScrollToNow={scrollToNow} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
