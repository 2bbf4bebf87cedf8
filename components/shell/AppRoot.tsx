import '@/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { RuntimeProvider } from '@/components/shell/RuntimeProvider';
import type { AppServices } from '@/types/services';

void preventAutoHideAsync();

const routeContext = require.context('../../app', true, /\.tsx?$/);

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
