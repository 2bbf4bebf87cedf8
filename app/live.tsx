import type { ReactElement } from 'react';

import { LiveScreen } from '@/components/live/LiveScreen';

export default function LiveRoute(): ReactElement {
  return <LiveScreen />;
}
