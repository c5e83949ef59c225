import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { mergeById } from '../../shared/utils/collections';
import { getLatestRevision, listChangedVisitIds } from './visitChangeLog';
import { getSortInstant, listVisits, type LocalVisit, type VisitListRequest } from './visitQueries';

/** The revision of the change log at which each list was current. */
const revisionsByList = new WeakMap<LocalVisit[], number>();

/** The order of `listVisits`. */
function sortVisits(visits: LocalVisit[], request: VisitListRequest): LocalVisit[] {
  const getSortKey = (visit: LocalVisit) => getSortInstant(visit, request) + visit.id;
  const direction = request.isOldestFirst ? 1 : -1;
  return visits.sort((first, second) =>
    getSortKey(first) > getSortKey(second) ? direction : -direction,
  );
}

async function applyChanges(
  sql: SqlConnection,
  orgId: string,
  request: VisitListRequest,
  previousList: LocalVisit[],
  changedIds: string[],
): Promise<LocalVisit[]> {
  if (changedIds.length === 0) return previousList;
  const changedIdSet = new Set(changedIds);
  const unchangedVisits = previousList.filter(({ id }) => !changedIdSet.has(id));
  const ids = request.ids?.filter((id) => changedIdSet.has(id)) ?? changedIds;
  const changedVisits = await listVisits(sql, orgId, { ...request, ids });
  // The rows beyond the previous limit replace those that have left the list.
  const followingVisits = await listVisits(sql, orgId, {
    ...request,
    after: previousList.at(-1),
    limit: previousList.length === request.limit ? request.limit - unchangedVisits.length : 0,
  });
  const visits = mergeById(unchangedVisits, changedVisits, followingVisits);
  return sortVisits(visits, request).slice(0, request.limit);
}

/**
 * Returns the same rows as `listVisits`. Given its own previous result for `request`, it reads only
 * the visits that have changed since, and the other rows keep their identity.
 */
export async function refreshVisitList(
  sql: SqlConnection,
  orgId: string,
  request: VisitListRequest,
  previousList?: LocalVisit[],
): Promise<LocalVisit[]> {
  const revision = previousList && revisionsByList.get(previousList);
  const list =
    previousList && revision !== undefined
      ? await applyChanges(
          sql,
          orgId,
          request,
          previousList,
          await listChangedVisitIds(sql, revision),
        )
      : await listVisits(sql, orgId, request);
  revisionsByList.set(list, await getLatestRevision(sql));
  return list;
}
