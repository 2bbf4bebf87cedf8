import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { formatImprovement, formatStandardName } from '@/components/insights/bests/formatEffort';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWorkoutBests } from '@/lib/hooks/useWorkoutBests';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { joinNames } from '@/utils/format';
import { preventLineBreaks } from '@/utils/preventLineBreaks';

/** Renders nothing unless the workout recently beat an earlier personal best. */
export function NewBestCard({ workoutId }: { workoutId: string }): ReactElement | null {
  const newBests = useWorkoutBests(workoutId).filter((best) => best.previousValue !== null);
  if (newBests.length === 0) return null;

  const [mainBest, ...otherBests] = newBests;
  const otherNames = otherBests.map(({ key }) => preventLineBreaks(formatStandardName(key)));
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/best/${mainBest.key}`)}
      className={mergeClasses(
        CARD_CLASSES,
        'flex-row items-center gap-3 border-highlight/60 py-3 active:opacity-60',
      )}
    >
      <Animated.View entering={ZoomIn}>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-highlight">
          <Icon icon={Trophy} color="card" size={22} />
        </View>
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
