import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { ColorToken } from '@/lib/theme/tokens';

const ICON_TO_TILE_RATIO = 0.46;

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export function IconTile({ icon, color = 'accent', size = 44 }: IconTileProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-xl bg-muted"
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={color} size={Math.round(size * ICON_TO_TILE_RATIO)} />
    </View>
  );
}
