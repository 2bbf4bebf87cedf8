import type { LucideIcon } from 'lucide-react-native';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { Tone } from '@/components/ui/badge';
import type { PacingVerdict } from '@/types/analysis';

interface VerdictAppearance {
  label: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
}

export const VERDICTS: Record<PacingVerdict, VerdictAppearance> = {
  even: { label: 'Even', description: 'Both halves within a second', icon: Equal, tone: 'accent' },
  negativeSplit: {
    label: 'Negative split',
    description: 'Faster in the second half',
    icon: TrendingUp,
    tone: 'success',
  },
  fade: {
    label: 'Fade',
    description: 'Slower in the second half',
    icon: TrendingDown,
    tone: 'neutral',
  },
};

/** 1.24 → "±1.2 s" */
export function formatVariation(standardDeviationS: number): string {
  return `±${standardDeviationS.toFixed(1)} s`;
}
