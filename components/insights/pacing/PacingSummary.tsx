import { mean } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PeriodSummaryProps } from '@/components/insights/AnalyzedWorkoutList';
import { formatVariation, VERDICTS } from '@/components/insights/pacing/verdicts';
import { TONE_COLORS } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';

export function PacingSummary({ items, heading }: PeriodSummaryProps): ReactElement {
  const pacings = items.flatMap((item) => item.pacing ?? []);
  const meanVariationS = mean(pacings, (pacing) => pacing.standardDeviationS);
  if (meanVariationS === undefined) {
    return (
      <Card>
        {heading}
        <Text variant="description">No rows with two or more splits in these four weeks.</Text>
      </Card>
    );
  }

  return (
    <Card>
      {heading}
      <Stat
        size={48}
        value={formatVariation(meanVariationS)}
        label="average variation between splits"
      />
      <View className="gap-2">
        {Object.entries(VERDICTS).map(([verdict, { label, icon, tone }]) => {
          const workoutCount = pacings.filter((pacing) => pacing.verdict === verdict).length;
          return (
            <View
              key={verdict}
              accessible
              aria-label={`${label}: ${formatCount(workoutCount, 'row')}`}
              className="flex-row items-center gap-2.5"
            >
              <Icon icon={icon} color={TONE_COLORS[tone]} size={18} />
              <Text className="flex-1">{label}</Text>
              <Figure size={22}>{workoutCount}</Figure>
            </View>
          );
        })}
      </View>
      <Divider />
      <Text variant="caption">
        Each bar is one split: above the line is faster than that row’s average, below is slower.
      </Text>
    </Card>
  );
}
