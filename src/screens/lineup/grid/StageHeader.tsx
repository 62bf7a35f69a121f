import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {GridColumn} from '../../../../domain/grid/gridLayout';
import {formatInteger} from '../../../../domain/text/textFormat';
import {AppText} from '../../../components/AppText';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {CELL_GAP, MAX_GRID_SCALE, MAX_LABEL_WIDTH} from './gridMetrics';
import {StickyLabel} from './StickyLabel';
import type {ScrollOffsets} from './useGridScroll';

interface StageHeaderProps extends ScrollOffsets {
  column: GridColumn;
}

export const StageHeader = memo(function StageHeaderContent({
  column: {stage, stageRank, x, width: columnWidth},
  ...scrollOffsets
}: StageHeaderProps): ReactElement {
  const {getCategoricalColor} = useTheme();
  const width = columnWidth - CELL_GAP;
  const labelWidth = Math.min(width, MAX_LABEL_WIDTH);
  return (
    <View
      style={[
        styles.header,
        {left: x, width, borderColor: getCategoricalColor(stageRank)},
      ]}>
      <StickyLabel
        {...scrollOffsets}
        range={{x, y: 0, width: width - labelWidth, height: 0}}
        width={labelWidth}>
        <AppText
          role="heading"
          variant="label"
          numberOfLines={stage.capacity === null ? 2 : 1}
          maxFontSizeMultiplier={MAX_GRID_SCALE}>
          {stage.name}
        </AppText>
        {stage.capacity !== null && (
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_SCALE}>
            {formatInteger(stage.capacity)}
          </AppText>
        )}
      </StickyLabel>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderBottomWidth: 3,
  },
});
