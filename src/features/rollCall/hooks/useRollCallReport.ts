import { skipToken } from '@reduxjs/toolkit/query';
import { hasRollCallId } from '../../../shared/api/generated/rollCallRules';
import { mergeById } from '../../../shared/utils/collections';
import { countUnnamedVisitors } from '../services/formatReport';
import {
  useGetRollCallReportQuery,
  useListLocalRollCallsQuery,
  useListRosterVisitsQuery,
} from '../services/rollCallApi';

/** Reads the device first, and asks the server only for what has left the device's history. */
export function useRollCallReport(rollCallId: string) {
  const listQuery = useListLocalRollCallsQuery();
  const rollCall = listQuery.data?.find((candidate) => hasRollCallId(candidate, rollCallId));
  const visits = useListRosterVisitsQuery(rollCall?.visitIds ?? skipToken).data;
  const localReport = rollCall && visits && { rollCall, visits };

  const isServerNeeded = localReport
    ? countUnnamedVisitors(localReport) > 0
    : listQuery.isSuccess && !rollCall;
  const serverQuery = useGetRollCallReportQuery(isServerNeeded ? rollCallId : skipToken);
  if (!localReport) return listQuery.isError ? { ...listQuery, data: undefined } : serverQuery;

  const allVisits = mergeById(serverQuery.data?.visits ?? [], localReport.visits);
  return { data: { ...localReport, visits: allVisits }, refetch: listQuery.refetch };
}
