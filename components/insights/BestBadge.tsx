import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { formatStandardName } from '@/components/insights/bests/formatEffort';
import { Badge } from '@/components/ui/badge';
import { useWorkoutBests } from '@/lib/hooks/useWorkoutBests';

interface BestBadgeProps {
  workoutId: string;
  /** Reads "Best" in place of "Best 2k". */
  isCompact?: boolean;
}

/** Renders nothing unless the workout holds a personal best. */
export function BestBadge({ workoutId, isCompact }: BestBadgeProps): ReactElement | null {
  const bests = useWorkoutBests(workoutId);
  if (bests.length === 0) return null;
  return (
    <Badge
      tone="highlight"
      icon={Trophy}
      label={isCompact ? 'Best' : `Best ${formatStandardName(bests[0].key)}`}
    />
  );
}
