import { buildEnqueueSql, type JobRequest } from '../../database/jobs.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import {
  Prisma,
  type Message,
  type Notification,
  type Visit,
  type VisitEvent,
  type WatchlistDecision,
} from '../../generated/prisma/client.ts';
import type { FormattedRollCall } from '../rollCall/schemas.ts';
import type { MutationResult } from './schemas.ts';

/** The rows that one transaction writes. */
export interface ChangeSet {
  visits: Map<string, Visit>;
  events: VisitEvent[];
  messages: Message[];
  notifications: Notification[];
  rollCalls: Map<string, FormattedRollCall>;
  watchlistDecisions: WatchlistDecision[];
  results: MutationResult[];
  jobs: JobRequest[];
}

export function createChangeSet(): ChangeSet {
  return {
    visits: new Map(),
    events: [],
    messages: [],
    notifications: [],
    rollCalls: new Map(),
    watchlistDecisions: [],
    results: [],
    jobs: [],
  };
}

function buildUpsertClause(columns: Record<string, string>): Prisma.Sql {
  const assignments = Object.values(columns).map((column) => `"${column}" = excluded."${column}"`);
  return Prisma.raw(`ON CONFLICT ("orgId", id) DO UPDATE SET ${assignments.join(', ')}`);
}

const VISIT_UPSERT = buildUpsertClause(Prisma.VisitScalarFieldEnum);
const ROLL_CALL_UPSERT = buildUpsertClause(Prisma.RollCallScalarFieldEnum);

/** Column names equal field names, so PostgreSQL reads `rows` from their JSON form. */
function buildInsertSql(orgId: string, tableName: string, rows: object[]): Prisma.Sql {
  const table = Prisma.raw(tableName);
  return Prisma.sql`
    INSERT INTO ${table}
    SELECT * FROM jsonb_populate_recordset(NULL::${table}, ${JSON.stringify(rows)}::jsonb)
    WHERE "orgId" = ${orgId}::uuid`;
}

/** Writes every row of `changeSet` in one statement. */
export async function saveChangeSet(
  { transaction, orgId }: OrganizationWrite,
  changeSet: ChangeSet,
): Promise<void> {
  const results = changeSet.results.map((result) => ({ orgId, id: result.id, result }));
  await transaction.$queryRaw`
    -- statement: save_change_set
    WITH
      saved_visits AS (
        ${buildInsertSql(orgId, 'visits', [...changeSet.visits.values()])}
        ${VISIT_UPSERT}),
      saved_events AS (${buildInsertSql(orgId, 'visit_events', changeSet.events)}),
      saved_messages AS (${buildInsertSql(orgId, 'messages', changeSet.messages)}),
      saved_notifications AS (${buildInsertSql(orgId, 'notifications', changeSet.notifications)}),
      saved_roll_calls AS (
        ${buildInsertSql(orgId, 'roll_calls', [...changeSet.rollCalls.values()])}
        ${ROLL_CALL_UPSERT}),
      saved_decisions AS (
        ${buildInsertSql(orgId, 'watchlist_decisions', changeSet.watchlistDecisions)}),
      saved_results AS (${buildInsertSql(orgId, 'mutation_results', results)})
    ${buildEnqueueSql(changeSet.jobs)}`;
}
