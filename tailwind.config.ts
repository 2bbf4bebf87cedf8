import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, THEME_COLORS } from './lib/theme/tokens';

// ThemeScope supplies the variables, so that Live can stay dark inside a light app.
const tokenColors = Object.fromEntries(
  Object.keys(THEME_COLORS.dark).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

export default {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './dev/**/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset declares no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-semibold` and the other weight classes select a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...tokenColors },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      xs: ['11px', '14px'],
      sm: ['13px', '18px'],
      base: ['15px', '21px'],
      lg: ['17px', '23px'],
      xl: ['21px', '28px'],
      '2xl': ['26px', '32px'],
      '3xl': ['30px', '36px'],
    },
    extend: { borderRadius: { lg: '10px', xl: '12px', '2xl': '14px' } },
  },
} satisfies Config;
