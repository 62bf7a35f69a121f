import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  LABEL_FONT_SIZE,
  LABEL_GAP,
  LABEL_HEIGHT,
  LABEL_PADDING,
} from '../../../../domain/map/markers/markerGeometry';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {AppText} from '../../AppText';

interface MarkerLabelProps {
  text: string | null;
  color: string;
}

/** The pill below a marker's symbol. */
export function MarkerLabel({
  text,
  color,
}: MarkerLabelProps): ReactElement | null {
  const {colors} = useTheme();
  if (text === null) {
    return null;
  }
  return (
    <View
      style={[
        styles.pill,
        {backgroundColor: colors.background, borderColor: colors.border},
      ]}>
      <AppText
        variant="tag"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    maxWidth: '100%',
    marginTop: LABEL_GAP,
    paddingHorizontal: LABEL_PADDING - 1,
    borderWidth: 1,
    borderRadius: radius.tag,
  },
  text: {fontSize: LABEL_FONT_SIZE},
});
