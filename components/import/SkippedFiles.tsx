import { groups } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Text } from '@/components/ui/text';
import { MAX_BACKUP_SIZE_MB } from '@/lib/export/backupFile';
import type { FileSkipReason, SkippedFile } from '@/types/restore';
import { formatInteger } from '@/utils/format';

const MAX_NAMES_PER_REASON = 20;

const REASON_TEXT: Record<FileSkipReason, { title: string; subtitle: string }> = {
  corrupt: { title: 'Couldn’t be read', subtitle: 'The file is damaged' },
  newerFormat: { title: 'From a newer Pacelane', subtitle: 'Update the app, then restore again' },
  oversized: { title: 'Too large', subtitle: `The file is over ${MAX_BACKUP_SIZE_MB} MB` },
  unavailable: { title: 'Couldn’t be downloaded', subtitle: 'Restore again later' },
  deleted: { title: 'Deleted here', subtitle: 'A row you deleted doesn’t come back' },
};

export function SkippedFiles({ files }: { files: SkippedFile[] }): ReactElement {
  return (
    <ListSection title="Why rows were skipped">
      {groups(files, (file) => file.reason).map(([reason, group]) => (
        <View key={reason} className="pb-3">
          <ListRow {...REASON_TEXT[reason]} value={formatInteger(group.length)} />
          <View className="gap-1 rounded-lg bg-muted px-2.5 py-2">
            {group.slice(0, MAX_NAMES_PER_REASON).map(({ fileName }, index) => (
              <Text key={index} variant="caption" selectable className="text-[12px]">
                {fileName}
              </Text>
            ))}
            {group.length > MAX_NAMES_PER_REASON && (
              <Text variant="caption">
                and {formatInteger(group.length - MAX_NAMES_PER_REASON)} more
              </Text>
            )}
          </View>
        </View>
      ))}
    </ListSection>
  );
}
