// Class names and SVG both read these definitions.

const SHARED_COLORS = {
  primary: '#7c3aed',
  'primary-foreground': '#ffffff',
  overlay: '#000000',
  'zone-1': '#94a3b8',
  'zone-2': '#38bdf8',
  'zone-3': '#34d399',
  'zone-4': '#eab308',
  'zone-5': '#f43f5e',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#09090b',
  card: '#131316',
  muted: '#222227',
  border: '#2a2a30',
  foreground: '#fafafa',
  'muted-foreground': '#a1a1aa',
  accent: '#a78bfa',
  'pace-behind': '#fb923c',
  success: '#4ade80',
  destructive: '#f87171',
  'heart-rate': '#fb7185',
  highlight: '#facc15',
};

export type ColorScheme = 'light' | 'dark';
export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#f7f7f8',
  card: '#ffffff',
  muted: '#ececef',
  border: '#e4e4e7',
  foreground: '#09090b',
  'muted-foreground': '#63636c',
  accent: '#6d28d9',
  'pace-behind': '#c2410c',
  success: '#137337',
  destructive: '#b91c1c',
  'heart-rate': '#be123c',
  highlight: '#915806',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** React Native selects a bundled weight by family name, so each weight is a family. */
export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  figure: 'BarlowCondensed_600SemiBold',
  wordmark: 'BarlowCondensed_800ExtraBold_Italic',
};

export const GUTTER = 16;
