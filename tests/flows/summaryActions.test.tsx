import { act, screen } from 'expo-router/testing-library';

import { fillField, pressControl, setWindowSize, waitForIdle } from '@/tests/fixtures/app';
import { listAllWorkouts } from '@/tests/fixtures/database';
import { openSummary } from '@/tests/fixtures/summary';
import { buildRecord } from '@/tests/fixtures/workouts';

const NOTE_FIELD = 'How did it feel?';

describe('note', () => {
  async function typeNote(text, record = buildRecord()) {
    const app = await openSummary(record);
    await pressControl('Add a note');
    await fillField(NOTE_FIELD, text);
    return app;
  }

  test('shows the saved note on the Summary', async () => {
    await typeNote(`  Didn't fade; "easy" 🚣\n`);

    await pressControl('Save');

    expect(screen.getByLabelText(`Edit note: Didn't fade; "easy" 🚣`)).toBeOnTheScreen();
  });

  test('keeps the draft when leaving is cancelled', async () => {
    await typeNote('Strong finish');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Strong finish');
  });

  test('discards the draft after confirmation', async () => {
    await typeNote('Strong finish');
    await pressControl('Back');

    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  });

  test('leaves without a question when nothing changed', async () => {
    await typeNote('');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  });

  test('keeps the draft through a rotation', async () => {
    await typeNote('Strong finish');

    setWindowSize(844, 390);
    await waitForIdle();

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Strong finish');
  });

  test('keeps the draft through an amendment of the workout', async () => {
    const record = buildRecord();
    const { runtime } = await typeNote('Strong finish', record);

    await act(() => runtime.workoutWriter.amendWorkout(record));
    await waitForIdle();

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Strong finish');
  });

  test('shows a failed save and keeps the draft', async () => {
    const { services } = await typeNote('Strong finish');
    services.sqlConnection.store.setState({ isDiskFull: true });

    await pressControl('Save');

    expect(screen.getByText(/Your note wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Strong finish');
  });

  test('refuses a note over 5,000 characters', async () => {
    await typeNote('a'.repeat(5002));

    await pressControl('Save');

    expect(
      screen.getByText('A note holds up to 5,000 characters. Remove 2 characters to save it.'),
    ).toBeOnTheScreen();
  });
});

describe('export', () => {
  test.each([
    [/FIT file/, 'pacelane-2027-01-08-0642-2000m.fit'],
    [/Stroke CSV/, 'pacelane-2027-01-08-0642-2000m.csv'],
  ])('shares the %s', async (buttonName, expectedFileName) => {
    const { services } = await openSummary();
    await pressControl('Export this row');

    await pressControl(buttonName);

    expect(services.shareSheet.store.getState().lastSharedFile.fileName).toBe(expectedFileName);
  });

  test('shows a failure of the share sheet', async () => {
    const { services } = await openSummary();
    services.shareSheet.store.setState({ isFailing: true });
    await pressControl('Export this row');

    await pressControl(/FIT file/);

    expect(screen.getByText('The file couldn’t be shared. Try again.')).toBeOnTheScreen();
  });
});

test('keeps the workout when deletion is cancelled', async () => {
  const { runtime } = await openSummary();
  await pressControl('Delete this row');

  await pressControl('Cancel');

  expect(await listAllWorkouts(runtime.database)).toHaveLength(1);
});
