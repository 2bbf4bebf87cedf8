import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTargetPaces } from '@/components/summary/formatTargetPaces';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getPaceDifferenceS, isBehindPace } from '@/lib/analysis/paceBoat';
import { listTargetResults } from '@/lib/analysis/targetResults';
import type { WorkoutRecord } from '@/types/workout';
import { formatPaceDifference } from '@/utils/formatPaceDifference';

export function TargetResultRow({ record }: { record: WorkoutRecord }): ReactElement | null {
  const results = listTargetResults(record);
  if (results.length === 0) return null;
  const metCount = results.filter(({ pace, targetPace }) => !isBehindPace(pace, targetPace)).length;
  const isMet = metCount === results.length;
  return (
    <>
      <Divider />
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="description" className="shrink">
          {formatTargetPaces(results)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon
            icon={isMet ? Check : ArrowDown}
            color={isMet ? 'success' : 'pace-behind'}
            size={16}
          />
          <Text variant="label" className={isMet ? 'text-success' : 'text-pace-behind'}>
            {results.length === 1
              ? formatPaceDifference(getPaceDifferenceS(results[0].pace, results[0].targetPace))
              : `${metCount} of ${results.length} met`}
          </Text>
        </View>
      </View>
    </>
  );
}
