import type {ViewStyle} from 'react-native';

import type {SetTag} from '../../../components/sets/useSetTags';
import type {Theme} from '../../../theme/theme';

export interface CellAppearance {
  surfaceStyle: ViewStyle;
  nameColor: string;
  detailColor: string;
  /** Replaces the tags' own colours, which a filled or dimmed cell cannot show. */
  iconColor: string | null;
}

interface CellState {
  stageRank: number;
  tags: readonly SetTag[];
  isFavourite: boolean;
  isDimmed: boolean;
}

export function getCellAppearance(
  {colors, getCategoricalColor, getTintStyle}: Theme,
  {stageRank, tags, isFavourite, isDimmed}: CellState,
): CellAppearance {
  const hasTag = (kind: SetTag['kind']): boolean =>
    tags.some(tag => tag.kind === kind);
  const stageColor = getCategoricalColor(stageRank);

  if (isDimmed || hasTag('cancelled')) {
    return {
      surfaceStyle: hasTag('cancelled')
        ? {borderColor: colors.textMuted, borderStyle: 'dashed'}
        : {borderColor: colors.border},
      nameColor: colors.textMuted,
      detailColor: colors.textMuted,
      iconColor: colors.textMuted,
    };
  }
  if (isFavourite) {
    const fillColor = hasTag('clash') ? colors.danger : stageColor;
    return {
      surfaceStyle: {backgroundColor: fillColor, borderColor: fillColor},
      nameColor: colors.textOnFill,
      detailColor: colors.textOnFill,
      iconColor: colors.textOnFill,
    };
  }
  const tintStyle = getTintStyle(stageColor);
  return {
    surfaceStyle: hasTag('moved')
      ? {...tintStyle, borderColor: colors.warning}
      : tintStyle,
    nameColor: colors.text,
    detailColor: colors.textMuted,
    iconColor: null,
  };
}
