import { t } from 'i18next';
import { isDeletedAccount } from '../shared/api/generated/memberRules';
import type {
  Department,
  Member,
  Organization,
  Purpose,
  Subscription,
  VisitorType,
} from '../shared/api/types';
import type { SqlConnection } from '../shared/platform/sqlConnection';
import { countQueue, type QueueCounts } from './database/mutationTable';
import { listRecords } from './database/recordTable';
import { getSetting } from './database/settingsTable';
import { getSyncState, type SyncState } from './database/syncStateTable';
import { refreshVisitList } from './database/refreshVisitList';
import {
  countVisits,
  type LocalVisit,
  type VisitFilter,
  type VisitListRequest,
} from './database/visitQueries';
import { localApi } from './localApi';

/** Lists are in display order, and include archived items and inactive members. */
export interface ReferenceData {
  organization: Organization;
  subscription: Subscription;
  members: Member[];
  departments: Department[];
  types: VisitorType[];
  purposes: Purpose[];
  /** By userId for members, and by id for departments, types and purposes. */
  namesById: Record<string, string>;
}

/** The server names a deleted account in English. */
function translateDeletedAccount(member: Member): Member {
  return isDeletedAccount(member) ? { ...member, displayName: t('sync.deletedAccount') } : member;
}

async function loadReferenceData(sql: SqlConnection, orgId: string): Promise<ReferenceData | null> {
  const [organization] = await listRecords(sql, orgId, 'organization');
  const [subscription] = await listRecords(sql, orgId, 'subscription');
  if (!organization || !subscription) return null;

  const { compare } = new Intl.Collator();
  const members = (await listRecords(sql, orgId, 'member'))
    .map(translateDeletedAccount)
    .sort((first, second) => compare(first.displayName, second.displayName));
  const departments = (await listRecords(sql, orgId, 'department')).sort((first, second) =>
    compare(first.name, second.name),
  );
  const types = (await listRecords(sql, orgId, 'type')).sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
  const purposes = (await listRecords(sql, orgId, 'purpose')).sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
  const namesById = Object.fromEntries([
    ...members.map(({ userId, displayName }) => [userId, displayName] as const),
    ...[...departments, ...types, ...purposes].map(({ id, name }) => [id, name] as const),
  ]);
  return { organization, subscription, members, departments, types, purposes, namesById };
}

export const localQueries = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** Null until the organization's first sync. */
    getReferenceData: build.query<ReferenceData | null, void>({
      query: () => loadReferenceData,
      providesTags: ['ReferenceData'],
    }),
    getSyncState: build.query<SyncState & { clockOffsetMs: number }, void>({
      query: () => async (sql, orgId) => ({
        ...(await getSyncState(sql, orgId)),
        clockOffsetMs: (await getSetting(sql, 'clock'))?.offsetMs ?? 0,
      }),
      providesTags: ['SyncState'],
    }),
    getQueueCounts: build.query<QueueCounts, void>({
      query: () => countQueue,
      providesTags: ['Visits'],
    }),
    listLocalVisits: build.query<LocalVisit[], VisitListRequest>({
      async queryFn(request, { getState }, _options, readDatabase) {
        const previousList = selectVisitList(getState(), request);
        const { data, error } = await readDatabase((sql, orgId) =>
          refreshVisitList(sql, orgId, request, previousList),
        );
        return error ? { error } : { data: data as LocalVisit[] };
      },
      // Structural sharing would copy the list, which refreshVisitList identifies by reference.
      structuralSharing: false,
      providesTags: ['Visits'],
    }),
    countLocalVisits: build.query<number, VisitFilter>({
      query: (filter) => (sql, orgId) => countVisits(sql, orgId, filter),
      providesTags: ['Visits'],
    }),
  }),
});

function selectVisitList(state: unknown, request: VisitListRequest): LocalVisit[] | undefined {
  const selectResult = localQueries.endpoints.listLocalVisits.select(request);
  return selectResult(state as Parameters<typeof selectResult>[0]).data;
}

export const {
  useGetReferenceDataQuery,
  useGetSyncStateQuery,
  useGetQueueCountsQuery,
  useListLocalVisitsQuery,
  useCountLocalVisitsQuery,
} = localQueries;
