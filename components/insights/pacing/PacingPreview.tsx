import type { ReactElement } from 'react';

import { LockedPreview } from '@/components/insights/LockedPreview';
import { LockedValue } from '@/components/insights/LockedValue';
import { VERDICTS } from '@/components/insights/pacing/verdicts';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';

export function PacingPreview(): ReactElement {
  return (
    <LockedPreview
      title="Find out where you fade"
      message="Every split against your average, with a verdict on how you paced each row."
    >
      <ListSection>
        {Object.values(VERDICTS).map(({ label, description, icon }) => (
          <ListRow key={label} icon={icon} title={label} subtitle={description}>
            <LockedValue />
          </ListRow>
        ))}
      </ListSection>
    </LockedPreview>
  );
}
