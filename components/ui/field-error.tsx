import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="destructive" size={14} />
      <Text variant="caption" className="shrink text-destructive">
        {message}
      </Text>
    </View>
  );
}
