import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { MAX_LIVE_FONT_SCALE } from '@/components/live/LiveCaption';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme/tokens';

interface ChartPlaceholderProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  message: string;
}

/** Fills the place of a chart that has no data yet. */
export function ChartPlaceholder({
  icon,
  iconColor,
  title,
  message,
}: ChartPlaceholderProps): ReactElement {
  return (
    <Card className="flex-1 items-center justify-center gap-2 overflow-hidden">
      <IconTile icon={icon} color={iconColor} />
      <Text variant="heading" maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} className="text-center">
        {title}
      </Text>
      <Text
        variant="description"
        maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
        className="max-w-[320px] text-center"
      >
        {message}
      </Text>
    </Card>
  );
}
