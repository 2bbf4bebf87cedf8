import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

/** Takes the place of a figure in a free preview. */
export function LockedValue(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Locked"
      className="h-7 w-16 items-center justify-center rounded-lg bg-accent/10"
    >
      <Icon icon={Lock} color="accent" size={14} />
    </View>
  );
}
