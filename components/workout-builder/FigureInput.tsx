import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { TextInput } from '@/components/ui/text-input';
import {
  FIGURE_LINE_HEIGHT_EM,
  fitFigureSize,
  measureFigureWidth,
} from '@/lib/theme/figureMetrics';
import { mergeClasses } from '@/lib/theme/mergeClasses';

const MAX_TEXT_LENGTH = 16;
const MIN_SIDE = 44;
/** Room for the caret and for a character that is drawn before the width has followed it. */
const SPARE_WIDTH = 16;

interface FigureInputProps extends TextInputProps {
  value: string;
  maxSize: number;
  /** The font shrinks to stay within it. */
  maxWidth: number;
}

/** A number-pad input in the figure font, as wide as its text. */
export function FigureInput({
  value,
  maxSize,
  maxWidth,
  className,
  ...props
}: FigureInputProps): ReactElement {
  const fontSize = fitFigureSize(value, maxWidth - SPARE_WIDTH, maxSize);
  return (
    <TextInput
      value={value}
      inputMode="decimal"
      selectTextOnFocus
      autoCorrect={false}
      allowFontScaling={false}
      maxLength={MAX_TEXT_LENGTH}
      className={mergeClasses('rounded-lg p-0 font-figure text-foreground', className)}
      style={{
        fontSize,
        fontVariant: ['tabular-nums'],
        includeFontPadding: false,
        textAlign: 'center',
        width: Math.max(MIN_SIDE, measureFigureWidth(value, fontSize) + SPARE_WIDTH),
        height: Math.max(MIN_SIDE, maxSize * FIGURE_LINE_HEIGHT_EM),
      }}
      {...props}
    />
  );
}
