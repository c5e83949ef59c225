import { useState } from 'react';
import type { VisitListRequest } from '../../../store/database/visitQueries';
import { useListLocalVisitsQuery } from '../../../store/localQueries';

const PAGE_SIZE = 50;

/** Reads only as many rows as have been scrolled to. A new filter starts again at one page. */
export function usePagedLocalVisits(filter: Omit<VisitListRequest, 'limit'>) {
  const filterKey = JSON.stringify(filter);
  const [extent, setExtent] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = extent.filterKey === filterKey ? extent.limit : PAGE_SIZE;
  const query = useListLocalVisitsQuery({ ...filter, limit });

  function loadNextPage(): void {
    if (query.currentData?.length === limit) setExtent({ filterKey, limit: limit + PAGE_SIZE });
  }

  // True while a page loads, because its length is not known yet.
  const hasNextPage = !query.currentData || query.currentData.length === limit;
  return { query, hasNextPage, loadNextPage };
}
