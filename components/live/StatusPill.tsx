import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LiveCaption, MAX_LIVE_FONT_SCALE } from '@/components/live/LiveCaption';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { useTheme } from '@/lib/theme/useTheme';

const BACKGROUND_CLASSES = {
  foreground: 'bg-muted',
  accent: 'bg-accent/15',
  'pace-behind': 'bg-pace-behind/15',
};

interface StatusPillProps {
  icon: LucideIcon;
  label: string;
  /** Set smaller after `label`. */
  detail?: string;
  color?: keyof typeof BACKGROUND_CLASSES;
}

export function StatusPill({
  icon,
  label,
  detail,
  color = 'foreground',
}: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const { isTablet } = useWindowLayout();
  return (
    <View
      accessible
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1.5 rounded-full',
        isTablet ? 'px-6 py-2.5' : 'px-4 py-1.5',
        BACKGROUND_CLASSES[color],
      )}
    >
      <Icon icon={icon} color={color} size={isTablet ? 26 : 18} />
      <Text
        variant="label"
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
        className={mergeClasses('shrink', isTablet ? 'text-2xl' : 'text-lg')}
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
      {detail !== undefined && <LiveCaption className="shrink pl-0.5">{detail}</LiveCaption>}
    </View>
  );
}
