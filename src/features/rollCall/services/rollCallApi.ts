import {
  ROLL_CALL_STATUSES,
  type RollCallState,
} from '../../../shared/api/generated/rollCallRules';
import type { Schemas, Visit } from '../../../shared/api/types';
import type { SqlConnection } from '../../../shared/platform/sqlConnection';
import { mergeById } from '../../../shared/utils/collections';
import { listRollCalls } from '../../../store/database/rollCallTable';
import { listVisits, type LocalVisit } from '../../../store/database/visitQueries';
import { localApi } from '../../../store/localApi';
import { serverApi } from '../../../store/serverApi';

export interface RollCallWithVisits {
  rollCall: RollCallState;
  visits: Visit[];
}

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;
/** Sorts after every ISO instant. */
const MAX_INSTANT = '9999';

export function listPresentVisits(sql: SqlConnection, orgId: string): Promise<LocalVisit[]> {
  return listVisits(sql, orgId, { statuses: ROLL_CALL_STATUSES, limit: NO_LIMIT });
}

/** A visitor who is checked out during the roll call stays on its list until a guard marks them. */
async function loadActiveRollCall(sql: SqlConnection, orgId: string) {
  const rollCall = (await listRollCalls(sql, orgId)).find(({ endedAt }) => endedAt === null);
  if (!rollCall) return null;
  const checkOutRange = { start: rollCall.startedAt, end: MAX_INSTANT };
  const visits = mergeById(
    await listVisits(sql, orgId, { ids: rollCall.visitIds, limit: NO_LIMIT }),
    await listVisits(sql, orgId, { checkOutRange, limit: NO_LIMIT }),
    await listPresentVisits(sql, orgId),
  );
  return { rollCall, visits };
}

export const { useGetActiveRollCallQuery, useListLocalRollCallsQuery, useListRosterVisitsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getActiveRollCall: build.query<RollCallWithVisits | null, void>({
        query: () => loadActiveRollCall,
        providesTags: ['Visits'],
      }),
      listLocalRollCalls: build.query<RollCallState[], void>({
        query: () => listRollCalls,
        providesTags: ['Visits'],
      }),
      listRosterVisits: build.query<LocalVisit[], string[]>({
        query: (ids) => (sql, orgId) => listVisits(sql, orgId, { ids, limit: NO_LIMIT }),
        providesTags: ['Visits'],
      }),
    }),
  });

interface RollCallPage {
  items: Schemas['RollCall'][];
  nextCursor: string | null;
}

export const { useListRollCallsInfiniteQuery, useGetRollCallReportQuery } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      listRollCalls: build.infiniteQuery<RollCallPage, void, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: ({ nextCursor }) => nextCursor,
        },
        query: ({ pageParam }) => ({ url: 'roll-calls', params: { cursor: pageParam } }),
      }),
      getRollCallReport: build.query<Schemas['RollCallReport'], string>({
        query: (rollCallId) => ({ url: `roll-calls/${rollCallId}` }),
        // A report holds visitors' names, which can be erased at any time.
        keepUnusedDataFor: 0,
      }),
    }),
  });
