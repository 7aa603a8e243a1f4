import { createContext, useContext } from 'react';
import { lightTheme, type Theme } from '../theme/colors';

/** The app provides the system's theme; the reader provides its own to everything inside it. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
