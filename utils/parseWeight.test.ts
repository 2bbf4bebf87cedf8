import fc from 'fast-check';

import { parseWeight } from '@/utils/parseWeight';

test.each(['82.5', '82,5', ' 82.50 KG '])('reads %j as 82.5 kg', (text) => {
  expect(parseWeight(text, 'metric')).toEqual({ value: 82.5 });
});

test('converts pounds to kilograms', () => {
  expect(parseWeight('165', 'imperial').value).toBeCloseTo(74.843, 3);
});

test('prefers a typed unit to the units setting', () => {
  expect(parseWeight('165 lbs', 'metric').value).toBeCloseTo(74.843, 3);
});

test.each([
  ['', 'metric', 'Enter a weight from 20 to 300 kg.'],
  ['825', 'metric', 'Enter a weight from 20 to 300 kg.'],
  ['12 st', 'imperial', 'Enter a weight from 44 to 662 lb.'],
])('names the allowed range for %j in %s units', (text, units, error) => {
  expect(parseWeight(text, units)).toEqual({ error });
});

test('reads every allowed weight with either decimal separator', () => {
  const weightArbitrary = fc.integer({ min: 200, max: 3000 }).map((tenthCount) => tenthCount / 10);
  fc.assert(
    fc.property(weightArbitrary, fc.constantFrom('.', ','), (weightKg, separator) => {
      expect(parseWeight(String(weightKg).replace('.', separator), 'metric').value).toBe(weightKg);
    }),
  );
});
