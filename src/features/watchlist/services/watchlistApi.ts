import type { Schemas } from '../../../shared/api/types';
import { listRecords } from '../../../store/database/recordTable';
import { localApi } from '../../../store/localApi';
import { serverApi } from '../../../store/serverApi';

export type WatchlistEntry = Schemas['WatchlistEntry'];
export type WatchlistDecision = Schemas['WatchlistDecision'];

export const { useListWatchlistEntriesQuery, useLazyListWatchlistEntriesQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listWatchlistEntries: build.query<WatchlistEntry[], void>({
        query: () => async (sql, orgId) => {
          const { compare } = new Intl.Collator();
          const entries = await listRecords(sql, orgId, 'watchlistEntry');
          return entries.sort((first, second) => compare(first.name, second.name));
        },
        providesTags: ['Watchlist'],
      }),
    }),
  });

interface DecisionPage {
  items: WatchlistDecision[];
  nextCursor: string | null;
}

export const {
  useSaveWatchlistEntryMutation,
  useDeleteWatchlistEntryMutation,
  useListWatchlistDecisionsInfiniteQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Creates an entry when `id` is absent. */
    saveWatchlistEntry: build.mutation<
      WatchlistEntry,
      Schemas['NewWatchlistEntryInput'] & { id?: string }
    >({
      query: ({ id, ...data }) =>
        id
          ? { method: 'PATCH', url: `watchlist/${id}`, data }
          : { method: 'POST', url: 'watchlist', data },
    }),
    deleteWatchlistEntry: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `watchlist/${id}` }),
    }),
    listWatchlistDecisions: build.infiniteQuery<DecisionPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query: ({ pageParam }) => ({ url: 'watchlist-decisions', params: { cursor: pageParam } }),
      // The list holds visitors' names, which can be erased at any time.
      keepUnusedDataFor: 0,
    }),
  }),
});
