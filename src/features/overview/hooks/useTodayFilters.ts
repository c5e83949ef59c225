import { getDateRange, getLocalDate } from '../../../shared/utils/time';
import type { VisitFilter } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

/** `onSite` and `waiting` ignore the date, so that an overnight visitor is included. */
export function useTodayFilters() {
  const { timezone } = useWorkspace().organization;
  const today = getLocalDate(useCurrentTime(), timezone);
  const visitRange = getDateRange(today, today, timezone);
  return {
    onSite: { statuses: ['checked_in'] },
    arrived: { statuses: ['checked_in', 'checked_out'], visitRange },
    expected: { statuses: ['expected'], visitRange },
    waiting: { statuses: ['pending_approval'] },
  } satisfies Record<string, VisitFilter>;
}
