import type { ComponentType } from 'react';

import { SplitPage } from '@/components/live/SplitPage';

export interface LivePage {
  /** Stored in the `lastLivePageId` setting. */
  id: string;
  title: string;
  Page: ComponentType;
  /** Set for a page with a full-bleed layout, so that the header keeps clear of it in landscape. */
  isFullBleed?: boolean;
  /** Present on Pro pages: what a non-subscriber reads instead. */
  lockedText?: { title: string; message: string };
}

export const LIVE_PAGES: readonly LivePage[] = [{ id: 'split', title: 'Split', Page: SplitPage }];
