import {type ReactElement, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {formatDate} from '../../../../domain/time/timeFormat';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectDatesWithUnresolvedClashes} from '../../../state/favourites/clashSelectors';
import {selectLineupDays} from '../../../state/lineup/daySelectors';
import {showDay} from '../../../state/lineup/thunks';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface DaySelectorProps {
  date: string;
}

/** Scrolls when the days do not fit, and keeps the selected one in the middle. */
export function DaySelector({date}: DaySelectorProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const days = useAppSelector(selectLineupDays);
  const clashDates = useAppSelector(selectDatesWithUnresolvedClashes);
  const scrollViewRef = useRef<ScrollView>(null);
  const previousDateRef = useRef(date);
  const frame = useSafeAreaFrame();
  const [contentWidth, setContentWidth] = useState(0);

  const selectedIndex = days.findIndex(day => day.date === date);
  const selectedCentreX = (contentWidth * (selectedIndex + 0.5)) / days.length;
  const isScrollable = contentWidth > frame.width;

  useEffect(() => {
    if (!isScrollable) {
      return;
    }
    const x = Math.max(0, selectedCentreX - frame.width / 2);
    scrollViewRef.current?.scrollTo({
      x,
      animated: date !== previousDateRef.current,
    });
    previousDateRef.current = date;
  }, [isScrollable, date, selectedCentreX, frame.width]);

  const options = days.map(day => {
    const label = formatDate(day.date, 'EEE d');
    return clashDates.includes(day.date)
      ? {
          value: day.date,
          label,
          accessibilityLabel: `${label}, clashes to decide`,
          dotColor: colors.danger,
        }
      : {value: day.date, label};
  });
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={setContentWidth}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <SegmentedControl
        label="Day"
        options={options}
        value={date}
        onChange={newDate => dispatch(showDay(newDate))}
        style={styles.control}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  content: {flexGrow: 1, paddingHorizontal: spacing.screen},
  control: {flexGrow: 1},
});
