import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {formatDayPrefix} from '../../../../domain/map/stageStatus';
import {
  formatClockTime,
  formatDuration,
  formatTimeRange,
} from '../../../../domain/time/timeFormat';
import {
  getElapsedFraction,
  getMinutesUntil,
} from '../../../../domain/time/units';
import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {FavouriteButton} from '../../../components/FavouriteButton';
import {Touchable} from '../../../components/Touchable';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {navigationRequested} from '../../../state/navigation/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface StageSetRowProps {
  entry: LineupEntry;
  isPlaying: boolean;
}

export function StageSetRow({
  entry: {set, artist},
  isPlaying,
}: StageSetRowProps): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMinuteMs);
  const overline = isPlaying ? 'Now' : 'Next';
  const timeText = isPlaying
    ? `Until ${formatClockTime(festival, set.end)} · ${formatDuration(getMinutesUntil(set.end, nowMs))} left`
    : formatDayPrefix(festival, set.start, nowMs) +
      formatTimeRange(festival, set);
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={`${overline}: ${artist.name}, ${timeText}`}
          onPress={() =>
            dispatch(navigationRequested({screen: 'SetDetails', setId: set.id}))
          }
          style={styles.text}>
          <AppText
            variant="overline"
            color={isPlaying ? colors.success : colors.textMuted}>
            {overline}
          </AppText>
          <AppText variant="rowTitle" numberOfLines={2}>
            {artist.name}
          </AppText>
          <AppText variant="caption">{timeText}</AppText>
        </Touchable>
        <FavouriteButton setId={set.id} artistName={artist.name} />
      </View>
      {isPlaying && (
        <View style={styles.progress}>
          <ProgressBar
            progress={getElapsedFraction(set, nowMs)}
            color={colors.success}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  text: {flex: 1, gap: 1, paddingLeft: 14, paddingVertical: 10},
  progress: {paddingHorizontal: 14, paddingBottom: 10},
});
