import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_GEOMETRY } from '@/lib/theme/logoGeometry';
import { useTheme } from '@/lib/theme/useTheme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const { hullPath, trailingHullTransform, leadingHullTransform } = LOGO_GEOMETRY;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_GEOMETRY.size} ${LOGO_GEOMETRY.size}`}>
      <Path d={hullPath} transform={trailingHullTransform} fill={colors.primary} />
      <Path d={hullPath} transform={leadingHullTransform} fill={colors.foreground} />
    </Svg>
  );
}
