import { spacing } from '../../../shared/theme/tokens';

export interface CountAxis {
  maxValue: number;
  sectionCount: number;
  /** Fits the longest label. */
  width: number;
}

const SECTION_COUNT = 3;
const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const DIGIT_WIDTH = 9;

/** The smallest round integer step with which SECTION_COUNT sections reach `maxCount`. */
function getStep(maxCount: number): number {
  const minStep = Math.max(1, maxCount / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude);
  return Math.min(...steps.filter((step) => step >= minStep && Number.isInteger(step)));
}

/** The chart library scales its labels with the system's `fontScale`, and truncates them to fit. */
export function getCountAxis(maxCount: number, fontScale: number): CountAxis {
  const maxValue = getStep(maxCount) * SECTION_COUNT;
  const labelWidth = String(maxValue).length * DIGIT_WIDTH * fontScale;
  return { maxValue, sectionCount: SECTION_COUNT, width: labelWidth + spacing.lg };
}
