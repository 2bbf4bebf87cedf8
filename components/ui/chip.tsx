import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isSelected?: boolean;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({ label, isSelected, className, ...props }: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      className={mergeClasses(
        'min-h-11 justify-center active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <View
        className={mergeClasses(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-accent bg-primary/15' : 'border-border',
        )}
      >
        <Text
          numberOfLines={1}
          className={mergeClasses(
            'shrink font-medium text-[14px] leading-[20px]',
            isSelected && 'text-accent',
          )}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
