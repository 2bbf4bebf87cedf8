import { type ReactElement, useState } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/lib/theme/useTheme';

/** An unstyled, themed input. `onChangeText` must accept any text. */
export function TextInput({ value, onChangeText, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // Through a portal, `value` arrives one render after the keystroke. React Native would restore
  // the old text in between, which moves the caret and interrupts word suggestions.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <NativeTextInput
      value={text}
      onChangeText={(typedText) => {
        setText(typedText);
        onChangeText?.(typedText);
      }}
      // A number pad on iOS has no return key; this adds a Done button above it.
      enterKeyHint={props.multiline ? undefined : 'done'}
      // In landscape, Android would replace the screen with its own editor.
      disableFullscreenUI
      keyboardAppearance={scheme}
      cursorColor={colors.accent}
      placeholderTextColor={colors['muted-foreground']}
      {...props}
    />
  );
}
