import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';
import { useReadBodyWeight } from '@/lib/hooks/useReadBodyWeight';
import { useRuntime } from '@/lib/hooks/useRuntime';

/** Renders nothing on a device without a health store. */
export function ReadWeightButton({
  onRead,
}: {
  onRead: (weightKg: number) => void;
}): ReactElement | null {
  const { name } = useRuntime().sync.destinations.health;
  const { data: status } = useConnectionStatus('health');
  const { mutate, data, isPending, isError } = useReadBodyWeight();
  if (status?.availability !== 'available') return null;

  return (
    <View className="gap-1.5">
      <Button
        variant="secondary"
        icon={HeartPulse}
        label={`Read from ${name}`}
        isBusy={isPending}
        onPress={() =>
          mutate(undefined, { onSuccess: (weightKg) => weightKg !== null && onRead(weightKg) })
        }
      />
      {(isError || data === null) && (
        <FieldError
          message={`${name} has no recent weight that Pacelane may read. Type it instead.`}
        />
      )}
    </View>
  );
}
