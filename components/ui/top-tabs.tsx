import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { SelectorProps } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

export function TopTabs<Value>({
  label,
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement {
  return (
    <View className="items-center border-b border-border">
      <View role="tablist" aria-label={label} className="w-full max-w-[640px] flex-row">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className={mergeClasses(
                'min-h-[46px] flex-1 items-center justify-center border-b-2 pt-0.5 active:opacity-60',
                isSelected ? 'border-accent' : 'border-accent/0',
              )}
            >
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className={mergeClasses(
                  'font-semibold text-[14px] leading-[20px]',
                  isSelected ? 'text-accent' : 'text-muted-foreground',
                )}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
