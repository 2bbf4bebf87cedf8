import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextInput } from '@/components/ui/text-input';

test('shows typed text before its value prop follows', () => {
  render(<TextInput aria-label="Weight" value="8" />);

  fireEvent.changeText(screen.getByLabelText('Weight'), '82');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('82');
});

test('replaces typed text with a new value prop', () => {
  render(<TextInput aria-label="Distance" value="200" />);
  fireEvent.changeText(screen.getByLabelText('Distance'), '2000');

  screen.rerender(<TextInput aria-label="Distance" value="2,000" />);

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('2,000');
});
