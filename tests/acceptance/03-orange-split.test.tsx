import { screen } from 'expo-router/testing-library';

import { fillField, pressControl } from '@/tests/fixtures/app';
import { launchHome, pressAndWaitForSend } from '@/tests/fixtures/home';
import { BEHIND_STYLE, getSplitFigure, NORMAL_STYLE } from '@/tests/fixtures/live';
import { rowStrokes, setSimulator } from '@/tests/fixtures/rowing';

async function rowAgainstTwoMinuteTarget(fixedPace) {
  const app = await launchHome({ simulator: { fixedPace, startsAutomatically: true } });
  await pressControl('Use a target pace', 'switch');
  await fillField('Target pace', '2:00');
  await pressAndWaitForSend('Send to monitor');
  await rowStrokes(app, 5);
  return app;
}

test('turns the split orange within 3 strokes at 2:05', async () => {
  const app = await rowAgainstTwoMinuteTarget(118);

  setSimulator(app, { fixedPace: 125 });
  await rowStrokes(app, 3);

  expect(getSplitFigure()).toHaveTextContent('2:05.0');
  expect(getSplitFigure()).toHaveStyle(BEHIND_STYLE);
});

test('returns the split to the normal colour within 3 strokes at 1:58', async () => {
  const app = await rowAgainstTwoMinuteTarget(125);

  setSimulator(app, { fixedPace: 118 });
  await rowStrokes(app, 3);

  expect(getSplitFigure()).toHaveTextContent('1:58.0');
  expect(getSplitFigure()).toHaveStyle(NORMAL_STYLE);
});

test('does not turn the split orange for one slow stroke', async () => {
  const app = await rowAgainstTwoMinuteTarget(117);

  setSimulator(app, { fixedPace: 123 });
  await rowStrokes(app, 1);

  expect(getSplitFigure()).toHaveTextContent('2:03.0');
  expect(getSplitFigure()).toHaveStyle(NORMAL_STYLE);
});

test('does not count the target pace itself as behind', async () => {
  await rowAgainstTwoMinuteTarget(120);

  expect(getSplitFigure()).toHaveStyle(NORMAL_STYLE);
});

test.each([
  [125, '5.0 s slower'],
  [118, '2.0 s faster'],
  [120, 'On target'],
])('describes a pace of %i s as "%s"', async (pace, expectedText) => {
  await rowAgainstTwoMinuteTarget(pace);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
