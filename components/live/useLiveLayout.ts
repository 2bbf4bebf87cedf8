import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { GUTTER } from '@/lib/theme/tokens';
import { clamp } from '@/utils/math';

export const HEADER_HEIGHT = 58;
export const FOOTER_HEIGHT = 60;
export const COLUMN_GAP = 24;

const MIN_BOTTOM_MARGIN = 12;
const LANDSCAPE_PANEL_FRACTION = 0.42;
const MIN_SCALE = 0.5;
const MAX_SCALE = 1.9;
const MIN_PANEL_WIDTH_PER_SCALE = 330;

/** `fixedHeight` is taken by text, and `scaledHeight` by the figures at scale 1. */
const PAGE_HEIGHTS = {
  portrait: { fixedHeight: 170, scaledHeight: 470 },
  landscape: { fixedHeight: 90, scaledHeight: 200 },
};

interface LiveLayout {
  isLandscape: boolean;
  isTablet: boolean;
  /** From the window's edges to the content. */
  margins: EdgeInsets;
  /** The page's main area: the top in portrait, the left in landscape. */
  mainWidth: number;
  /** The stat rows and the footer: the bottom in portrait, the right in landscape. */
  panelWidth: number;
  /** Multiplies figure sizes. About 1 on a 390 × 844 phone in portrait. */
  scale: number;
  /** Multiplies vertical spacing. It exceeds `scale` where the width limits the figures. */
  spacingScale: number;
}

export function useLiveLayout(): LiveLayout {
  const { width, height, isLandscape, isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const gutter = isTablet ? 2 * GUTTER : GUTTER;
  const margins = {
    top: insets.top,
    bottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN),
    left: Math.max(insets.left, gutter),
    right: Math.max(insets.right, gutter),
  };
  const contentWidth = width - margins.left - margins.right;
  const pageHeight = height - margins.top - margins.bottom - HEADER_HEIGHT - FOOTER_HEIGHT;
  const panelWidth = isLandscape
    ? Math.round(contentWidth * LANDSCAPE_PANEL_FRACTION)
    : contentWidth;
  const { fixedHeight, scaledHeight } = PAGE_HEIGHTS[isLandscape ? 'landscape' : 'portrait'];
  const spacingScale = Math.max(MIN_SCALE, (pageHeight - fixedHeight) / scaledHeight);
  const maxScale = Math.min(MAX_SCALE, panelWidth / MIN_PANEL_WIDTH_PER_SCALE);
  return {
    isLandscape,
    isTablet,
    margins,
    mainWidth: isLandscape ? contentWidth - panelWidth - COLUMN_GAP : contentWidth,
    panelWidth,
    scale: clamp(spacingScale, MIN_SCALE, maxScale),
    spacingScale,
  };
}
