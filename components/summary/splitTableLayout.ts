import { max, sum } from 'd3-array';

import { PACE_COLUMN, type SplitColumn, type SplitTable } from '@/components/summary/splitTable';

const BASE_FONT_SIZE = 14;

// Upper bounds for the text font, in em.
const CHARACTER_WIDTH_EM = 0.66;
const PUNCTUATION_WIDTH_EM = 0.32;
const ARROW_WIDTH_EM = 1;
const MIN_COLUMN_GAP_EM = 0.5;

export interface SplitTableLayout {
  columns: SplitColumn[];
  /** The width of each column's longest text. The remaining width is shared equally. */
  textWidths: number[];
  /** Includes the system's font scale, as far as the width allows. */
  fontSize: number;
}

function estimateWidthEm(text: string): number {
  return sum(text, (character) =>
    /[,.:/ ]/.test(character) ? PUNCTUATION_WIDTH_EM : CHARACTER_WIDTH_EM,
  );
}

export function createSplitTableLayout(
  { columns, lines }: SplitTable,
  width: number,
  fontScale: number,
): SplitTableLayout {
  const widthsEm = columns.map((column, index) => {
    const cellWidthEm = max(lines, ({ cells }) => estimateWidthEm(cells[index])) ?? 0;
    const arrowWidthEm = column === PACE_COLUMN ? ARROW_WIDTH_EM : 0;
    return Math.max(estimateWidthEm(column.heading), cellWidthEm + arrowWidthEm);
  });
  const fittingFontSize = width / (sum(widthsEm) + MIN_COLUMN_GAP_EM * (columns.length - 1));
  const fontSize = Math.floor(Math.min(BASE_FONT_SIZE * fontScale, fittingFontSize));
  return {
    columns,
    fontSize,
    textWidths: widthsEm.map((widthEm) => Math.ceil(widthEm * fontSize) + 1),
  };
}
