import type { MemberContext } from '../../context.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import {
  getVisitorQueries,
  MAX_MATCHING_VISIT_COUNT,
  MAX_SUGGESTION_COUNT,
  type VisitorSearch,
} from '../../rules/returningVisitorRules.ts';
import { getFoldedWords, getSearchTerms } from '../../rules/searchRules.ts';
import { getVisibilityFilter } from '../visits/visitQueries.ts';

/** Includes the name, because two people can share a phone. */
function getVisitorKey({ name, phone }: Pick<Visit, 'name' | 'phone'>): string {
  return [phone, ...getFoldedWords(name)].join(' ');
}

/** The people who match `search` among the visits that the actor may see, most recent first. */
export async function findReturningVisitors(
  { database, actor }: MemberContext,
  search: VisitorSearch,
) {
  const terms = getVisitorQueries(search).flatMap(getSearchTerms);
  if (terms.length === 0) return [];

  const visibleVisits = { ...getVisibilityFilter(actor), anonymizedAt: null };
  const visits = await database.visit.findMany({
    where: { ...visibleVisits, AND: terms.map((term) => ({ searchKey: { contains: term } })) },
    orderBy: { visitAt: 'desc' },
    take: MAX_MATCHING_VISIT_COUNT,
  });
  const visitorsByKey = new Map<string, { lastVisit: Visit; photoKey: string | null }>();
  for (const visit of visits) {
    const key = getVisitorKey(visit);
    const visitor = visitorsByKey.get(key) ?? { lastVisit: visit, photoKey: null };
    if (!visitor.lastVisit.checkedInAt && visit.checkedInAt) visitor.lastVisit = visit;
    visitor.photoKey ??= visit.photoKey;
    visitorsByKey.set(key, visitor);
  }

  const visitors = [...visitorsByKey].slice(0, MAX_SUGGESTION_COUNT);
  const checkInCounts = await database.visit.groupBy({
    by: ['phone', 'name'],
    where: {
      ...visibleVisits,
      phone: { in: visitors.map(([, { lastVisit }]) => lastVisit.phone) },
    },
    _count: { checkedInAt: true },
  });
  return visitors.map(([key, visitor]) => ({
    ...visitor,
    visitCount: checkInCounts
      .filter((row) => getVisitorKey(row) === key)
      .reduce((sum, row) => sum + row._count.checkedInAt, 0),
  }));
}
