import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckoutPanel } from '@/components/paywall/CheckoutPanel';
import { PaywallGlow } from '@/components/paywall/PaywallGlow';
import { PaywallHeading } from '@/components/paywall/PaywallHeading';
import { ProBenefits } from '@/components/paywall/ProBenefits';
import { navigateBack } from '@/components/shell/navigateBack';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Wordmark } from '@/components/ui/wordmark';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';

const FULL_COLUMN_MIN_WINDOW_HEIGHT = 740;

export function PaywallScreen(): ReactElement {
  const { height, isLandscape, isTablet, isNarrow, hasTwoColumns } = useWindowLayout();
  const isCompact = isNarrow || (!hasTwoColumns && height < FULL_COLUMN_MIN_WINDOW_HEIGHT);
  return (
    <Screen>
      <PaywallGlow />
      <View className="flex-row items-center justify-between pl-3 pr-1.5">
        <Wordmark />
        <IconButton icon={X} label="Close" color="muted-foreground" onPress={navigateBack} />
      </View>
      <ScrollContent
        className={mergeClasses(
          'max-w-[480px] justify-between gap-4 pb-0 pt-2',
          isTablet && 'justify-center gap-10 pb-16',
          hasTwoColumns && 'max-w-[900px] flex-row items-center',
        )}
      >
        <View className={mergeClasses('gap-4', hasTwoColumns && 'flex-1')}>
          <PaywallHeading isCompact={isCompact || (isLandscape && !isTablet)} />
          <ProBenefits isCompact={isCompact} />
        </View>
        <View className={mergeClasses(hasTwoColumns && 'flex-1')}>
          <CheckoutPanel />
        </View>
      </ScrollContent>
    </Screen>
  );
}
