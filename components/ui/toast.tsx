import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Notice } from '@/components/ui/notice';

const TAB_BAR_CLEARANCE = 62;
// An error carries instructions, which take longer to read.
const VISIBILITY_TIMES_MS = { success: 4000, error: 8000 };

interface ToastContent {
  type: 'success' | 'error';
  title: string;
  message?: string;
}

export function showToast({ type, title, message = '' }: ToastContent): void {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
}

function renderToast({ type, text1, text2 }: ToastConfigParams<unknown>): ReactElement | null {
  // The library also renders its empty initial toast, off screen.
  if (!text1) return null;
  const isError = type === 'error';
  return (
    <View className="w-full max-w-[480px] px-4">
      <Notice
        icon={isError ? TriangleAlert : CircleCheck}
        tone={isError ? 'destructive' : 'success'}
        title={text1}
        className="bg-muted shadow-lg shadow-overlay/25"
        message={text2 || undefined}
      />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}
