import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/lib/theme/useTheme';

const CENTER_OPACITY = { dark: 0.45, light: 0.16 };

export function PaywallGlow(): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View aria-hidden className="absolute left-0 right-0 top-0 h-1/2">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="paywallGlow" cx="50%" cy="0%" fx="50%" fy="0%" r="100%">
            <Stop offset={0} stopColor={colors.primary} stopOpacity={CENTER_OPACITY[scheme]} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {/* Android caches the path of a percentage-sized Rect, which a rotation would leave stale. */}
        <Rect width={100} height={100} fill="url(#paywallGlow)" />
      </Svg>
    </View>
  );
}
