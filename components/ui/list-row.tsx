import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  isSubtitleError?: boolean;
  icon?: LucideIcon;
  /** Muted text at the trailing edge. */
  value?: string;
  /** Makes the whole row a button with a chevron. `children` must then hold no control. */
  onPress?: () => void;
  /** Shown at the trailing edge, such as a switch or a badge. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  isSubtitleError,
  icon,
  value,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" className={mergeClasses(isSubtitleError && 'text-destructive')}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="description" className="max-w-[55%] text-right">
          {value}
        </Text>
      )}
      {children}
    </>
  );
  if (onPress === undefined) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={mergeClasses(ROW_CLASSES, 'active:opacity-60')}
    >
      {content}
      <Icon icon={ChevronRight} color="muted-foreground" size={18} />
    </Pressable>
  );
}
