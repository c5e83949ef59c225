import { getAxisStep } from '../../src/features/analytics/services/getAxisStep';

test.each([
  [0, 1],
  [4, 2],
  [60, 20],
  [61, 25],
  [2900, 1000],
])('a maximum of %i in 3 sections has a step of %i', (maxValue, expected) => {
  expect(getAxisStep(maxValue, 3)).toBe(expected);
});
