import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatDuration} from '../../../../domain/time/timeFormat';
import {getMinutesUntil} from '../../../../domain/time/units';
import type {Gap} from '../../../../domain/timeline/gapSuggestions';
import {getDurationMinutes} from '../../../../domain/timeline/intervals';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {MIN_TARGET_SIZE, radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface GapCardProps {
  gap: Gap;
  onPress(): void;
}

export function GapCard({gap, onPress}: GapCardProps): ReactElement {
  const {colors, getTintStyle} = useTheme();
  const remainingMinutes = useAppSelector(state =>
    getMinutesUntil(gap.end, Math.max(gap.start, selectNowMinuteMs(state))),
  );
  const {borderColor} = getTintStyle(colors.textMuted);
  if (remainingMinutes === 0) {
    return (
      <View style={[styles.card, {borderColor}]}>
        <AppText variant="caption">
          Free for {formatDuration(getDurationMinutes(gap))}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.card, {borderColor}]}>
      <AppText variant="caption">
        Free for {formatDuration(remainingMinutes)}
      </AppText>
      <AppText variant="label" color={colors.accent}>
        See what’s on
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
