import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {
  LABEL_HEIGHT,
  STAGE_FONT_SIZE,
} from '../../../../domain/map/markers/markerGeometry';
import {AppText} from '../../AppText';

interface HaloTextProps {
  text: string | null;
  color: string;
  haloColor: string;
  isItalic?: boolean;
}

/** Text that lies directly on the map. */
export function HaloText({
  text,
  color,
  haloColor,
  isItalic,
}: HaloTextProps): ReactElement {
  return (
    <AppText
      variant="label"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.text,
        isItalic && styles.italic,
        {backgroundColor: haloColor},
      ]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    fontSize: STAGE_FONT_SIZE,
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: 8,
    overflow: 'hidden',
  },
  italic: {fontStyle: 'italic', fontWeight: '500'},
});
