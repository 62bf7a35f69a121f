import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BadgeKind} from '../../../../domain/stats/schemas';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme/metrics';
import {useBadge} from '../useBadge';
import {Medal} from './Medal';

interface BadgeCardProps {
  kind: BadgeKind;
  onPress(): void;
}

export function BadgeCard({kind, onPress}: BadgeCardProps): ReactElement {
  const badge = useBadge(kind);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${badge.name}, ${badge.statusText}`}
        onPress={onPress}
        style={styles.content}>
        <Medal badge={badge} size={68} />
        <View style={styles.name}>
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.15}>
            {badge.name}
          </AppText>
        </View>
        <AppText variant="caption" isCentered maxFontSizeMultiplier={1.6}>
          {badge.statusText}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  name: {justifyContent: 'center', minHeight: 40},
});
