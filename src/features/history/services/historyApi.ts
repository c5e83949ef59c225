import type { Visit } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';
import type { ExportFilter } from '../../logExport/hooks/useLogExport';

interface VisitPage {
  items: Visit[];
  nextCursor: string | null;
}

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
