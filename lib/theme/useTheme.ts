import { createContext, useContext } from 'react';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/lib/theme/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

/** The scheme and colours of the nearest `ThemeScope`, for SVG and other props that take no class. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: THEME_COLORS[scheme] };
}
