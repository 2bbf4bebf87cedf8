import { router, useIsFocused } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveCaption } from '@/components/live/LiveCaption';
import { getDistanceStat, getSplitStat, getTimeStat } from '@/components/live/liveStats';
import { formatLiveStatus, formatLiveTitle } from '@/components/live/liveText';
import { Icon } from '@/components/ui/icon';
import { Stat } from '@/components/ui/stat';
import { isBehindTarget } from '@/lib/analysis/paceBoat';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { GUTTER } from '@/lib/theme/tokens';
import { useLiveWorkoutStore } from '@/stores/liveWorkoutStore';
import type { LiveWorkout } from '@/types/live';

const FIGURE_SIZE = 24;

function formatBarStatus(workout: LiveWorkout): string {
  if (workout.isStorageFailing) return 'Can’t save';
  if (workout.reconnectDeadlineAt !== null) return 'Reconnecting';
  if (isBehindTarget(workout)) return 'Behind pace';
  return workout.phase === 'rowing' ? 'Recording' : formatLiveStatus(workout);
}

/** Sits above the tabs while a workout is live, and leads back to it. */
export function MinimizedWorkoutBar(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { isNarrow, isWide } = useWindowLayout();
  const areTabsVisible = useIsFocused();
  const workout = useLiveWorkoutStore(({ liveWorkout }) => (areTabsVisible ? liveWorkout : null));
  if (workout === null) return null;

  const status = formatBarStatus(workout);
  const splitStat = { ...getSplitStat(workout), label: '/500 m' };
  const stats = [splitStat, getDistanceStat(workout), getTimeStat(workout)];
  const statsText = stats.map(({ value, label }) => `${value} ${label}`).join(', ');
  return (
    <View className="border-t border-border bg-card">
      <Pressable
        role="button"
        aria-label={`Return to your row. ${status}. ${statsText}`}
        onPress={() => router.navigate('/live')}
        className={mergeClasses(
          'flex-row items-center bg-primary/10 py-2 active:opacity-70',
          isWide ? 'gap-8' : 'gap-3',
        )}
        style={{ paddingLeft: insets.left + GUTTER, paddingRight: insets.right + GUTTER }}
      >
        <View className="flex-1">
          <LiveCaption size="large" className="font-semibold text-foreground">
            {formatLiveTitle(workout)}
          </LiveCaption>
          <LiveCaption className={workout.isStorageFailing ? 'text-destructive' : 'text-accent'}>
            {status}
          </LiveCaption>
        </View>
        {stats.map(({ value, label, color }) => (
          <Stat
            key={label}
            value={value}
            label={label}
            size={FIGURE_SIZE}
            className="min-w-11 items-center gap-0"
            valueClassName={color === 'pace-behind' ? 'text-pace-behind' : undefined}
          />
        ))}
        {!isNarrow && <Icon icon={ChevronUp} color="accent" />}
      </Pressable>
    </View>
  );
}
