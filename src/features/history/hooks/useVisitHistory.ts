import { skipToken } from '@reduxjs/toolkit/query';
import { DEVICE_HISTORY_DAYS, getVisitAt } from '../../../shared/api/generated/visitRules';
import { addDays, getDateRange, getLocalDate } from '../../../shared/utils/time';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useRefetchOnSync } from '../../../store/useRefetchOnSync';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import type { ExportFilter } from '../../logExport/hooks/useLogExport';
import { usePagedLocalVisits } from '../../visits/hooks/usePagedLocalVisits';
import { convertToLocalVisit } from '../../visits/services/visitsApi';
import { useListServerVisitsInfiniteQuery } from '../services/historyApi';
import { mergeVisitHistory } from '../services/mergeVisitHistory';

const MIN_DATE = '1970-01-01';
const MAX_DATE = '2999-12-31';
/** The device's history starts within a day, and a daylight-saving change can move that day. */
const COMPLETE_DAY_COUNT = DEVICE_HISTORY_DAYS - 1;

/** Pages through the device's visits, which are live, and then through the server's older ones. */
export function useVisitHistory(filter: ExportFilter) {
  const { from = MIN_DATE, to = MAX_DATE, status, departmentId, search } = filter;
  const { timezone } = useWorkspace().organization;
  const isOffline = useAppSelector(selectIsOffline);
  const lastServerDate = addDays(getLocalDate(useCurrentTime(), timezone), -COMPLETE_DAY_COUNT);

  const device = usePagedLocalVisits({
    visitRange: getDateRange(from, to, timezone),
    statuses: status && [status],
    departmentId,
    search,
  });
  const deviceVisits = device.query.data;
  const lastDeviceVisit = deviceVisits?.at(-1);
  const hasReachedServerDates =
    !device.hasNextPage ||
    (lastDeviceVisit !== undefined &&
      getLocalDate(getVisitAt(lastDeviceVisit), timezone) <= lastServerDate);
  const isServerNeeded = !isOffline && from <= lastServerDate && hasReachedServerDates;
  const server = useListServerVisitsInfiniteQuery(
    isServerNeeded ? { ...filter, to: to < lastServerDate ? to : lastServerDate } : skipToken,
  );
  useRefetchOnSync(server);

  const serverVisits = server.currentData?.pages.flatMap(({ items }) => items) ?? [];
  const visits =
    deviceVisits &&
    mergeVisitHistory(
      { visits: deviceVisits, hasNextPage: device.hasNextPage },
      { visits: serverVisits.map(convertToLocalVisit), hasNextPage: server.hasNextPage },
    );
  const isLoadingOlder = server.isFetchingNextPage || (server.isFetching && !server.currentData);
  const olderFailure = server.isError ? server.error : null;

  function loadNextPage(): void {
    device.loadNextPage();
    if (server.hasNextPage && !server.isFetchingNextPage) void server.fetchNextPage();
  }

  // An empty list means "no visitors" only once the server has answered too.
  const isResultUnknown = visits?.length === 0 && (isLoadingOlder || olderFailure !== null);
  return {
    query: isResultUnknown
      ? { data: undefined, error: olderFailure, refetch: server.refetch }
      : { ...device.query, data: visits },
    loadNextPage,
    isOffline,
    isLoadingOlder,
    olderFailure,
    retryOlder: server.isFetchNextPageError ? server.fetchNextPage : server.refetch,
  };
}
