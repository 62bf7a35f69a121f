import type {ReactElement, ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import {useAppSelector} from '../hooks/store';
import {selectSettings} from '../state/settings/slice';
import {darkTheme, lightTheme} from './theme';
import {ThemeContext} from './useTheme';

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({children}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) !== 'light';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}
