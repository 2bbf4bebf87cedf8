import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyHistory } from '@/components/history/EmptyHistory';
import { BestDetail } from '@/components/insights/bests/BestDetail';
import { BestList } from '@/components/insights/bests/BestList';
import { QueryContent } from '@/components/insights/QueryContent';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { STANDARD_2K } from '@/lib/analysis/effortStandards';
import { usePersonalBests } from '@/lib/hooks/usePersonalBests';
import { useStaleWorkoutCount } from '@/lib/hooks/useStaleWorkoutCount';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { EffortKey, PersonalBest } from '@/types/analysis';
import { WORKOUT_TYPE_LABELS } from '@/utils/formatWorkout';

const TYPE_OPTIONS = (['distance', 'time'] as const).map((value) => ({
  value,
  label: WORKOUT_TYPE_LABELS[value],
}));

interface BestsLayoutProps {
  bests: readonly PersonalBest[];
}

function SinglePaneBests({ bests }: BestsLayoutProps): ReactElement {
  const [type, setType] = useState(TYPE_OPTIONS[0].value);
  return (
    <ScrollContent>
      <Text variant="heading">Personal Bests</Text>
      <SegmentedControl
        label="Kind of best"
        options={TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      <BestList type={type} bests={bests} onSelect={(key) => router.navigate(`/best/${key}`)} />
    </ScrollContent>
  );
}

function TwoPaneBests({ bests }: BestsLayoutProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const [preferredKey, setPreferredKey] = useState<EffortKey>(STANDARD_2K.key);
  const selectedKey = (bests.find((best) => best.key === preferredKey) ?? bests[0]).key;
  return (
    <View className="w-full max-w-[1080px] flex-1 flex-row self-center">
      <View className="flex-1">
        <ScrollContent className="pr-0">
          {isTablet && <Text variant="heading">Personal Bests</Text>}
          {TYPE_OPTIONS.map(({ value, label }) => (
            <BestList
              key={value}
              title={label}
              type={value}
              bests={bests}
              selectedKey={selectedKey}
              onSelect={setPreferredKey}
            />
          ))}
        </ScrollContent>
      </View>
      <View className="flex-1">
        <BestDetail key={selectedKey} effortKey={selectedKey} />
      </View>
    </View>
  );
}

function EmptyBests(): ReactElement {
  const isAnalyzing = Boolean(useStaleWorkoutCount().data);
  if (isAnalyzing) return <EmptyState icon={Trophy} title="Finding your bests" />;
  return (
    <EmptyHistory
      icon={Trophy}
      title="No bests yet"
      message="Row 500 m or one minute to set your first. A fast stretch inside a longer row counts too."
    />
  );
}

export function BestsTab(): ReactElement {
  const Layout = useWindowLayout().isWide ? TwoPaneBests : SinglePaneBests;
  return (
    <QueryContent query={usePersonalBests()} subject="your bests">
      {(bests) => (bests.length > 0 ? <Layout bests={bests} /> : <EmptyBests />)}
    </QueryContent>
  );
}
