import {createContext, useContext} from 'react';

import {useTheme} from '../theme/useTheme';

export const IsInSheetContext = createContext(false);

/** The fill and outline of a card or control, which is raised when it lies on a sheet. */
export function useSurfaceStyle(): {
  backgroundColor: string;
  borderColor: string;
} {
  const {colors} = useTheme();
  const isInSheet = useContext(IsInSheetContext);
  return {
    backgroundColor: isInSheet ? colors.surfaceRaised : colors.surface,
    borderColor: colors.border,
  };
}
