import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { formatImprovement, formatStandardName } from '@/components/insights/bests/formatEffort';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWorkoutBests } from '@/lib/hooks/useWorkoutBests';
import { joinNames } from '@/utils/format';

/** Renders nothing unless the workout recently beat an earlier personal best. */
export function NewBestCard({ workoutId }: { workoutId: string }): ReactElement | null {
  const newBests = useWorkoutBests(workoutId).filter((best) => best.previousValue !== null);
  if (newBests.length === 0) return null;

  const [mainBest, ...otherBests] = newBests;
  const otherNames = otherBests.map(({ key }) => formatStandardName(key));
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/best/${mainBest.key}`)}
      className="flex-row items-center gap-3 rounded-2xl border border-highlight/40 bg-highlight/10 px-4 py-3 active:opacity-60"
    >
      <Animated.View entering={ZoomIn}>
        <Icon icon={Trophy} color="highlight" size={30} />
      </Animated.View>
      <View className="flex-1">
        <Text variant="label" className="text-lg text-highlight">
          New best {formatStandardName(mainBest.key)}
        </Text>
        <Text className="text-sm">
          {formatImprovement(mainBest)} than ever before.
          {otherNames.length > 0 && ` Also your best ${joinNames(otherNames)}.`}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="highlight" size={18} />
    </Pressable>
  );
}
