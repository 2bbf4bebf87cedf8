import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface ChartLineProps extends PathProps {
  color: ColorToken;
}

export function ChartLine({ color, ...props }: ChartLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      fill="none"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}
