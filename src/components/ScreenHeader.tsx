import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {OfflinePill} from './OfflinePill';

interface ScreenHeaderProps {
  overline: string;
  title: string;
  /** A control beside the title; it moves below the title when both do not fit. */
  trailing?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  overline,
  title,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-left" label="Back" onPress={onBack} />
        </View>
      )}
      <View style={styles.overlineRow}>
        <AppText
          variant="overline"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={styles.shrinkingText}>
          {overline}
        </AppText>
        <OfflinePill />
      </View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.shrinkingText}>
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    marginTop: -spacing.xs,
  },
  backButton: {marginTop: spacing.xs, marginBottom: spacing.sm},
  overlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 24,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  shrinkingText: {flexShrink: 1},
});
