import { addDays } from '../../../shared/utils/time';

/** Inclusive YYYY-MM-DD dates in the organization's time zone. A missing one is unbounded. */
export interface DateBounds {
  from?: string;
  to?: string;
}

export const DATE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'upcoming',
  'allDates',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** A preset is resolved on every render, so that `today` moves on at midnight. */
export type DateSelection = DatePreset | Required<DateBounds>;

export function getDateBounds(selection: DateSelection, today: string): DateBounds {
  if (typeof selection !== 'string') return selection;
  const boundsByPreset: Record<DatePreset, DateBounds> = {
    today: { from: today, to: today },
    yesterday: { from: addDays(today, -1), to: addDays(today, -1) },
    last7Days: { from: addDays(today, -6), to: today },
    last30Days: { from: addDays(today, -29), to: today },
    upcoming: { from: addDays(today, 1) },
    allDates: {},
  };
  return boundsByPreset[selection];
}
