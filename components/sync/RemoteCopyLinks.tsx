import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Delivery } from '@/types/sync';

export function RemoteCopyLinks({
  deliveries,
}: {
  deliveries: readonly Delivery[];
}): ReactElement | null {
  const { sync, services } = useRuntime();
  const links = deliveries.flatMap(({ destination, job }) => {
    const { shortName, getWebUrl } = sync.destinations[destination];
    const url = job?.remoteId && getWebUrl?.({ ...job, remoteId: job.remoteId });
    return url ? { url, label: `View on ${shortName}` } : [];
  });
  if (links.length === 0) return null;

  function openLink(url: string): void {
    services.authBrowser
      .openPage(url)
      .catch(() => showToast({ type: 'error', title: 'Couldn’t open that page' }));
  }

  return (
    <View className="-mb-3 flex-row flex-wrap gap-x-5 border-t border-border pt-1">
      {links.map(({ url, label }) => (
        <Button
          key={url}
          role="link"
          variant="link"
          size="small"
          icon={ExternalLink}
          label={label}
          onPress={() => openLink(url)}
          className="px-0"
        />
      ))}
    </View>
  );
}
