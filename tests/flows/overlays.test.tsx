import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { fillField, launchApp, openRoute, pressControl } from '@/tests/fixtures/app';

async function openWeightSheet() {
  await launchApp({ path: '/apps-devices' });
  await pressControl(/^Body weight/);
}

test('hides the screen beneath a sheet from screen readers', async () => {
  await openWeightSheet();

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('returns the screen to screen readers when a sheet closes', async () => {
  await openWeightSheet();

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('hides a sheet beneath a dialog from screen readers', async () => {
  await openWeightSheet();
  await fillField('Your weight', '80');

  await pressControl('Close');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('leaves touches on a sheet to its scroll view', async () => {
  await openWeightSheet();

  const sheet = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.role === 'dialog',
  );

  expect(sheet.props.onStartShouldSetResponder).toBeUndefined();
});

test('dismisses the keyboard when a sheet opens', async () => {
  await launchApp({ path: '/apps-devices' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl(/^Body weight/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('dismisses the keyboard when Live opens', async () => {
  await launchApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await openRoute('/live');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('announces a field error to screen readers', async () => {
  await openWeightSheet();
  await fillField('Your weight', '9999');

  await pressControl('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('kg'),
  );
});
