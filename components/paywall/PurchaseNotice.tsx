import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import type { PurchaseStatus } from '@/components/paywall/usePurchaseFlow';
import { Notice } from '@/components/ui/notice';

const NOTICES: Partial<Record<PurchaseStatus, ComponentProps<typeof Notice>>> = {
  pending: {
    icon: Clock,
    title: 'Waiting for approval',
    message: 'Pro unlocks as soon as it is approved.',
  },
  cancelled: {
    icon: Info,
    tone: 'neutral',
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
  },
  purchaseFailed: {
    icon: TriangleAlert,
    tone: 'destructive',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method.',
  },
  nothingToRestore: {
    icon: Info,
    tone: 'neutral',
    title: 'No subscription to restore',
    message: 'Did you use another store account?',
  },
  restoreFailed: {
    icon: TriangleAlert,
    tone: 'destructive',
    title: 'Couldn’t restore your purchases',
    message: 'Check your connection and try again.',
  },
};

export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactElement | null {
  const notice = NOTICES[status];
  return notice === undefined ? null : <Notice {...notice} />;
}
