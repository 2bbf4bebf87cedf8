import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/stores/syncStore';

interface OfflineNoticeProps {
  message?: string;
  className?: string;
}

export function OfflineNotice({
  message = 'Rows are saved here, and sent when you’re back online.',
  className,
}: OfflineNoticeProps): ReactElement | null {
  if (useIsOnline()) return null;
  return <Notice icon={WifiOff} title="You’re offline" message={message} className={className} />;
}
