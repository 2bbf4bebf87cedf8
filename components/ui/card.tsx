import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

/** For a `Pressable` that looks like a card. */
export const CARD_CLASSES = 'rounded-2xl border border-border bg-card p-4';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses(CARD_CLASSES, 'gap-3', className)} {...props} />;
}

interface CardHeadingProps {
  title: string;
  /** Muted text at the trailing edge. */
  detail?: string;
  children?: ReactNode;
}

/** The first line of a card, or the line above a group of cards. */
export function CardHeading({ title, detail, children }: CardHeadingProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="heading">{title}</Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
      {children}
    </View>
  );
}
