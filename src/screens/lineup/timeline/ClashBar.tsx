import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeClashStatus} from '../../../../domain/timeline/clashText';
import {needsResolution} from '../../../../domain/timeline/plan';
import type {PlanClash, PlanEntry} from '../../../../domain/timeline/planModel';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {MIN_TARGET_SIZE, radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface ClashBarProps {
  clash: PlanClash;
  /** Null when the bar lies between its own two sets. */
  otherEntry: PlanEntry | null;
  onPress(): void;
}

export function ClashBar({
  clash,
  otherEntry,
  onPress,
}: ClashBarProps): ReactElement {
  const {colors} = useTheme();
  const isUrgent = useAppSelector(state =>
    needsResolution(clash, selectNowMinuteMs(state)),
  );
  const {first, second, overlapMinutes, isUnresolved} = clash;
  const status = describeClashStatus(clash);
  const color = isUrgent ? colors.textOnFill : colors.textMuted;
  const actionLabel = isUnresolved ? 'Decide' : 'Change';

  return (
    <Touchable
      aria-label={`${overlapMinutes} min clash, ${first.artist.name} and ${second.artist.name}, ${status ?? 'Decide'}`}
      onPress={onPress}
      style={[
        styles.bar,
        otherEntry && styles.attached,
        {borderColor: isUrgent ? colors.danger : colors.border},
        isUrgent && {backgroundColor: colors.danger},
      ]}>
      <Icon
        name={isUnresolved ? 'alert' : 'check-circle-outline'}
        size={18}
        color={color}
      />
      <View style={styles.text}>
        <AppText variant="label" color={color} numberOfLines={2}>
          {otherEntry
            ? `${overlapMinutes} min with ${otherEntry.artist.name}`
            : `${overlapMinutes} min clash`}
        </AppText>
        {status !== null && (
          <AppText variant="caption" color={color} numberOfLines={2}>
            {status}
          </AppText>
        )}
      </View>
      {!otherEntry && (
        <AppText variant="label" color={color}>
          {actionLabel}
        </AppText>
      )}
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  attached: {marginTop: -6},
  text: {flex: 1},
});
