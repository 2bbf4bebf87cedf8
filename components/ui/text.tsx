import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

const MAX_FONT_SCALE = 2;

const getTextClasses = cva('text-foreground', {
  variants: {
    variant: {
      title: 'font-bold text-2xl',
      heading: 'font-semibold text-lg',
      label: 'font-semibold text-base',
      body: 'font-normal text-base',
      description: 'font-normal text-base text-muted-foreground',
      caption: 'font-normal text-sm text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
});

interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  /** Gives digits equal widths, for columns and changing values. */
  isTabular?: boolean;
}

export function Text({ variant, isTabular, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(getTextClasses({ variant }), className)}
      style={isTabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...props}
    />
  );
}
