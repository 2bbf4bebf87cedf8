import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';

/** Returns a function that opens `url` outside the app and reports a failure in a toast. */
export function useOpenPage(): (url: string) => void {
  const { authBrowser } = useRuntime().services;
  return (url) => {
    authBrowser
      .openPage(url)
      .catch(() => showToast({ type: 'error', title: 'Couldn’t open that page' }));
  };
}
