import type { ComponentType } from 'react';

import { SplitPage } from '@/components/live/SplitPage';
import { EnergyPage } from '@/components/live-pro/EnergyPage';
import { ForcePage } from '@/components/live-pro/ForcePage';
import { HeartRatePage } from '@/components/live-pro/HeartRatePage';
import { PaceChartPage } from '@/components/live-pro/PaceChartPage';
import { WattsPage } from '@/components/live-pro/WattsPage';
import { PaceViewPage } from '@/components/pace-view/PaceViewPage';

interface LivePage {
  /** Stored in the `lastLivePageId` setting. */
  id: string;
  title: string;
  Page: ComponentType;
  /** Set for a page with a full-bleed layout, so that the header keeps clear of it in landscape. */
  isFullBleed?: boolean;
  /** Present on Pro pages: what a non-subscriber reads instead. */
  lockedText?: { title: string; message: string };
}

export const LIVE_PAGES: readonly LivePage[] = [
  { id: 'split', title: 'Split', Page: SplitPage },
  { id: 'paceView', title: 'Pace view', Page: PaceViewPage, isFullBleed: true },
  {
    id: 'watts',
    title: 'Watts',
    Page: WattsPage,
    lockedText: {
      title: 'See your watts live',
      message: 'Power for every stroke, with your average and peak.',
    },
  },
  {
    id: 'heartRate',
    title: 'Heart rate',
    Page: HeartRatePage,
    lockedText: {
      title: 'See your zones live',
      message: 'Your heart-rate zone now, and the time spent in each.',
    },
  },
  {
    id: 'paceChart',
    title: 'Pace',
    Page: PaceChartPage,
    lockedText: {
      title: 'See your pacing live',
      message: 'Every stroke of the row, charted against your target.',
    },
  },
  {
    id: 'force',
    title: 'Force',
    Page: ForcePage,
    lockedText: {
      title: 'See your force curve live',
      message: 'The shape of each drive, drawn over the last few.',
    },
  },
  {
    id: 'energy',
    title: 'Energy',
    Page: EnergyPage,
    lockedText: {
      title: 'See your calories live',
      message: 'Calories so far, per hour and by the finish.',
    },
  },
];
