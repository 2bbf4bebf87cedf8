import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { LABEL_FONT_SIZE } from '@/components/charts/plot';
import { FONT_FAMILIES } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const CENTER_TO_BASELINE = 4;

interface ChartLabelProps {
  text: string;
  x: number;
  centerY: number;
  anchor: 'start' | 'middle';
}

export function ChartLabel({ text, x, centerY, anchor }: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={centerY + CENTER_TO_BASELINE}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES.medium}
      fontSize={LABEL_FONT_SIZE}
      fill={colors['muted-foreground']}
    >
      {text}
    </SvgText>
  );
}
