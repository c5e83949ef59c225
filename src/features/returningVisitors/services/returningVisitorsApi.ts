import {
  getVisitorQueries,
  MAX_MATCHING_VISIT_COUNT,
  type VisitorSearch,
} from '../../../shared/api/generated/returningVisitorRules';
import { getSearchTerms } from '../../../shared/api/generated/searchRules';
import type { Schemas } from '../../../shared/api/types';
import type { SqlConnection } from '../../../shared/platform/sqlConnection';
import type { ProjectedVisit } from '../../../store/database/projectVisit';
import { localApi } from '../../../store/localApi';
import { serverApi } from '../../../store/serverApi';
import type { MatchingVisit } from './buildSuggestions';

/** Newest first. A host's device holds only their own visits. */
async function listMatchingVisits(
  sql: SqlConnection,
  orgId: string,
  search: VisitorSearch,
): Promise<MatchingVisit[]> {
  const terms = getVisitorQueries(search).flatMap(getSearchTerms);
  if (terms.length === 0) return [];
  const rows = await sql.getAllAsync<{ projected: string; localPhotoId: string | null }>(
    `SELECT projected, photos.id AS localPhotoId
     FROM visits LEFT JOIN photos ON photos.orgId = visits.orgId AND photos.visitId = visits.id
     WHERE visits.orgId = ? AND ${terms.map(() => 'instr(searchKey, ?) > 0').join(' AND ')}
       AND projected ->> 'anonymizedAt' IS NULL
     ORDER BY visitAt DESC LIMIT ?`,
    [orgId, ...terms, MAX_MATCHING_VISIT_COUNT],
  );
  return rows.map(({ projected, localPhotoId }) => ({
    ...(JSON.parse(projected) as ProjectedVisit),
    localPhotoId,
  }));
}

export const { useListMatchingVisitsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listMatchingVisits: build.query<
      { search: VisitorSearch; visits: MatchingVisit[] },
      VisitorSearch
    >({
      query: (search) => async (sql, orgId) => ({
        search,
        visits: await listMatchingVisits(sql, orgId, search),
      }),
      providesTags: ['Visits'],
    }),
  }),
});

export const { useFindReturningVisitorsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    findReturningVisitors: build.query<{ items: Schemas['ReturningVisitor'][] }, VisitorSearch>({
      query: (params) => ({ url: 'returning-visitors', params }),
      // A cached response could name a visitor who has since been erased.
      keepUnusedDataFor: 0,
    }),
  }),
});
