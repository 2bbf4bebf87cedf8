import { THEME_COLORS } from '@/lib/theme/tokens';

const { accent, background, foreground, primary } = THEME_COLORS.dark;

/** The Pace view's lake at dusk. It has no orange, which is reserved for being behind. */
export const SCENE_COLORS = {
  edge: background,
  upperSky: '#1e1048',
  lowerSky: '#6d35c9',
  glow: '#e9d5ff',
  farHills: '#35207a',
  nearHills: '#1a1147',
  farWater: '#4636a8',
  middleWater: '#1f2468',
  nearWater: '#0e1538',
  ripple: '#b9c0ff',
  buoy: '#dfe3ff',
  foam: '#e4e8ff',
  behindGlow: '#ff7a1a',
};

export const ROWER_COLORS = {
  deck: foreground,
  hull: '#a8a6c4',
  shirt: primary,
  blade: accent,
  skin: '#e2b595',
  hair: '#2b1d1a',
  shorts: '#2e1065',
  cockpit: '#17152b',
  oar: '#e4e4e7',
};

export type BoatColors = typeof ROWER_COLORS;

export const PACE_BOAT_COLORS: BoatColors = {
  deck: '#b6c2d6',
  hull: '#66738f',
  shirt: '#475569',
  blade: '#cbd5e1',
  skin: '#d5dce8',
  hair: '#273247',
  shorts: '#273247',
  cockpit: '#141a2e',
  oar: '#b6c2d6',
};
