import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

const LABEL = 'Downloading lineup and map';

interface DownloadProgressProps {
  progress: number;
}

export function DownloadProgress({
  progress,
}: DownloadProgressProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {LABEL}
        </AppText>
        <AppText variant="caption">{`${Math.round(progress * 100)}%`}</AppText>
      </View>
      <ProgressBar label={LABEL} progress={progress} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 15,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
});
