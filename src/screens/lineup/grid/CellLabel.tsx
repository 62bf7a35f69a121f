import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {SetTag} from '../../../components/sets/useSetTags';
import type {CellAppearance} from './cellAppearance';
import {MAX_GRID_SCALE} from './gridMetrics';

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 5;
const MAX_NAME_LINE_COUNT = 4;

/** The height of a label of three lines, before scaling. */
export const TYPICAL_LABEL_HEIGHT = 3 * LINE_HEIGHT + 2 * VERTICAL_PADDING;

interface CellLabelProps {
  name: string;
  timeText: string;
  tags: readonly SetTag[];
  isFavourite: boolean;
  appearance: CellAppearance;
  /** The space inside the cell, before scaling. */
  height: number;
}

/** The name, the times and the status icons of a set. A short cell drops the times and puts the status icons beside the name. */
export function CellLabel({
  name,
  timeText,
  tags,
  isFavourite,
  appearance: {nameColor, detailColor, iconColor},
  height,
}: CellLabelProps): ReactElement {
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / LINE_HEIGHT);
  const statusIcons = (isFavourite || tags.length > 0) && (
    <View style={styles.statusIcons}>
      {isFavourite && <Icon name="star" size={14} color={nameColor} />}
      {tags.map(({kind, icon, color}) => (
        <Icon key={kind} name={icon} size={14} color={iconColor ?? color} />
      ))}
    </View>
  );
  const hasIconLine = statusIcons !== false && lineCount >= 4;
  const nameLineCount = lineCount - (hasIconLine ? 2 : 1);
  const paddingTop = Math.min(VERTICAL_PADDING, (height - LINE_HEIGHT) / 2);
  return (
    <View style={[styles.label, {paddingTop}]}>
      <View style={styles.nameRow}>
        <AppText
          variant="label"
          color={nameColor}
          isStruckThrough={tags.some(tag => tag.kind === 'cancelled')}
          numberOfLines={Math.min(
            Math.max(nameLineCount, 1),
            MAX_NAME_LINE_COUNT,
          )}
          maxFontSizeMultiplier={MAX_GRID_SCALE}
          style={styles.name}>
          {name}
        </AppText>
        {!hasIconLine && statusIcons}
      </View>
      {lineCount >= 2 && (
        <AppText
          variant="caption"
          color={detailColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_SCALE}
          style={styles.time}>
          {timeText}
        </AppText>
      )}
      {hasIconLine && statusIcons}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {paddingHorizontal: 7},
  nameRow: {flexDirection: 'row', alignItems: 'flex-start'},
  name: {flex: 1, fontSize: 13, lineHeight: LINE_HEIGHT},
  time: {fontSize: 12, lineHeight: LINE_HEIGHT},
  statusIcons: {flexDirection: 'row', gap: 2, paddingTop: 1},
});
