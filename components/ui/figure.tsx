import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { FIGURE_LINE_HEIGHT_EM } from '@/lib/theme/figureMetrics';
import { mergeClasses } from '@/lib/theme/mergeClasses';

// iOS clips glyphs below the font's own line height, so margins trim the spare leading instead.
const TOP_TRIM_EM = 0.13;
const BOTTOM_TRIM_EM = 0.07;
/** A phone rounds the line's height up to whole pixels. */
const ROUNDING_ALLOWANCE = 1;

interface FigureProps extends TextProps {
  /** Font size, and also the height of the element. */
  size: number;
}

/** A number in the figure font. It is sized to its container, so it ignores the font scale. */
export function Figure({ size, className, style, ...props }: FigureProps): ReactElement {
  return (
    <NativeText
      numberOfLines={1}
      allowFontScaling={false}
      className={mergeClasses('font-figure text-foreground', className)}
      style={[
        {
          fontSize: size,
          lineHeight: size * FIGURE_LINE_HEIGHT_EM,
          // A smaller nested suffix inherits the line height, which would make the line taller.
          maxHeight: size * FIGURE_LINE_HEIGHT_EM + ROUNDING_ALLOWANCE,
          marginTop: -size * TOP_TRIM_EM,
          marginBottom: -size * BOTTOM_TRIM_EM,
          fontVariant: ['tabular-nums'],
          includeFontPadding: false,
        },
        style,
      ]}
      {...props}
    />
  );
}
