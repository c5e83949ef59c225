import { getVisitAt, isOpenStatus } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import { mergeById } from '../../../shared/utils/collections';

type HistoryVisit = Pick<Visit, 'id' | 'status' | 'checkedInAt' | 'expectedAt' | 'createdAt'>;

/** The rows that one source has loaded so far, newest first. */
interface LoadedVisits<Item> {
  visits: Item[];
  hasNextPage: boolean;
}

function getVisitTime(visit: HistoryVisit): number {
  return Date.parse(getVisitAt(visit));
}

/** The time below which `source` may have rows that are not loaded yet. */
function getLoadedBoundary({ visits, hasNextPage }: LoadedVisits<HistoryVisit>): number {
  const lastVisit = visits.at(-1);
  return hasNextPage && lastVisit ? getVisitTime(lastVisit) : -Infinity;
}

/**
 * One list, newest first. The device's version of a visit wins, and the device alone supplies open
 * visits, since it holds them all. Rows below either source's boundary wait for its next page.
 */
export function mergeVisitHistory<Item extends HistoryVisit>(
  device: LoadedVisits<Item>,
  server: LoadedVisits<Item>,
): Item[] {
  const boundary = Math.max(getLoadedBoundary(device), getLoadedBoundary(server));
  return mergeById(
    server.visits.filter(({ status }) => !isOpenStatus(status)),
    device.visits,
  )
    .filter((visit) => getVisitTime(visit) >= boundary)
    .sort((first, second) => getVisitTime(second) - getVisitTime(first));
}
