import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function FieldError({ message }: { message: string }): ReactElement {
  // iOS ignores `aria-live`.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="destructive" size={14} />
      <Text variant="caption" className="shrink text-destructive">
        {message}
      </Text>
    </View>
  );
}
