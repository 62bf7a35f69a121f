import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {AreaMarker} from '../../../../domain/map/markers/marker';
import {
  LABEL_HEIGHT,
  STAGE_FONT_SIZE,
} from '../../../../domain/map/markers/markerGeometry';
import {getMapPalette} from '../../../theme/mapPalette';
import {radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {AppText} from '../../AppText';

interface AreaLabelProps {
  marker: AreaMarker;
}

/** The background is the area's own colour, which hides the symbols behind the text. */
export function AreaLabel({marker}: AreaLabelProps): ReactElement {
  const {text, fill} = getMapPalette(useTheme()).areas[marker.areaKind];
  return (
    <AppText
      variant="caption"
      color={text}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, {backgroundColor: fill}]}>
      {marker.label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    fontSize: STAGE_FONT_SIZE,
    fontStyle: 'italic',
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tag,
  },
});
