import * as AlertDialogPrimitive from '@rn-primitives/alert-dialog';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useLatestCallback } from '@/lib/hooks/useLatestCallback';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { GUTTER } from '@/lib/theme/tokens';

const MAX_WIDTH = 420;
const MAX_HEIGHT_FRACTION = 0.85;

interface AlertDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The dialog stays open until the caller clears `isOpen`. */
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function AlertDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: AlertDialogProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const { width, height } = useWindowLayout();
  // The primitive registers its Android back handler only on mount.
  const handleDismiss = useLatestCallback(onCancel);
  if (!isOpen || !isScreenFocused) return null;
  return (
    <AlertDialogPrimitive.Root open onOpenChange={handleDismiss} className="absolute">
      <Overlay
        Portal={AlertDialogPrimitive.Portal}
        className="flex-1 items-center justify-center bg-overlay/60"
      >
        <AlertDialogPrimitive.Content
          className="gap-5 rounded-3xl border border-border bg-card p-5"
          style={{
            width: Math.min(MAX_WIDTH, width - 2 * GUTTER),
            maxHeight: height * MAX_HEIGHT_FRACTION,
          }}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
            <AlertDialogPrimitive.Title asChild>
              <Text variant="title" className="text-xl">
                {title}
              </Text>
            </AlertDialogPrimitive.Title>
            <AlertDialogPrimitive.Description asChild>
              <Text variant="description">{message}</Text>
            </AlertDialogPrimitive.Description>
            {children}
          </ScrollView>
          <View className="flex-row flex-wrap-reverse gap-3">
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => onCancel()}
              className="grow"
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={() => onConfirm()}
              className="grow"
            />
          </View>
        </AlertDialogPrimitive.Content>
      </Overlay>
    </AlertDialogPrimitive.Root>
  );
}
