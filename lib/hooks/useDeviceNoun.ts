import { useRuntime } from '@/lib/hooks/useRuntime';

/** The word for this device in a sentence. */
export function useDeviceNoun(): 'phone' | 'tablet' {
  return useRuntime().services.device.isTablet ? 'tablet' : 'phone';
}
