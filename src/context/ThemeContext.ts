import { createContext, useContext } from 'react';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from '../constants/colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useThemeScheme()];
}
