import type { paths } from '../../../shared/api/generated/schema';
import { serverApi } from '../../../store/serverApi';

type ListOperation = paths['/orgs/{orgId}/audit-entries']['get'];
type AuditPage = ListOperation['responses'][200]['content']['application/json'];
type AuditFilter = Omit<NonNullable<ListOperation['parameters']['query']>, 'cursor'>;

export type AuditSubject = NonNullable<AuditFilter['subject']>;

export const { useListAuditEntriesInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listAuditEntries: build.infiniteQuery<AuditPage, AuditFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: 'audit-entries',
        params: { ...queryArg, cursor: pageParam },
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
