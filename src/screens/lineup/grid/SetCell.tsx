import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {GridCell} from '../../../../domain/grid/gridLayout';
import {formatTimeRange} from '../../../../domain/time/timeFormat';
import {useSetActions} from '../../../components/sets/useSetActions';
import {useSetTags} from '../../../components/sets/useSetTags';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectIsFavourite} from '../../../state/favourites/selectors';
import {selectMatchesFilters} from '../../../state/lineup/listSelectors';
import {useTheme} from '../../../theme/useTheme';
import {getCellAppearance} from './cellAppearance';
import {CellLabel, TYPICAL_LABEL_HEIGHT} from './CellLabel';
import {CELL_GAP, MAX_LABEL_WIDTH} from './gridMetrics';
import {StickyLabel} from './StickyLabel';
import type {ScrollOffsets} from './useGridScroll';

/** The margin and the border, at the top and the bottom. */
const VERTICAL_INSET = 4;
/** A label that could move less than this is not worth an animated view. */
const MIN_STICKY_DISTANCE = 30;

interface SetCellProps extends ScrollOffsets {
  cell: GridCell;
  scale: number;
}

export const SetCell = memo(function SetCellContent({
  cell: {entry, x, y, width: laneWidth, height},
  scale,
  ...scrollOffsets
}: SetCellProps): ReactElement {
  const {set, artist, stage, stageRank} = entry;
  const theme = useTheme();
  const {festival} = useFestivalPack();
  const {openDetails, openLink} = useSetActions(set.id);
  const tags = useSetTags(set);
  const isFavourite = useAppSelector(state => selectIsFavourite(state, set.id));
  const isDimmed = useAppSelector(state => !selectMatchesFilters(state, entry));

  const timeText = formatTimeRange(festival, set);
  const labelParts = [
    artist.name,
    stage.name,
    timeText,
    isFavourite && 'Starred',
    ...tags.map(tag => tag.label),
    isDimmed && 'Outside your filters',
  ];
  const appearance = getCellAppearance(theme, {
    stageRank,
    tags,
    isFavourite,
    isDimmed,
  });
  const width = laneWidth - CELL_GAP;
  const labelWidth = Math.min(width, MAX_LABEL_WIDTH);
  const labelRange = {
    x,
    y,
    width: width - labelWidth,
    height: Math.max(0, height - TYPICAL_LABEL_HEIGHT * scale),
  };
  const label = (
    <CellLabel
      name={artist.name}
      timeText={timeText}
      tags={tags}
      isFavourite={isFavourite}
      appearance={appearance}
      height={(height - VERTICAL_INSET) / scale}
    />
  );
  const {background: backgroundColor} = theme.colors;
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={openDetails}
      onLongPress={openLink}
      style={[styles.cell, {left: x, top: y, width, height, backgroundColor}]}>
      <View style={[styles.surface, appearance.surfaceStyle]}>
        {labelRange.width > 0 || labelRange.height > MIN_STICKY_DISTANCE ? (
          <StickyLabel {...scrollOffsets} range={labelRange} width={labelWidth}>
            {label}
          </StickyLabel>
        ) : (
          label
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {position: 'absolute', borderRadius: 10},
  surface: {
    flex: 1,
    marginVertical: 1,
    borderRadius: 10,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
