import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { getToday } from '@/utils/localTime';

export function MonitorLogRow(): ReactElement {
  const { monitor, services } = useRuntime();

  function shareLog(): void {
    const content = monitor.getLogText();
    if (content === '') {
      showToast({
        type: 'error',
        title: 'No monitor log yet',
        message: 'Connect to your monitor and row, then share the log before closing the app.',
      });
      return;
    }
    services.shareSheet
      .shareFile({
        fileName: `pacelane-monitor-log-${getToday()}.jsonl`,
        mimeType: 'text/plain',
        content,
      })
      .catch(() =>
        showToast({
          type: 'error',
          title: 'Couldn’t share the log',
          message: 'Check that there is free space, then try again.',
        }),
      );
  }

  return (
    <ListRow
      icon={FileText}
      title="Share monitor log"
      subtitle="For reporting a problem"
      onPress={shareLog}
    />
  );
}
