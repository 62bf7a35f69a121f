import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {StageMarker} from '../../../../domain/map/markers/marker';
import {
  LABEL_HEIGHT,
  LABEL_PADDING,
  STAGE_FONT_SIZE,
} from '../../../../domain/map/markers/markerGeometry';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {AppText} from '../../AppText';
import {MarkerLabel} from './MarkerLabel';

interface StageLabelProps {
  marker: StageMarker;
}

export function StageLabel({marker}: StageLabelProps): ReactElement {
  const {colors, getCategoricalColor, getTintStyle} = useTheme();
  const color = getCategoricalColor(marker.rank);
  const pillStyle = {
    backgroundColor: marker.isSelected ? color : colors.surface,
    borderColor: getTintStyle(color).borderColor,
  };
  return (
    <>
      <View
        style={[
          styles.name,
          (marker.isSelected || !marker.isInsideOutline) && pillStyle,
        ]}>
        <AppText
          variant="label"
          color={marker.isSelected ? colors.textOnFill : color}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}>
          {marker.label}
        </AppText>
      </View>
      <MarkerLabel text={marker.nowText} color={colors.success} />
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: LABEL_PADDING - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.tag,
  },
  text: {fontSize: STAGE_FONT_SIZE},
});
