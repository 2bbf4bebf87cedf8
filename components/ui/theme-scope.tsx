import { rgb } from 'd3-color';
import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/lib/theme/tokens';
import { ColorSchemeContext } from '@/lib/theme/useTheme';

function createVariableStyle(colors: ThemeColors): ReturnType<typeof vars> {
  const variables = Object.entries(colors).map(([token, color]) => {
    const { r, g, b } = rgb(color);
    return [`--${token}`, `${r} ${g} ${b}`];
  });
  return vars(Object.fromEntries(variables));
}

const VARIABLE_STYLES = {
  light: createVariableStyle(THEME_COLORS.light),
  dark: createVariableStyle(THEME_COLORS.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Sets the colour tokens for its descendants, both for class names and for `useTheme`. */
export function ThemeScope({
  scheme,
  className = 'flex-1',
  children,
}: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={VARIABLE_STYLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
