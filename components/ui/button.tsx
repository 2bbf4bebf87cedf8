import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const getButtonClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-xl active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-muted',
        outline: 'border border-border bg-card',
        destructive: 'bg-destructive/10',
        link: 'bg-card/0',
      },
      size: {
        large: 'min-h-[52px] px-5 py-2',
        small: 'min-h-11 min-w-11 px-3 py-1',
      },
    },
  },
);

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  secondary: 'foreground',
  outline: 'foreground',
  destructive: 'destructive',
  link: 'accent',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isIconFilled,
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={mergeClasses(
        getButtonClasses({ variant, size }),
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon icon={icon} color={color} size={18} isFilled={isIconFilled} />}
      <Text
        variant="label"
        className={mergeClasses(
          'shrink text-center',
          size === 'large' && 'text-[16px] leading-[22px]',
        )}
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
