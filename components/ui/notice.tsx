import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  className?: string;
  /** Shown at the trailing edge, such as a small button. */
  children?: ReactNode;
}

export function Notice({
  icon,
  tone = 'highlight',
  title,
  message,
  className,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card className={mergeClasses('flex-row items-center py-2.5', className)}>
      <Icon icon={icon} color={TONE_COLORS[tone]} />
      <View accessible role="alert" aria-live="polite" className="flex-1">
        <Text variant="label">{title}</Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </View>
      {children}
    </Card>
  );
}
