import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatEffortValue, formatStandardName } from '@/components/insights/bests/formatEffort';
import { Stat } from '@/components/ui/stat';
import { getEffortPace } from '@/lib/analysis/effortStandards';
import { useFigureSize } from '@/lib/hooks/useFigureSize';
import type { BestEffort } from '@/types/analysis';
import { formatPace } from '@/utils/format';

interface EffortFiguresProps {
  effort: BestEffort;
  paceLabel: string;
}

export function EffortFigures({ effort, paceLabel }: EffortFiguresProps): ReactElement {
  const size = useFigureSize(46);
  return (
    <View className="flex-row flex-wrap gap-3">
      <Stat
        className="grow"
        size={size}
        value={formatEffortValue(effort)}
        label={`your best ${formatStandardName(effort.key)}`}
      />
      <Stat
        className="grow"
        valueClassName="text-accent"
        size={size}
        value={formatPace(getEffortPace(effort))}
        label={paceLabel}
      />
    </View>
  );
}
