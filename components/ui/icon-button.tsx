import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { ColorToken } from '@/lib/theme/tokens';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  color,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-xl active:opacity-50',
        props.disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
