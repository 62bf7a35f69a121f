import {
  darkCategoricalPalette,
  darkPalette,
  lightCategoricalPalette,
  lightPalette,
  type Palette,
} from './palette';

const TINT_BORDER_OPACITY = 0.32;

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** The colour of a stage (by capacity rank) or of a friend. */
  getCategoricalColor(index: number): string;
  /** The fill and outline of a tinted pill, tile or card. */
  getTintStyle(color: string): {backgroundColor: string; borderColor: string};
}

/** `color` is in #RRGGBB form. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createTheme(isDark: boolean): Theme {
  const colors = isDark ? darkPalette : lightPalette;
  const categoricalPalette = isDark
    ? darkCategoricalPalette
    : lightCategoricalPalette;
  const tintOpacity = isDark ? 0.14 : 0.09;
  return {
    isDark,
    colors,
    getCategoricalColor: index =>
      categoricalPalette[index % categoricalPalette.length] ?? colors.accent,
    getTintStyle: color => ({
      backgroundColor: applyOpacity(color, tintOpacity),
      borderColor: applyOpacity(color, TINT_BORDER_OPACITY),
    }),
  };
}

export const darkTheme = createTheme(true);
export const lightTheme = createTheme(false);
