import { useListLocalVisitsQuery } from '../../../store/localQueries';
import { useWorkspace } from '../../../store/workspace';

const MAX_SCANNED_VISIT_COUNT = 2000;

/** Visitors who wait for their host, then other open visits whose host is deactivated. */
export function useAttentionVisits() {
  const { members } = useWorkspace();
  const inactiveUserIds = new Set<string | null>(
    members.filter(({ active }) => !active).map(({ userId }) => userId),
  );
  const request = { isOldestFirst: true, limit: MAX_SCANNED_VISIT_COUNT };
  const { data: waitingVisits } = useListLocalVisitsQuery({
    ...request,
    statuses: ['pending_approval'],
  });
  const { data: otherVisits = [] } = useListLocalVisitsQuery(
    { ...request, statuses: ['expected', 'checked_in'] },
    { skip: inactiveUserIds.size === 0 },
  );
  if (!waitingVisits) return undefined;

  return [...waitingVisits, ...otherVisits]
    .map((visit) => ({ visit, isHostInactive: inactiveUserIds.has(visit.hostUserId) }))
    .filter(({ visit, isHostInactive }) => isHostInactive || visit.status === 'pending_approval');
}
