import type { paths } from '../../../shared/api/generated/schema';
import { serverApi } from '../../../store/serverApi';
import type { ExportFilter } from '../../logExport/hooks/useLogExport';

type VisitPage =
  paths['/orgs/{orgId}/visits']['get']['responses'][200]['content']['application/json'];

export const { useListServerVisitsInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listServerVisits: build.infiniteQuery<VisitPage, ExportFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: 'visits',
        params: { ...queryArg, cursor: pageParam },
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
