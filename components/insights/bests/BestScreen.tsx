import type { ReactElement } from 'react';

import { BestDetail } from '@/components/insights/bests/BestDetail';
import { BestsPreview } from '@/components/insights/bests/BestsPreview';
import { formatStandardName } from '@/components/insights/bests/formatEffort';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EFFORT_STANDARDS } from '@/lib/analysis/effortStandards';
import { useIsPro } from '@/stores/entitlementStore';

export function BestScreen({ effortKey }: { effortKey: string }): ReactElement {
  const isPro = useIsPro();
  const standard = EFFORT_STANDARDS.find(({ key }) => key === effortKey);
  if (standard === undefined) return <NotFoundScreen />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={isPro ? `Best ${formatStandardName(standard.key)}` : 'Personal Bests'}
          hasBackButton
        />
      }
    >
      {isPro ? <BestDetail effortKey={standard.key} /> : <BestsPreview />}
    </Screen>
  );
}
