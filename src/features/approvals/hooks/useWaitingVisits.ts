import { useListLocalVisitsQuery } from '../../../store/localQueries';

const MAX_WAITING_COUNT = 200;

/** The visits with status `pending_approval`, oldest first. Undefined while they load. */
export function useWaitingVisits() {
  return useListLocalVisitsQuery({
    statuses: ['pending_approval'],
    isOldestFirst: true,
    limit: MAX_WAITING_COUNT,
  }).data;
}
