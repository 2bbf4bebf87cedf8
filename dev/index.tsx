import '@expo/metro-runtime';
import '@/dev/preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/components/shell/AppRoot';
import { ControlPanelFrame } from '@/dev/control-panel/ControlPanelFrame';
import { DEV_FLAGS } from '@/dev/devEnvironment';
import { startDevEnvironment } from '@/dev/startDevEnvironment';
import { persistentEntries } from '@/dev/storage/persistentEntries';

const { services, environment } = startDevEnvironment();
globalThis.devEnvironment = environment;

function DevRoot(): ReactElement {
  const app = <AppRoot services={services} />;
  if (persistentEntries.get(DEV_FLAGS.isControlPanelHidden)) return app;
  return <ControlPanelFrame environment={environment}>{app}</ControlPanelFrame>;
}

registerRootComponent(DevRoot);
