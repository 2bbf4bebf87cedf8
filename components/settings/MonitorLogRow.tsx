import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { getToday } from '@/utils/localTime';

export function MonitorLogRow(): ReactElement {
  const { monitor, services } = useRuntime();
  const sharing = useMutation({
    mutationFn: (content: string) =>
      services.shareSheet.shareFile({
        fileName: `pacelane-monitor-log-${getToday()}.jsonl`,
        mimeType: 'text/plain',
        content,
      }),
    onError: () =>
      showToast({
        type: 'error',
        title: 'Couldn’t share the log',
        message: 'Check that there is free space, then try again.',
      }),
  });

  function shareLog(): void {
    // Android rejects a second request while the share sheet is opening.
    if (sharing.isPending) return;
    const content = monitor.getLogText();
    if (content === '') {
      showToast({
        type: 'error',
        title: 'No monitor log yet',
        message: 'Connect to your monitor and row, then share the log before closing the app.',
      });
      return;
    }
    sharing.mutate(content);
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
