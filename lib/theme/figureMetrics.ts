export const FIGURE_LINE_HEIGHT_EM = 1.2;

// Advance widths of the figure font in em. Any other character is measured as a tabular digit.
const DIGIT_WIDTH_EM = 0.476;
const CHARACTER_WIDTHS_EM: Record<string, number> = {
  ':': 0.253,
  '.': 0.212,
  ',': 0.2,
  ' ': 0.2,
  m: 0.666,
  '%': 0.773,
};

export function measureFigureWidth(text: string, fontSize: number): number {
  const widthEm = [...text].reduce(
    (sum, character) => sum + (CHARACTER_WIDTHS_EM[character] ?? DIGIT_WIDTH_EM),
    0,
  );
  return widthEm * fontSize;
}

/** The largest whole font size, up to `maxSize`, at which `longestText` fits in `width`. */
export function fitFigureSize(longestText: string, width: number, maxSize = Infinity): number {
  return Math.max(1, Math.floor(Math.min(maxSize, width / measureFigureWidth(longestText, 1))));
}
