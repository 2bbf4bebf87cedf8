import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

export interface SelectorProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-muted px-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow py-[3px] active:opacity-60"
          >
            <View
              className={mergeClasses(
                'grow items-center justify-center rounded-lg px-1',
                isSelected ? 'bg-card' : 'bg-muted',
              )}
            >
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className={mergeClasses(
                  'font-semibold text-[14px] leading-[20px]',
                  !isSelected && 'text-muted-foreground',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
