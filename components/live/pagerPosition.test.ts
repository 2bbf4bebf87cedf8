import { getDragPosition, getSnapIndex } from '@/components/live/pagerPosition';

const PAGE_COUNT = 7;

test.each([
  ['a slow, short drag', 0.1, 0, 3],
  ['a long drag', 0.4, 0, 4],
  ['a short flick', 0.1, 1.5, 4],
  ['a drag backwards', -0.4, 0, 2],
  ['a drag that is flicked back', 0.4, -5, 3],
])(
  'from page 3, %s (offset %d, velocity %d) settles on page %i',
  (_, offset, velocity, expectedIndex) => {
    expect(getSnapIndex(3, offset, velocity, PAGE_COUNT)).toBe(expectedIndex);
  },
);

test('does not settle beyond the last page', () => {
  expect(getSnapIndex(6, 0.9, 3, PAGE_COUNT)).toBe(6);
});

test('resists a drag before the first page', () => {
  expect(getDragPosition(0, -0.8, PAGE_COUNT)).toBe(-0.2);
});
