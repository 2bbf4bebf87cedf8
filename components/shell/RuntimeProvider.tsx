import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';

import { FatalErrorScreen } from '@/components/shell/FatalErrorScreen';
import { RuntimeContext } from '@/lib/hooks/useRuntime';
import { createQueryClient } from '@/lib/queryClient';
import type { AppRuntime } from '@/lib/runtime/createAppRuntime';
import { loadAppRuntime } from '@/lib/runtime/loadAppRuntime';
import { FONT_ASSETS } from '@/lib/theme/fonts';
import type { AppServices } from '@/types/services';

type StartResult = { runtime: AppRuntime } | { error: unknown };

interface RuntimeProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the runtime have loaded. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [queryClient] = useState(createQueryClient);
  const [result, setResult] = useState<StartResult | null>(null);

  const startRuntime = useCallback(() => {
    loadAppRuntime(services).then(
      (runtime) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);
  useEffect(startRuntime, [startRuntime]);

  const isReady = result !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if ('error' in result) return <FatalErrorScreen error={result.error} retry={startRuntime} />;
  return (
    <RuntimeContext value={result.runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
