import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';

const LARGE_ILLUSTRATION_MIN_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  /** Defaults to the logo. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent. Also used for error and not-found states. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { height } = useWindowLayout();
  const diameter = height >= LARGE_ILLUSTRATION_MIN_WINDOW_HEIGHT ? 120 : 64;
  return (
    <View className="w-full max-w-[360px] grow items-center justify-center gap-4 self-center p-4">
      <View
        className="items-center justify-center rounded-full bg-primary/15"
        style={{ width: diameter, height: diameter }}
      >
        {icon ? (
          <Icon icon={icon} color="accent" size={diameter * 0.4} />
        ) : (
          <Logo size={diameter * 0.55} />
        )}
      </View>
      <View className="gap-2">
        <Text variant="title" className="text-center text-xl">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="description" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && <View className="gap-3 self-stretch pt-2">{children}</View>}
    </View>
  );
}
