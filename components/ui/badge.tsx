import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

export const TONE_COLORS = {
  neutral: 'muted-foreground',
  accent: 'accent',
  success: 'success',
  highlight: 'highlight',
  destructive: 'destructive',
} satisfies Record<string, ColorToken>;

export type Tone = keyof typeof TONE_COLORS;

const getBadgeClasses = cva('max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1', {
  variants: {
    tone: {
      neutral: 'bg-muted',
      accent: 'bg-accent/10',
      success: 'bg-success/10',
      highlight: 'bg-highlight/10',
      destructive: 'bg-destructive/10',
    },
  },
});

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className={getBadgeClasses({ tone })}>
      {icon && <Icon icon={icon} color={TONE_COLORS[tone]} size={13} />}
      <Text
        maxFontSizeMultiplier={1.3}
        className="shrink font-semibold text-[12px] leading-[16px]"
        style={{ color: colors[TONE_COLORS[tone]] }}
      >
        {label}
      </Text>
    </View>
  );
}
