import { getFoldedWords } from './searchRules.ts';

export const WATCHLIST_DECISIONS = ['admitted', 'refused'] as const;

interface Person {
  name: string;
  /** E.164. */
  phone: string | null;
}

function getNameKey(name: string): string {
  return getFoldedWords(name).sort().join(' ');
}

/** Returns the entries with the visitor's phone, or with the same name in any word order. */
export function findWatchlistMatches<Entry extends Person>(entries: Entry[], visitor: Person) {
  const nameKey = getNameKey(visitor.name);
  return entries
    .map((entry) => ({
      entry,
      isSameName: nameKey !== '' && getNameKey(entry.name) === nameKey,
      isSamePhone: entry.phone !== null && entry.phone === visitor.phone,
    }))
    .filter(({ isSameName, isSamePhone }) => isSameName || isSamePhone);
}
