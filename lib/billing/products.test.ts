import { calculateYearlySavingPercent } from '@/lib/billing/products';

test.each([
  [19.99, 2.99, 44],
  [30, 5, 50],
  [40, 2.99, 0],
])(
  '%d a year against %d a month saves %d percent',
  (yearlyPrice, monthlyPrice, expectedPercent) => {
    const products = [
      { period: 'year', price: yearlyPrice },
      { period: 'month', price: monthlyPrice },
    ];

    expect(calculateYearlySavingPercent(products)).toBe(expectedPercent);
  },
);

test('claims no saving without a monthly product', () => {
  expect(calculateYearlySavingPercent([{ period: 'year', price: 19.99 }])).toBe(0);
});
