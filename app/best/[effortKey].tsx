import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BestScreen } from '@/components/insights/bests/BestScreen';

export default function BestRoute(): ReactElement {
  const { effortKey } = useLocalSearchParams<{ effortKey: string }>();
  return <BestScreen effortKey={effortKey} />;
}
