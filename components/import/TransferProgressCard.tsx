import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Transfer, TransferProgress } from '@/components/import/transfer';
import {
  describeFailure,
  describeProgress,
  describeResult,
} from '@/components/import/transferText';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { ColorToken } from '@/lib/theme/tokens';
import { formatInteger } from '@/utils/format';

interface TransferProgressCardProps {
  transfer: Transfer;
  progress: TransferProgress;
}

interface StatusDescription {
  icon: LucideIcon;
  color: ColorToken;
  title: string;
  message: string;
}

function describeStatus(
  transfer: Transfer,
  progress: TransferProgress,
  sourceName: string,
): StatusDescription {
  const { icon, action } = transfer;
  switch (progress.status) {
    case 'completed':
      return {
        icon: CircleCheck,
        color: 'success',
        title: `${action} finished`,
        message: describeResult(progress),
      };
    case 'failed':
      return {
        icon: TriangleAlert,
        color: 'destructive',
        title: `${action} interrupted`,
        message: describeFailure(progress, sourceName),
      };
    case 'cancelled':
      return {
        icon: CirclePause,
        color: 'muted-foreground',
        title: `${action} cancelled`,
        message: 'The rows added so far are saved.',
      };
    default:
      return {
        icon,
        color: 'accent',
        title: `${action} in progress`,
        message: 'Keep Pacelane open, on any screen.',
      };
  }
}

export function TransferProgressCard({
  transfer,
  progress,
}: TransferProgressCardProps): ReactElement {
  const { name } = useRuntime().sync.destinations[transfer.destinationId];
  const { icon, color, title, message } = describeStatus(transfer, progress, name);
  const { status, totalCount, processedCount, addedCount, existingCount } = progress;
  const counts = {
    Added: addedCount,
    'Already here': existingCount,
    Skipped: processedCount - addedCount - existingCount,
  };
  const hasCounts = status === 'running' || totalCount !== null;
  return (
    <Card className="gap-4">
      <View accessible aria-live="polite" className="flex-row items-center gap-3">
        <IconTile icon={icon} color={color} size={52} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {hasCounts && status !== 'completed' && (
        <View className="gap-2">
          <ProgressBar
            label={`${transfer.action} progress`}
            fraction={totalCount ? processedCount / totalCount : 0}
          />
          <Text variant="caption" isTabular>
            {describeProgress(progress)}
          </Text>
        </View>
      )}
      {hasCounts && (
        <View className="flex-row border-t border-border pt-4">
          {Object.entries(counts).map(([label, count]) => (
            <Stat
              key={label}
              label={label}
              value={formatInteger(count)}
              size={34}
              className="flex-1 items-center"
            />
          ))}
        </View>
      )}
    </Card>
  );
}
