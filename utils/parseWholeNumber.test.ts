import { parseWholeNumber } from '@/utils/parseWholeNumber';

const RANGE = { minimum: 5, maximum: 110 };

test.each(['42', ' 42 ', '042', '４２', '٤٢'])('reads "%s" as 42', (input) => {
  expect(parseWholeNumber(input, RANGE, 'an age')).toEqual({ value: 42 });
});

test.each(['', '4', '111', '42.5', '-42', '4e1', 'forty'])('names the range for "%s"', (input) => {
  expect(parseWholeNumber(input, RANGE, 'an age')).toEqual({
    error: 'Enter an age from 5 to 110, as a whole number.',
  });
});
