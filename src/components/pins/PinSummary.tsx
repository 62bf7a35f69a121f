import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import type {IconName} from '../Icon';
import {Tile} from '../Tile';
import {useIsNarrow} from '../../hooks/useIsNarrow';

interface PinSummaryProps {
  icon: IconName;
  title: string;
  subtitle: string;
  subtitleColor?: string;
  isUnseen?: boolean;
}

export function PinSummary({
  icon,
  title,
  subtitle,
  subtitleColor,
  isUnseen,
}: PinSummaryProps): ReactElement {
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Card style={[styles.card, isUnseen && {borderColor: colors.meetPin}]}>
      {!isNarrow && <Tile icon={icon} color={colors.meetPin} size={40} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color={subtitleColor} numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {isUnseen && (
        <View style={[styles.dot, {backgroundColor: colors.meetPin}]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  text: {flex: 1},
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
  },
});
