import type { Scenario } from '@/scripts/screenshots/scenario';
import { subscribeToPro } from '@/scripts/screenshots/steps/billing';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';

const TEXT_PAGES = ['about', 'privacy', 'terms'];

export const scenarios: Scenario[] = [
  {
    screen: 'settings',
    state: 'free',
    viewports: ALL_VIEWPORTS,
    prepare: (app) => app.openRoute('/settings'),
  },
  {
    screen: 'settings',
    state: 'subscribed',
    settings: { defaultTargetPace: 118.5 },
    async prepare(app) {
      await subscribeToPro(app);
      await app.openRoute('/settings');
    },
  },
  {
    screen: 'settings',
    state: 'default-pace',
    settings: { defaultTargetPace: 118.5 },
    async prepare(app) {
      await app.openRoute('/settings');
      await app.pressControl(/^Default target pace/);
    },
  },
  ...TEXT_PAGES.map((screen): Scenario => ({
    screen,
    state: 'default',
    viewports: ALL_VIEWPORTS,
    prepare: (app) => app.openRoute(`/${screen}`),
  })),
  {
    screen: 'privacy',
    state: 'full-text',
    viewports: ['fullLength'],
    prepare: (app) => app.openRoute('/privacy'),
  },
];
