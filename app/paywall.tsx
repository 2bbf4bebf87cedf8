import type { ReactElement } from 'react';

import { PaywallScreen } from '@/components/paywall/PaywallScreen';

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen />;
}
