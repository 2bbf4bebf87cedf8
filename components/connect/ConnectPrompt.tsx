import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ConnectionProblem } from '@/components/connect/connectionProblems';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme/tokens';

interface ConnectPromptProps extends ConnectionProblem {
  iconColor?: ColorToken;
  /** The button for the next step. */
  children?: ReactNode;
}

/** A card that stands in for the list of monitors. */
export function ConnectPrompt({
  icon,
  iconColor = 'highlight',
  title,
  message,
  children,
}: ConnectPromptProps): ReactElement {
  return (
    <Card className="gap-4">
      <View accessible aria-live="polite" className="flex-row gap-3">
        <IconTile icon={icon} color={iconColor} />
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
