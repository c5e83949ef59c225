import type { MemberContext } from '../../context.ts';
import { createValidationError } from '../../schemas.ts';
import { addDays, DAY_MS, getLocalDate, getLocalDayEnd, getLocalDayStart } from '../../time.ts';
import { aggregateVisits, type VisitAggregate } from './aggregateVisits.ts';
import type { Analytics, AnalyticsQuery } from './schemas.ts';

const DEFAULT_DAY_COUNT = 30;
const MAX_DAY_COUNT = 366;

function listDates(from: string, to: string): string[] {
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    throw createValidationError([
      ['from', `the range ${from} to ${to} must span 1 to ${MAX_DAY_COUNT} days`],
    ]);
  }
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

export async function getAnalytics(
  context: MemberContext,
  query: AnalyticsQuery,
): Promise<Analytics> {
  const { timezone } = context.organization;
  const to = query.to ?? getLocalDate(context.services.getCurrentTime(), timezone);
  const from = query.from ?? addDays(to, 1 - DEFAULT_DAY_COUNT);
  const dates = listDates(from, to);

  const aggregates = await aggregateVisits(context, {
    start: getLocalDayStart(from, timezone),
    end: getLocalDayEnd(to, timezone),
    departmentId: query.departmentId,
  });
  const getRows = (dimension: VisitAggregate['dimension']) =>
    aggregates.filter((row) => row.dimension === dimension);
  const getBreakdown = (dimension: 'department' | 'type') =>
    getRows(dimension).map(({ key, visitorCount }) => ({ id: key, visitorCount }));

  const [total] = getRows('total');
  if (!total) throw new Error('aggregateVisits returned no row with dimension total');
  const [busiestHourRow] = getRows('hour');
  const countsByDate = new Map(getRows('day').map((row) => [row.key, row.visitorCount]));
  return {
    from,
    to,
    visitorCount: total.visitorCount,
    onSiteCount: total.onSiteCount,
    averageDurationSeconds: total.averageDurationSeconds,
    busiestHour: busiestHourRow ? Number(busiestHourRow.key) : null,
    byDay: dates.map((date) => ({ date, visitorCount: countsByDate.get(date) ?? 0 })),
    byDepartment: getBreakdown('department'),
    byType: getBreakdown('type'),
  };
}
