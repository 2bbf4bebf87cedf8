import type { ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useSvgId } from '@/components/charts/useSvgId';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

/** Fills `path` with a tint that fades towards the bottom. */
export function ChartArea({ path, color }: { path: string; color: ColorToken }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
