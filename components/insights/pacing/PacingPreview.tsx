import type { ReactElement } from 'react';

import { ColumnsContent } from '@/components/insights/ColumnsContent';
import { LockedValue } from '@/components/insights/LockedValue';
import { VERDICTS } from '@/components/insights/pacing/verdicts';
import { ProLockedCard } from '@/components/paywall/ProLockedCard';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';

export function PacingPreview(): ReactElement {
  return (
    <ColumnsContent
      leading={
        <ProLockedCard
          title="Find out where you fade"
          message="Every split against your average, with a verdict on how you paced each row."
        />
      }
    >
      <ListSection>
        {Object.values(VERDICTS).map(({ label, description, icon }) => (
          <ListRow key={label} icon={icon} title={label} subtitle={description}>
            <LockedValue />
          </ListRow>
        ))}
      </ListSection>
    </ColumnsContent>
  );
}
