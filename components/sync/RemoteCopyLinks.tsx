import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenPage } from '@/components/sync/useOpenPage';
import { Button } from '@/components/ui/button';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Delivery } from '@/types/sync';

export function RemoteCopyLinks({
  deliveries,
}: {
  deliveries: readonly Delivery[];
}): ReactElement | null {
  const { sync } = useRuntime();
  const openPage = useOpenPage();
  const links = deliveries.flatMap(({ destination, job }) => {
    const { shortName, getWebUrl } = sync.destinations[destination];
    const url = job?.remoteId && getWebUrl?.({ ...job, remoteId: job.remoteId });
    return url ? { url, label: `View on ${shortName}` } : [];
  });
  if (links.length === 0) return null;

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
          onPress={() => openPage(url)}
          className="px-0"
        />
      ))}
    </View>
  );
}
