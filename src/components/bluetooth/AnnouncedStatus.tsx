import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {type StatusText, useAnnouncement} from './useAnnouncement';

/** Fits the longest fixed title on one line. */
const FONT_SIZE_PER_WIDTH = 0.074;
const LINE_HEIGHT_RATIO = 1.2;

export function AnnouncedStatus({title, message}: StatusText): ReactElement {
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const fontSize = Math.min(
    typography.title.fontSize,
    width * FONT_SIZE_PER_WIDTH,
  );
  useAnnouncement({title, message});
  return (
    <View style={styles.status}>
      <AppText
        role="heading"
        variant="title"
        isCentered
        style={{fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO}}>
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
  status: {minHeight: 86, gap: spacing.xs},
});
