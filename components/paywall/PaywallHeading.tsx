import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useWorkoutCount } from '@/lib/hooks/useWorkoutCount';
import { useIsPro } from '@/stores/entitlementStore';
import { formatCount } from '@/utils/format';

export function PaywallHeading({ isCompact }: { isCompact: boolean }): ReactElement {
  const isPro = useIsPro();
  const workoutCount = useWorkoutCount().data ?? 0;
  return (
    <View className={isCompact ? 'gap-1' : 'gap-2'}>
      <Text
        variant="title"
        maxFontSizeMultiplier={1.3}
        className={isCompact ? 'text-xl' : 'max-w-[340px] text-3xl'}
      >
        {isPro ? 'Everything in Pro is unlocked' : 'Get more from every row with Pro'}
      </Text>
      <Text variant="description">
        {workoutCount > 1
          ? `Works on all ${formatCount(workoutCount, 'row')} you have already saved.`
          : 'Works on every row, old and new.'}
      </Text>
    </View>
  );
}
