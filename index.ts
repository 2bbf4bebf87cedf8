import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/shell/AppRoot';
import { createDeviceServices } from '@/lib/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
