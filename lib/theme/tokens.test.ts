import { rgb } from 'd3-color';

import { THEME_COLORS } from '@/lib/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES = ['background', 'card', 'muted'];
const TEXT_TOKENS = [
  'foreground',
  'muted-foreground',
  'accent',
  'success',
  'destructive',
  'heart-rate',
  'highlight',
];

function listChannels(color) {
  const { r, g, b } = rgb(color);
  return [r, g, b];
}

/** As WCAG 2 defines it. */
function getRelativeLuminance(color) {
  const [red, green, blue] = listChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(tint, surface, opacity) {
  const surfaceChannels = listChannels(surface);
  return rgb(
    ...listChannels(tint).map(
      (channel, index) => channel * opacity + surfaceChannels[index] * (1 - opacity),
    ),
  );
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_, colors) => {
  test.each([
    ...TEXT_TOKENS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
    ['pace-behind', 'background'],
    ['pace-behind', 'card'],
    ['primary-foreground', 'primary'],
  ])('has enough contrast for %s text on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  describe.each(['background', 'card'])('on %s', (surface) => {
    test.each([
      ['accent', 'accent', 0.15],
      ['accent', 'primary', 0.15],
      ['muted-foreground', 'primary', 0.1],
      ['success', 'success', 0.1],
      ['highlight', 'highlight', 0.1],
      ['destructive', 'destructive', 0.1],
      ['foreground', 'primary', 0.6],
    ])('has enough contrast for %s text on a %s tint of opacity %d', (text, tint, opacity) => {
      const tintedSurface = blendColors(colors[tint], colors[surface], opacity);

      expect(getContrastRatio(colors[text], tintedSurface)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });
});
