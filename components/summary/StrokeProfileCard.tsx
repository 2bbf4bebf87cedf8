import { maxIndex } from 'd3-array';
import { type ReactElement, useMemo } from 'react';

import { ForceChart } from '@/components/charts/ForceChart';
import { StatGrid } from '@/components/summary/StatGrid';
import type { LabeledValue } from '@/components/summary/workoutTotals';
import { Card, CardHeading } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getStrokeProfile, type StrokeProfile } from '@/lib/analysis/strokeProfile';
import { useSettingsStore } from '@/stores/settingsStore';
import type { UnitSystem } from '@/types/settings';
import type { Workout, WorkoutRecord } from '@/types/workout';
import { formatCount, formatInteger } from '@/utils/format';
import { convertForce, FORCE_UNITS } from '@/utils/units';

const CHART_HEIGHT = 180;

const NO_CURVE_MESSAGES: Record<Workout['source'], string> = {
  recorded: 'The monitor sent no force curves for this row.',
  imported: 'The Logbook keeps no force curves.',
};

function listStats(
  { peakForce, driveLengthM, driveTimeS }: StrokeProfile,
  units: UnitSystem,
): LabeledValue[] {
  const stats: LabeledValue[] = [];
  if (peakForce !== null) {
    const value = `${formatInteger(convertForce(peakForce, units))} ${FORCE_UNITS[units].symbol}`;
    stats.push({ value, label: 'peak force' });
  }
  if (driveLengthM !== null) {
    stats.push({ value: `${driveLengthM.toFixed(2)} m`, label: 'drive length' });
  }
  if (driveTimeS !== null) stats.push({ value: `${driveTimeS.toFixed(2)} s`, label: 'drive time' });
  return stats;
}

function describeCurve(curve: readonly number[]): string {
  const peakPercent = Math.round((100 * maxIndex(curve)) / (curve.length - 1));
  return `Average force curve, peaking ${peakPercent}% of the way through the drive`;
}

interface StrokeProfileCardProps {
  record: WorkoutRecord;
  contentWidth: number;
}

export function StrokeProfileCard({
  record: { workout, strokes },
  contentWidth,
}: StrokeProfileCardProps): ReactElement | null {
  const units = useSettingsStore((settings) => settings.units);
  const profile = useMemo(() => getStrokeProfile(strokes), [strokes]);
  if (strokes.length === 0) return null;

  const { forceCurve, curveCount } = profile;
  const stats = listStats(profile, units);
  return (
    <Card className="gap-2">
      <CardHeading
        title="Stroke profile"
        detail={curveCount > 0 ? `average of ${formatCount(curveCount, 'stroke')}` : undefined}
      />
      {curveCount > 0 ? (
        <ForceChart
          summary={describeCurve(forceCurve)}
          height={CHART_HEIGHT}
          curve={forceCurve}
          units={units}
        />
      ) : (
        <Text variant="description" className="pb-1">
          {NO_CURVE_MESSAGES[workout.source]}
        </Text>
      )}
      {stats.length > 0 && <StatGrid stats={stats} width={contentWidth} />}
    </Card>
  );
}
