import {
  getVisitorQueries,
  MAX_SUGGESTION_COUNT,
  type VisitorSearch,
} from '../../../shared/api/generated/returningVisitorRules';
import {
  buildSearchKey,
  getFoldedWords,
  getSearchTerms,
} from '../../../shared/api/generated/searchRules';
import type { Schemas, Visit } from '../../../shared/api/types';
import { groupBy } from '../../../shared/utils/collections';
import { isExpectedToday } from '../../passes/services/isExpectedToday';

type ReturningVisitor = Schemas['ReturningVisitor'];

export interface MatchingVisit extends Visit {
  localPhotoId: string | null;
}

export interface Suggestion extends ReturningVisitor {
  key: string;
  localPhotoId?: string | null;
  /** On site, waiting or expected today: a new visit would duplicate it. */
  currentVisit?: Visit;
}

export function getShownVisit({ currentVisit, lastVisit }: Suggestion): Visit {
  return currentVisit ?? lastVisit;
}

/** Includes the name, because two people can share a phone. */
export function getVisitorKey({ name, phone }: Pick<Visit, 'name' | 'phone'>): string {
  return [phone, ...getFoldedWords(name)].join(' ');
}

export function isSearchMatch(
  { name, phone }: Pick<Visit, 'name' | 'phone'>,
  search: VisitorSearch,
): boolean {
  const searchKey = buildSearchKey({
    name,
    phone,
    badgeNo: null,
    provisionalBadge: null,
    otherProvisionalBadges: [],
  });
  return getVisitorQueries(search)
    .flatMap(getSearchTerms)
    .every((term) => searchKey.includes(term));
}

/**
 * One suggestion per person, those with a current visit first. `localVisits` are newest first and
 * include unsynced ones; `serverVisitors` add what is older than the device's history.
 */
export function buildSuggestions(
  localVisits: MatchingVisit[],
  serverVisitors: ReturningVisitor[],
  timezone: string,
  now: number,
): Suggestion[] {
  const localVisitsByKey = groupBy(localVisits, getVisitorKey);
  const serverVisitorsByKey = new Map(
    serverVisitors.map((visitor) => [getVisitorKey(visitor.lastVisit), visitor]),
  );
  const keys = new Set([...localVisitsByKey.keys(), ...serverVisitorsByKey.keys()]);

  const suggestions = [...keys].flatMap((key): Suggestion[] => {
    const visits = localVisitsByKey.get(key) ?? [];
    const serverVisitor = serverVisitorsByKey.get(key);
    const checkIns = visits.filter(({ checkedInAt }) => checkedInAt !== null);
    const lastVisit = checkIns[0] ?? serverVisitor?.lastVisit ?? visits[0];
    if (!lastVisit) return [];
    const photoVisit = visits.find(({ photoKey, localPhotoId }) => photoKey ?? localPhotoId);
    return [
      {
        key,
        lastVisit,
        visitCount: Math.max(checkIns.length, serverVisitor?.visitCount ?? 0),
        photoKey: photoVisit?.photoKey ?? serverVisitor?.photoKey ?? null,
        localPhotoId: photoVisit?.localPhotoId,
        currentVisit:
          visits.find(({ status }) => status === 'checked_in' || status === 'pending_approval') ??
          visits.find((visit) => isExpectedToday(visit, timezone, now)),
      },
    ];
  });
  return [
    ...suggestions.filter(({ currentVisit }) => currentVisit),
    ...suggestions.filter(({ currentVisit }) => !currentVisit),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
