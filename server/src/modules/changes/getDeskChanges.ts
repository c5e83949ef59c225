import type { MemberContext } from '../../context.ts';
import { findRollCalls } from '../rollCall/rollCallQueries.ts';
import type { DeskChanges } from './schemas.ts';

export async function getDeskSnapshot(
  { database }: MemberContext,
  historyStart: Date,
): Promise<DeskChanges> {
  const [rollCalls, watchlistEntries] = await Promise.all([
    findRollCalls(database, { OR: [{ endedAt: null }, { endedAt: { gte: historyStart } }] }),
    database.watchlistEntry.findMany({ where: { deleted: false } }),
  ]);
  return { rollCalls, watchlistEntries, removedWatchlistEntryIds: [] };
}

export async function getDeskIncrement(
  { database }: MemberContext,
  since: number,
): Promise<DeskChanges> {
  const where = { changeSeq: { gt: since } };
  const [rollCalls, entries] = await Promise.all([
    findRollCalls(database, where),
    database.watchlistEntry.findMany({ where }),
  ]);
  return {
    rollCalls,
    watchlistEntries: entries.filter(({ deleted }) => !deleted),
    removedWatchlistEntryIds: entries.filter(({ deleted }) => deleted).map(({ id }) => id),
  };
}
