import { buildEnqueueSql } from '../../database/jobs.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import { Prisma } from '../../generated/prisma/client.ts';
import type { ChangeSet } from './batch.ts';

const VISIT_ASSIGNMENTS = Prisma.raw(
  Object.values(Prisma.VisitScalarFieldEnum)
    .map((column) => `"${column}" = excluded."${column}"`)
    .join(', '),
);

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
    WITH
      saved_visits AS (
        ${buildInsertSql(orgId, 'visits', [...changeSet.visits.values()])}
        ON CONFLICT ("orgId", id) DO UPDATE SET ${VISIT_ASSIGNMENTS}),
      saved_events AS (${buildInsertSql(orgId, 'visit_events', changeSet.events)}),
      saved_messages AS (${buildInsertSql(orgId, 'messages', changeSet.messages)}),
      saved_notifications AS (${buildInsertSql(orgId, 'notifications', changeSet.notifications)}),
      saved_results AS (${buildInsertSql(orgId, 'mutation_results', results)})
    ${buildEnqueueSql(changeSet.jobs)}`;
}
