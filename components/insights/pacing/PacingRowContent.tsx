import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeviationBars } from '@/components/insights/pacing/DeviationBars';
import { formatVariation, VERDICTS } from '@/components/insights/pacing/verdicts';
import { Badge } from '@/components/ui/badge';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import type { AnalyzedWorkout } from '@/types/analysis';

export function PacingRowContent({ pacing }: AnalyzedWorkout): ReactElement {
  if (pacing === null) return <Text variant="caption">No splits to compare</Text>;
  const { label, icon, tone } = VERDICTS[pacing.verdict];
  return (
    <View className="flex-row items-center gap-3">
      <View className="w-36 items-start gap-1.5">
        <Figure size={24}>{formatVariation(pacing.standardDeviationS)}</Figure>
        <Badge label={label} icon={icon} tone={tone} />
      </View>
      <DeviationBars splitPaces={pacing.splitPaces} />
    </View>
  );
}
