const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The smallest round whole number of which `sectionCount` steps reach `maxValue`. */
export function getAxisStep(maxValue: number, sectionCount: number): number {
  const minStep = Math.max(1, maxValue / sectionCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude);
  return Math.min(...steps.filter((step) => step >= minStep && Number.isInteger(step)));
}
