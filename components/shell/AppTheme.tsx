import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, type Theme, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/theme-scope';
import { type ColorScheme, THEME_COLORS } from '@/lib/theme/tokens';
import { useSettingsStore } from '@/stores/settingsStore';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { accent, background, card, foreground, border, destructive } = THEME_COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: accent,
      background,
      card,
      text: foreground,
      border,
      notification: destructive,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

/** Applies the chosen theme to the app, the system bars and native UI such as the share sheet. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const barScheme = usePathname() === '/live' ? 'dark' : scheme;

  useEffect(() => colorScheme.set(preference), [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[barScheme].background);
  }, [barScheme]);

  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style={barScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style={barScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope scheme={scheme}>{children}</ThemeScope>
    </ThemeProvider>
  );
}
