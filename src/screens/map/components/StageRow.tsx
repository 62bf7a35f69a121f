import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatWalk} from '../../../../domain/geo/walking';
import {
  describeStageStatus,
  type StageStatus,
} from '../../../../domain/map/stageStatus';
import {joinDetails} from '../../../../domain/text/textFormat';
import {formatDuration} from '../../../../domain/time/timeFormat';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useAppDispatch} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {selectionChanged} from '../../../state/map/slice';
import {radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface StageRowProps {
  status: StageStatus;
  nowMs: number;
}

export const StageRow = memo(function StageRowContent({
  status,
  nowMs,
}: StageRowProps): ReactElement {
  const {stage, rank} = status;
  const {colors, getCategoricalColor} = useTheme();
  const {festival} = useFestivalPack();
  const dispatch = useAppDispatch();
  const walk = useWalkTo(stage.centroid);
  const {nowText, nextText} = describeStageStatus(festival, status, nowMs);
  const isMissingFromMap = festival.bounds !== null && stage.centroid === null;
  return (
    <Touchable
      aria-label={joinDetails([
        stage.name,
        nowText,
        nextText,
        walk && formatWalk(walk),
        isMissingFromMap && 'Not on the map',
      ])}
      onPress={() =>
        dispatch(selectionChanged({kind: 'stage', stageId: stage.id}))
      }
      style={styles.row}>
      <View
        style={[styles.colorBar, {backgroundColor: getCategoricalColor(rank)}]}
      />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {stage.name}
        </AppText>
        {nowText && (
          <AppText variant="caption" color={colors.success} numberOfLines={1}>
            {nowText}
          </AppText>
        )}
        <AppText variant="caption" numberOfLines={1}>
          {nextText}
        </AppText>
      </View>
      {walk && (
        <View style={styles.walk}>
          <Icon name="walk" size={16} />
          <AppText variant="caption">{formatDuration(walk.minutes)}</AppText>
        </View>
      )}
      {isMissingFromMap && <Icon name="map-marker-off-outline" size={18} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  colorBar: {alignSelf: 'stretch', width: 4, borderRadius: radius.pill},
  text: {flex: 1},
  walk: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
