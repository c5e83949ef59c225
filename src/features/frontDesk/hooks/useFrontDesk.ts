import { getDateRange, getLocalDate } from '../../../shared/utils/time';
import type { VisitListRequest } from '../../../store/database/visitQueries';
import { useCountLocalVisitsQuery } from '../../../store/localQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { usePagedLocalVisits } from '../../visits/hooks/usePagedLocalVisits';
import { useDefaultVisitId } from './useDefaultVisitId';

export type DeskView = 'checked_in' | 'pending_approval' | 'expected' | 'checked_out';
export type DeskCounts = Record<DeskView, number | undefined>;

/** The counters, and the visits that match `search`, or those of `view` while it is empty. */
export function useFrontDesk(view: DeskView, search: string) {
  const { timezone } = useWorkspace().organization;
  const today = getLocalDate(useCurrentTime(), timezone);
  const todayRange = getDateRange(today, today, timezone);

  // The first two ignore the date, so that an overnight visitor stays listed.
  const filters: Record<DeskView, Omit<VisitListRequest, 'limit'>> = {
    checked_in: { statuses: ['checked_in'] },
    pending_approval: { statuses: ['pending_approval'], isOldestFirst: true },
    expected: { statuses: ['expected'], visitRange: todayRange, isOldestFirst: true },
    checked_out: { checkOutRange: todayRange },
  };
  const counts: DeskCounts = {
    checked_in: useCountLocalVisitsQuery(filters.checked_in).data,
    pending_approval: useCountLocalVisitsQuery(filters.pending_approval).data,
    expected: useCountLocalVisitsQuery(filters.expected).data,
    checked_out: useCountLocalVisitsQuery(filters.checked_out).data,
  };
  const { query, loadNextPage } = usePagedLocalVisits(search ? { search } : filters[view]);

  const defaultVisitId = useDefaultVisitId(`${view}:${search}`, query.currentData);

  return { counts, query, loadNextPage, defaultVisitId };
}
