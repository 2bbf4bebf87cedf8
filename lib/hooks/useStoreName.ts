import { useRuntime } from '@/lib/hooks/useRuntime';

/** The name of this platform's app store in a sentence. */
export function useStoreName(): string {
  return useRuntime().services.device.platform === 'ios' ? 'the App Store' : 'Google Play';
}
