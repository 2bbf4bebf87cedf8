import * as DialogPrimitive from '@rn-primitives/dialog';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useLatestCallback } from '@/lib/hooks/useLatestCallback';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { GUTTER } from '@/lib/theme/tokens';

const MAX_WIDTH = 520;

interface SheetProps {
  title: string;
  /** Called by the close button, a press outside and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A panel on the bottom edge, above the keyboard. It is open while mounted on the focused screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const { width, height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // The primitive registers its Android back handler only on mount.
  const handleDismiss = useLatestCallback(onClose);
  if (!isScreenFocused) return null;
  return (
    <DialogPrimitive.Root open onOpenChange={handleDismiss} className="absolute">
      <Overlay Portal={DialogPrimitive.Portal} className="flex-1 items-center justify-end">
        <Pressable
          accessible={false}
          onPress={() => onClose()}
          className="absolute inset-0 bg-overlay/60"
        />
        <KeyboardStickyView>
          <DialogPrimitive.Content
            // The primitive claims every touch, which stops a scroll view inside it from scrolling.
            onStartShouldSetResponder={undefined}
            className="rounded-t-3xl border border-b-0 border-border bg-card"
            style={{
              width: Math.min(MAX_WIDTH, width),
              maxHeight: height - keyboardHeight - insets.top - GUTTER,
              paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
            }}
          >
            <View className="flex-row items-center justify-between pl-5 pr-2 pt-2">
              <DialogPrimitive.Title asChild>
                <Text variant="heading" className="shrink">
                  {title}
                </Text>
              </DialogPrimitive.Title>
              <IconButton
                icon={X}
                label="Close"
                color="muted-foreground"
                onPress={() => onClose()}
              />
            </View>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-5 pt-1"
            >
              {children}
            </ScrollView>
          </DialogPrimitive.Content>
        </KeyboardStickyView>
      </Overlay>
    </DialogPrimitive.Root>
  );
}
