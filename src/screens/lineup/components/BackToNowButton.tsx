import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {
  selectCurrentDay,
  selectIsCurrentDayShown,
} from '../../../state/lineup/daySelectors';
import {daySelected} from '../../../state/lineup/slice';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/metrics';

/** The space that scrolling content leaves at its end, so that the button covers none of it. */
export const BACK_TO_NOW_CLEARANCE = MIN_TARGET_SIZE + 2 * spacing.md;

/** Where the current time lies, relative to the visible part of the day. */
export type NowPosition = 'above' | 'visible' | 'below';

interface BackToNowButtonProps {
  nowPosition: NowPosition;
  onScrollToNow(): void;
}

/** Floats over a day's content while the festival is live and the current time is out of view. */
export function BackToNowButton({
  nowPosition,
  onScrollToNow,
}: BackToNowButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const currentDay = useAppSelector(selectCurrentDay);
  const isCurrentDayShown = useAppSelector(selectIsCurrentDayShown);
  if (!currentDay || (isCurrentDayShown && nowPosition === 'visible')) {
    return null;
  }
  const arrowIcon = nowPosition === 'above' ? 'arrow-up' : 'arrow-down';
  return (
    <View style={styles.layer}>
      <Button
        label="Now"
        accessibilityLabel="Back to now"
        size="compact"
        icon={isCurrentDayShown ? arrowIcon : 'clock-outline'}
        onPress={
          isCurrentDayShown ? onScrollToNow : () => dispatch(daySelected(null))
        }
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', bottom: spacing.md, alignSelf: 'center'},
  button: {
    paddingHorizontal: spacing.screen,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  },
});
