import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { subscribeToPro } from '@/scripts/screenshots/steps/billing';
import { fillDisk, injectQueryFault } from '@/scripts/screenshots/steps/database';
import {
  addInterruptions,
  createCompleteRecord,
  createDistanceRecord,
  createRecord,
  createIntervalsRecord,
  createOpponentRecord,
  createRaceRecord,
  createTenHourRecord,
  removeForceCurves,
} from '@/scripts/screenshots/steps/summaryRecords';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';
import type { WorkoutRecord } from '@/types/workout';

async function openSummary(app: AppDriver, record: WorkoutRecord): Promise<void> {
  await app.saveRecords([createOpponentRecord(), record]);
  await app.openRoute(`/workout/${record.workout.id}`);
  await app.waitForText('average /500 m');
}

function createRecordScenario(
  state: string,
  getRecord: () => WorkoutRecord,
  viewports?: Scenario['viewports'],
): Scenario {
  return { screen: 'summary', state, viewports, prepare: (app) => openSummary(app, getRecord()) };
}

/** Opens a completed 2k, then runs `interact`. */
function createActionScenario(state: string, interact: Scenario['prepare']): Scenario {
  return {
    screen: 'summary',
    state,
    async prepare(app) {
      await openSummary(app, createCompleteRecord());
      await interact(app);
    },
  };
}

function createFaultScenario(state: string, fault: 'error' | 'hang'): Scenario {
  return {
    screen: 'summary',
    state,
    async prepare(app) {
      await injectQueryFault(app, 'WHERE id = ?', fault);
      await app.openRoute('/workout/any');
    },
  };
}

async function editNote(app: AppDriver): Promise<void> {
  await app.pressControl(/^Edit note/);
  await app.fillField('How did it feel?', 'Legs went at 1,200 m. Start at 1:45 next time.');
}

export const scenarios: Scenario[] = [
  createRecordScenario('complete', () => createCompleteRecord(), ['fullLength', ...ALL_VIEWPORTS]),
  createRecordScenario('intervals', () => createIntervalsRecord(), ['fullLength']),
  createRecordScenario('race', () => createRaceRecord(), ['fullLength']),
  createRecordScenario('longest', () => createTenHourRecord(), ['fullLength', 'smallPhone']),
  createRecordScenario('gap', () => addInterruptions(createDistanceRecord(5000, {}))),
  createRecordScenario('no-heart-rate', () =>
    createRecord({ plan: { type: 'justRow', targetPace: null }, hasHeartRate: false }),
  ),
  createRecordScenario('no-force-curves', () => removeForceCurves(createRecord({})), [
    'fullLength',
  ]),
  createRecordScenario('no-strokes', () => ({
    ...createRecord({}, { source: 'imported' }),
    strokes: [],
  })),
  createRecordScenario('ended-early', () =>
    createDistanceRecord(1340, { targetValue: 2000, targetPace: 124, endReason: 'stopped' }),
  ),
  createRecordScenario('recovered', () =>
    createDistanceRecord(3120, { targetValue: 5000, endReason: 'recovered' }),
  ),
  createRecordScenario('incomplete', () =>
    createDistanceRecord(3120, { targetValue: 5000, endReason: 'disconnected' }),
  ),
  createRecordScenario('continued', () =>
    createDistanceRecord(1880, { targetValue: 5000, isContinued: true }),
  ),
  {
    ...createActionScenario('subscriber', subscribeToPro),
    viewports: ['fullLength'],
    settings: { units: 'imperial' },
  },
  createActionScenario('readout', async (app) => {
    await app.pressControl('Heart rate');
    // The chart's touch area covers the element that carries its summary.
    await app.page.getByRole('img', { name: /^Heart rate over/ }).click({ force: true });
  }),
  createActionScenario('export', (app) => app.pressControl('Export this row')),
  createActionScenario('delete', (app) => app.pressControl('Delete this row')),
  { ...createActionScenario('note', editNote), viewports: ALL_VIEWPORTS },
  createActionScenario('note-discard', async (app) => {
    await editNote(app);
    await app.pressControl('Back');
  }),
  createActionScenario('note-error', async (app) => {
    await editNote(app);
    await fillDisk(app);
    await app.pressControl('Save');
    await app.waitForText('Your note wasn’t saved');
  }),
  createFaultScenario('loading', 'hang'),
  createFaultScenario('error', 'error'),
  { screen: 'summary', state: 'not-found', prepare: (app) => app.openRoute('/workout/unknown') },
];
