import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/lib/theme/mergeClasses';

// Leaves room for a field's error between the field and the keyboard.
const KEYBOARD_CLEARANCE = 64;

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Classes for the centred column, such as a wider `max-w-*`. */
  className?: string;
  children: ReactNode;
}

/** A scrolling, centred column that keeps the focused field above the keyboard. */
export function ScrollContent({ ref, className, children }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View className={mergeClasses('w-full max-w-[640px] grow gap-3 self-center p-4', className)}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
