import { getCountAxis } from '../../src/features/analytics/services/getCountAxis';

test.each([
  [0, 3],
  [1, 3],
  [3, 3],
  [4, 6],
  [60, 60],
  [61, 75],
  [2900, 3000],
])('a maximum count of %i has an axis that ends at %i', (maxCount, expected) => {
  expect(getCountAxis(maxCount, 1).maxValue).toBe(expected);
});

test('the axis is wider for a longer label', () => {
  expect(getCountAxis(12_000, 1).width).toBeGreaterThan(getCountAxis(1200, 1).width);
});

test('the axis is wider at a larger font scale', () => {
  expect(getCountAxis(120, 2).width).toBeGreaterThan(getCountAxis(120, 1).width);
});
