import { getSearchTerms } from '../../shared/api/generated/searchRules';
import { getVisitAt, type VisitStatus } from '../../shared/api/generated/visitRules';
import type { SqlConnection, SqlValue } from '../../shared/platform/sqlConnection';
import type { ProjectedVisit } from './projectVisit';

export interface LocalVisit extends ProjectedVisit {
  /** A photo that this device has not uploaded yet. */
  localPhotoId: string | null;
  isPhotoRejected: boolean;
}

/** ISO instants; `start` is inclusive and `end` exclusive. */
interface InstantRange {
  start: string;
  end: string;
}

export interface VisitFilter {
  id?: string;
  ids?: string[];
  statuses?: readonly VisitStatus[];
  visitRange?: InstantRange;
  checkOutRange?: InstantRange;
  departmentId?: string;
  search?: string;
}

export interface VisitListRequest extends VisitFilter {
  /** `listVisits` reads a negative limit as none. `refreshVisitList` needs a positive one. */
  limit: number;
  isOldestFirst?: boolean;
  /** Starts the list after this visit, which may since have changed or been deleted. */
  after?: LocalVisit;
}

type SqlClause = [sql: string, ...values: SqlValue[]];

/** A list is ordered by this instant, then by id. */
export function getSortInstant(visit: LocalVisit, { checkOutRange }: VisitFilter): string {
  return (checkOutRange && visit.checkedOutAt) ?? getVisitAt(visit);
}

function listFilterClauses(
  orgId: string,
  { id, ids, statuses, visitRange, checkOutRange, departmentId, search }: VisitFilter,
): SqlClause[] {
  const clauses: SqlClause[] = [['visits.orgId = ?', orgId]];
  if (id) clauses.push(['visits.id = ?', id]);
  if (ids) clauses.push(['visits.id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)]);
  if (statuses) clauses.push([`status IN (${statuses.map(() => '?').join(', ')})`, ...statuses]);
  if (visitRange) clauses.push(['visitAt >= ? AND visitAt < ?', visitRange.start, visitRange.end]);
  if (checkOutRange)
    clauses.push([
      'checkedOutAt >= ? AND checkedOutAt < ?',
      checkOutRange.start,
      checkOutRange.end,
    ]);
  if (departmentId) clauses.push(['departmentId = ?', departmentId]);
  if (search) {
    const terms = getSearchTerms(search);
    if (terms.length === 0) clauses.push(['false']);
    for (const term of terms) clauses.push(['instr(searchKey, ?) > 0', term]);
  }
  return clauses;
}

function joinClauses(clauses: SqlClause[]) {
  return {
    condition: clauses.map(([clause]) => clause).join(' AND '),
    values: clauses.flatMap(([, ...values]) => values),
  };
}

export async function listVisits(
  sql: SqlConnection,
  orgId: string,
  request: VisitListRequest,
): Promise<LocalVisit[]> {
  const { checkOutRange, isOldestFirst, after } = request;
  const sortColumn = checkOutRange ? 'checkedOutAt' : 'visitAt';
  const [direction, operator] = isOldestFirst ? ['ASC', '>'] : ['DESC', '<'];
  const clauses = listFilterClauses(orgId, request);
  if (after) {
    const clause = `(${sortColumn}, visits.id) ${operator} (?, ?)`;
    clauses.push([clause, getSortInstant(after, request), after.id]);
  }
  const { condition, values } = joinClauses(clauses);
  // To avoid a sort, SQLite would scan a whole index instead of looking up a few primary keys.
  const indexHint = request.ids ? 'INDEXED BY sqlite_autoindex_visits_1' : '';
  const rows = await sql.getAllAsync<{
    projected: string;
    localPhotoId: string | null;
    failureCode: string | null;
  }>(
    `SELECT projected, photos.id AS localPhotoId, failureCode
     FROM visits ${indexHint} LEFT JOIN photos ON photos.orgId = visits.orgId AND photos.visitId = visits.id
     WHERE ${condition} ORDER BY ${sortColumn} ${direction}, visits.id ${direction} LIMIT ?`,
    [...values, request.limit],
  );
  return rows.map(({ projected, localPhotoId, failureCode }) => ({
    ...(JSON.parse(projected) as ProjectedVisit),
    localPhotoId,
    isPhotoRejected: failureCode !== null,
  }));
}

export async function findVisit(
  sql: SqlConnection,
  orgId: string,
  id: string,
): Promise<LocalVisit | null> {
  const [visit] = await listVisits(sql, orgId, { id, limit: 1 });
  return visit ?? null;
}

export async function countVisits(
  sql: SqlConnection,
  orgId: string,
  filter: VisitFilter,
): Promise<number> {
  const { condition, values } = joinClauses(listFilterClauses(orgId, filter));
  const [row] = await sql.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM visits WHERE ${condition}`,
    values,
  );
  return row?.rowCount ?? 0;
}
