import type { ReactElement } from 'react';

import { BandRow } from '@/components/insights/bands/BandRow';
import { ListSection } from '@/components/ui/list-section';
import { Text } from '@/components/ui/text';
import { PACE_BAND_DEFINITIONS } from '@/lib/analysis/paceBands';

/** The bands relative to a 2k split that is not known yet. */
export function BandOffsetList(): ReactElement {
  return (
    <ListSection>
      {PACE_BAND_DEFINITIONS.map(({ name, fastestOffsetS, slowestOffsetS }, bandIndex) => (
        <BandRow key={name} bandIndex={bandIndex}>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {fastestOffsetS === null
              ? '2k split or faster'
              : `2k split + ${fastestOffsetS}–${slowestOffsetS} s`}
          </Text>
        </BandRow>
      ))}
    </ListSection>
  );
}
