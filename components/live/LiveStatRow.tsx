import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LiveCaption } from '@/components/live/LiveCaption';
import type { LiveStat } from '@/components/live/liveStats';
import { useLiveLayout } from '@/components/live/useLiveLayout';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { Figure } from '@/components/ui/figure';
import { fitFigureSize } from '@/lib/theme/figureMetrics';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { useTheme } from '@/lib/theme/useTheme';

const FIGURE_SIZES = { small: 30, medium: 50, large: 66, hero: 108 };
const MIN_FIGURE_SIZE = 20;
const VERTICAL_PADDING = 10;
const COLUMN_FILL_FRACTION = 0.88;

interface LiveStatRowProps {
  stats: LiveStat[];
  size?: keyof typeof FIGURE_SIZES;
  /** Draws a line above the row. */
  hasDivider?: boolean;
}

/** Equal columns across the panel's width. The figures are dimmed while they are stale. */
export function LiveStatRow({
  stats,
  size = 'medium',
  hasDivider = true,
}: LiveStatRowProps): ReactElement {
  const { colors } = useTheme();
  const { panelWidth, scale, spacingScale } = useLiveLayout();
  const isStale = useLiveWorkout().reconnectDeadlineAt !== null;
  const columnWidth = (panelWidth / stats.length) * COLUMN_FILL_FRACTION;
  const figureSize = Math.min(
    Math.max(MIN_FIGURE_SIZE, Math.round(FIGURE_SIZES[size] * scale)),
    ...stats.flatMap(({ value, longestValue }) => [
      fitFigureSize(value, columnWidth),
      fitFigureSize(longestValue, columnWidth),
    ]),
  );

  return (
    <View
      className={mergeClasses('flex-row border-border', hasDivider && 'border-t')}
      style={{ paddingVertical: VERTICAL_PADDING * spacingScale }}
    >
      {stats.map(({ value, label, color = 'foreground' }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${value} ${label}`}
          className="flex-1 items-center"
        >
          <Figure size={figureSize} style={{ color: colors[isStale ? 'muted-foreground' : color] }}>
            {value}
          </Figure>
          <LiveCaption size={size === 'hero' ? 'large' : 'small'}>{label}</LiveCaption>
        </View>
      ))}
    </View>
  );
}
