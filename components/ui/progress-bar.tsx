import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/utils/math';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-[5px] self-stretch overflow-hidden rounded-full bg-muted"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
