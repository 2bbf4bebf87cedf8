export interface Viewport {
  width: number;
  height: number;
  insets: { top: number; bottom: number; left: number; right: number };
  fontScale?: number;
}

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const TABLET_INSETS = { top: 24, bottom: 20, left: 0, right: 0 };

export const VIEWPORTS = {
  phone: { width: 390, height: 844, insets: PHONE_INSETS },
  smallPhone: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  tablet: { width: 820, height: 1180, insets: TABLET_INSETS },
  tabletLandscape: { width: 1180, height: 820, insets: TABLET_INSETS },
  /** Shows the whole of a screen that scrolls. */
  fullLength: { width: 390, height: 2200, insets: PHONE_INSETS },
  largeText: { width: 390, height: 844, insets: PHONE_INSETS, fontScale: 1.5 },
} satisfies Record<string, Viewport>;

export type ViewportName = keyof typeof VIEWPORTS;

/** `largeText` cannot be undone, so it comes last in any list. */
export const ALL_VIEWPORTS: ViewportName[] = [
  'phone',
  'smallPhone',
  'landscape',
  'tablet',
  'tabletLandscape',
  'largeText',
];

/** The sizes at which every Live state is captured. */
export const LIVE_VIEWPORTS: ViewportName[] = ['phone', 'landscape', 'tabletLandscape'];
