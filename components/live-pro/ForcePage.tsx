import { maxIndex } from 'd3-array';
import type { ReactElement } from 'react';

import { createIntegerStat, type LiveStat } from '@/components/live/liveStats';
import { ProPageLayout } from '@/components/live-pro/ProPageLayout';
import { hasForceCurve, RecentForceChart } from '@/components/live-pro/RecentForceChart';
import { useStrokeSummary } from '@/components/live-pro/useStrokeSummary';
import { useSettingsStore } from '@/stores/settingsStore';
import type { Stroke } from '@/types/workout';
import { NO_VALUE } from '@/utils/format';
import { convertForce, FORCE_UNITS } from '@/utils/units';

function createDriveStat(value: number | undefined, unit: string, label: string): LiveStat {
  return { value: value ? `${value.toFixed(2)} ${unit}` : NO_VALUE, label, longestValue: '0.00 m' };
}

function getPeakPositionStat(stroke: Stroke | undefined): LiveStat {
  const fraction = stroke && maxIndex(stroke.forceCurve) / (stroke.forceCurve.length - 1);
  return {
    value: fraction === undefined ? NO_VALUE : `${Math.round(fraction * 100)}%`,
    label: 'peak at',
    longestValue: '100%',
  };
}

export function ForcePage(): ReactElement {
  const { recentStrokes } = useStrokeSummary();
  const units = useSettingsStore((settings) => settings.units);
  const stroke = recentStrokes.at(-1);
  const peakForce = stroke?.peakForce ? convertForce(stroke.peakForce, units) : null;
  return (
    <ProPageLayout
      mainStat={createIntegerStat(peakForce, `peak force, ${FORCE_UNITS[units].name}`)}
      detailStats={[
        createDriveStat(stroke?.driveLengthM, 'm', 'drive length'),
        createDriveStat(stroke?.driveTimeS, 's', 'drive time'),
        getPeakPositionStat(recentStrokes.filter(hasForceCurve).at(-1)),
      ]}
    >
      <RecentForceChart strokes={recentStrokes} units={units} />
    </ProPageLayout>
  );
}
