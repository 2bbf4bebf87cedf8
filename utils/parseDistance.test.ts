import fc from 'fast-check';

import { parseDistance } from '@/utils/parseDistance';

const RANGE = { minimum: 100, maximum: 42_195 };

test.each(['2000', '2,000', '2 000', '2.000', '2\u202f000', ' 2,000 m ', '2k', '2,0 KM'])(
  'reads %j as 2000 m',
  (text) => expect(parseDistance(text, RANGE)).toEqual({ value: 2000 }),
);

test.each(['', '99', '42,196', '-500', '2e3', '20 00', 'far'])(
  'names the allowed range for %j',
  (text) => expect(parseDistance(text, RANGE).error).toBe('Enter a distance from 100 to 42,195 m.'),
);

test.each(['2000.5', '2,50', '0.500'])('asks for whole metres for %j', (text) => {
  expect(parseDistance(text, RANGE).error).toBe('Enter whole metres from 100 to 42,195 m.');
});

test('reads every allowed distance as any locale groups it', () => {
  const localeArbitrary = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE');
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 42_195 }), localeArbitrary, (distanceM, locale) => {
      expect(parseDistance(distanceM.toLocaleString(locale), RANGE).value).toBe(distanceM);
    }),
  );
});
