import { type ReactElement, useState } from 'react';
import { type TextInputProps, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  unit?: string;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-1.5">
      <Text variant="caption" className="font-medium">
        {label}
      </Text>
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 rounded-xl border border-border bg-background px-3.5',
          isFocused && 'border-accent',
          error && 'border-destructive',
        )}
      >
        <TextInput
          aria-label={label}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={mergeClasses(
            'min-h-12 min-w-0 flex-1 py-3 font-normal text-[17px] text-foreground',
            className,
          )}
          {...props}
        />
        {unit !== undefined && <Text variant="description">{unit}</Text>}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
