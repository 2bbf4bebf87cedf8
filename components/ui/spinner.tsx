import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

export function Spinner({ color = 'accent' }: { color?: ColorToken }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Working" color={colors[color]} />;
}
