import type { SqlConnection } from '../../../shared/platform/sqlConnection';
import { countQueue, listMutations, type QueueCounts } from '../../../store/database/mutationTable';
import { listPhotos } from '../../../store/database/photoTables';
import { localApi } from '../../../store/localApi';

export interface OrganizationQueue extends QueueCounts {
  orgId: string;
}

async function listOtherQueues(
  sql: SqlConnection,
  activeOrgId: string,
): Promise<OrganizationQueue[]> {
  const rows = await sql.getAllAsync<{ orgId: string }>(
    'SELECT orgId FROM mutations UNION SELECT orgId FROM photos EXCEPT SELECT ?',
    [activeOrgId],
  );
  const queues: OrganizationQueue[] = [];
  for (const { orgId } of rows) queues.push({ orgId, ...(await countQueue(sql, orgId)) });
  return queues;
}

async function loadQueues(sql: SqlConnection, orgId: string) {
  return {
    mutations: await listMutations(sql, orgId),
    photos: await listPhotos(sql, orgId),
    otherQueues: await listOtherQueues(sql, orgId),
  };
}

export type Queues = Awaited<ReturnType<typeof loadQueues>>;

export const { useGetQueuesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getQueues: build.query<Queues, void>({ query: () => loadQueues, providesTags: ['Visits'] }),
  }),
});
