import { useState } from 'react';
import type { VisitListRequest } from '../../../store/database/visitQueries';
import { useCountLocalVisitsQuery } from '../../../store/localQueries';
import { useWaitingVisits } from '../../approvals/hooks/useWaitingVisits';
import { usePagedLocalVisits } from '../../visits/hooks/usePagedLocalVisits';

export const HOST_VIEWS = ['expected', 'onSite', 'past'] as const;
export type HostView = (typeof HOST_VIEWS)[number];

const FILTERS: Record<HostView, Omit<VisitListRequest, 'limit'>> = {
  expected: { statuses: ['expected'], isOldestFirst: true },
  onSite: { statuses: ['checked_in'] },
  past: { statuses: ['checked_out', 'declined', 'cancelled'] },
};

/** The device of a member with role `user` holds only the visits that they host or created. */
export function useHostVisits() {
  const [chosenView, setView] = useState<HostView>();
  const counts = {
    expected: useCountLocalVisitsQuery(FILTERS.expected).data,
    onSite: useCountLocalVisitsQuery(FILTERS.onSite).data,
    past: undefined,
  };
  const defaultView = counts.expected === 0 && counts.onSite ? 'onSite' : 'expected';
  const view = chosenView ?? defaultView;
  const waitingVisits = useWaitingVisits() ?? [];
  return { view, setView, counts, waitingVisits, ...usePagedLocalVisits(FILTERS[view]) };
}
