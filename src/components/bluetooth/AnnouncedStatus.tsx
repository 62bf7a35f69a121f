import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {type StatusText, useAnnouncement} from './useAnnouncement';

export function AnnouncedStatus({title, message}: StatusText): ReactElement {
  const {colors} = useTheme();
  useAnnouncement({title, message});
  return (
    <View style={styles.status}>
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textMuted} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits a message of two lines, so that the illustration stays still when the text changes.
  status: {minHeight: 82, gap: spacing.xs},
  title: {fontSize: 29, lineHeight: 35},
});
