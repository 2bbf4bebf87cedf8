import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
