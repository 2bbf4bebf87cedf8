import type { Scenario } from '@/scripts/screenshots/scenario';

export const scenarios: Scenario[] = [
  {
    screen: 'link',
    state: 'not-found',
    prepare: (app) => app.openRoute('/unknown'),
  },
];
