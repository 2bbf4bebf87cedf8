import type { ReactElement } from 'react';

import { BandRow } from '@/components/insights/bands/BandRow';
import { Missing2kNotice } from '@/components/insights/bands/Missing2kNotice';
import { LockedPreview } from '@/components/insights/LockedPreview';
import { LockedValue } from '@/components/insights/LockedValue';
import { ListSection } from '@/components/ui/list-section';
import { PACE_BAND_DEFINITIONS } from '@/lib/analysis/paceBands';
import { useBandBaseEffort } from '@/lib/hooks/useBandBaseEffort';

export function BandsPreview(): ReactElement {
  const isMissing2k = useBandBaseEffort().data === null;
  return (
    <LockedPreview
      title="Train at the right pace"
      message="Five bands from your best 2k. Tap one to make it your target."
    >
      {isMissing2k && <Missing2kNotice />}
      <ListSection>
        {PACE_BAND_DEFINITIONS.map(({ name }, bandIndex) => (
          <BandRow key={name} bandIndex={bandIndex}>
            <LockedValue />
          </BandRow>
        ))}
      </ListSection>
    </LockedPreview>
  );
}
