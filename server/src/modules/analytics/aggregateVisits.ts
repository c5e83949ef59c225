import type { MemberContext } from '../../context.ts';
import { Prisma } from '../../generated/prisma/client.ts';
import { listOffsetPeriods } from './listOffsetPeriods.ts';

export interface VisitAggregate {
  dimension: 'total' | 'day' | 'hour' | 'department' | 'type';
  /** The local date, local hour, departmentId or typeId. Empty for `total`. */
  key: string;
  visitorCount: number;
  averageDurationSeconds: number | null;
  onSiteCount: number;
}

/**
 * Aggregates the visits admitted from `start` until `end` along every dimension, in one pass over
 * an index range: visitAt equals checkedInAt once a visit is admitted. Highest visitorCount first.
 *
 * Offsets are parameters because PostgreSQL builds differ in the time zone names that they know.
 */
export function aggregateVisits(
  { database, orgId, organization }: MemberContext,
  { start, end, departmentId }: { start: Date; end: Date; departmentId?: string },
): Promise<VisitAggregate[]> {
  const periods = listOffsetPeriods(start, end, organization.timezone);
  const periodStarts = periods.map((period) => period.start.toISOString());
  const offsets = periods.map((period) => `${period.offsetMinutes} minutes`);
  const scope = Prisma.sql`"orgId" = ${orgId}::uuid
    ${departmentId ? Prisma.sql`AND "departmentId" = ${departmentId}::uuid` : Prisma.empty}`;

  return database.$queryRaw<VisitAggregate[]>`
    WITH admitted_visits AS (
      SELECT "departmentId", "typeId", local_time::date AS day,
        date_part('hour', local_time) AS hour,
        CASE WHEN NOT "autoCheckedOut"
          THEN date_part('epoch', "checkedOutAt" - "checkedInAt") END AS duration_seconds
      FROM visits, LATERAL (
        SELECT ("visitAt" AT TIME ZONE 'UTC')
          + (${offsets}::interval[])[width_bucket("visitAt", ${periodStarts}::timestamptz[])]
      ) AS check_in (local_time)
      WHERE ${scope} AND "visitAt" >= ${start} AND "visitAt" < ${end} AND "checkedInAt" IS NOT NULL
    )
    SELECT
      CASE
        WHEN day IS NOT NULL THEN 'day'
        WHEN hour IS NOT NULL THEN 'hour'
        WHEN "departmentId" IS NOT NULL THEN 'department'
        WHEN "typeId" IS NOT NULL THEN 'type'
        ELSE 'total'
      END AS dimension,
      concat(to_char(day, 'YYYY-MM-DD'), hour, "departmentId", "typeId") AS key,
      count(*)::integer AS "visitorCount",
      avg(duration_seconds)::integer AS "averageDurationSeconds",
      (SELECT count(*)::integer FROM visits WHERE ${scope} AND status = 'checked_in') AS "onSiteCount"
    FROM admitted_visits
    GROUP BY GROUPING SETS ((), day, hour, "departmentId", "typeId")
    ORDER BY "visitorCount" DESC, hour, key`;
}
