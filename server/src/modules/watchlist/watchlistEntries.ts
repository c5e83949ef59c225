import type { MemberContext } from '../../context.ts';
import { runLockedWrite, type OrganizationWrite } from '../../database/organizationWrite.ts';
import { requireFound } from '../../errors.ts';
import type { WatchlistEntry } from '../../generated/prisma/client.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import type { NewEntry } from './schemas.ts';

/** The audit entry holds no values, so that deleting an entry leaves no personal data behind. */
async function runEntryWrite(
  context: MemberContext,
  action: string,
  performWrite: (write: OrganizationWrite) => Promise<WatchlistEntry>,
): Promise<WatchlistEntry> {
  const entry = await runLockedWrite(context, async (write) => {
    const entry = await performWrite(write);
    await recordAuditEntry(write, { actorId: context.actor.userId, action, targetId: entry.id });
    return entry;
  });
  context.realtime.publishDeskChange(context.orgId);
  return entry;
}

async function saveEntryChanges(
  { transaction, changeSeq }: OrganizationWrite,
  id: string,
  changes: Partial<WatchlistEntry>,
): Promise<WatchlistEntry> {
  const [entry] = await transaction.watchlistEntry.updateManyAndReturn({
    where: { id, deleted: false },
    data: { ...changes, changeSeq },
  });
  return requireFound(entry, `watchlist entry ${id}`);
}

export function createWatchlistEntry(context: MemberContext, fields: NewEntry) {
  return runEntryWrite(context, 'watchlist.create', ({ transaction, orgId, changeSeq }) =>
    transaction.watchlistEntry.create({ data: { ...fields, orgId, changeSeq } }),
  );
}

export function updateWatchlistEntry(
  context: MemberContext,
  id: string,
  changes: Partial<NewEntry>,
) {
  return runEntryWrite(context, 'watchlist.update', (write) =>
    saveEntryChanges(write, id, changes),
  );
}

export async function deleteWatchlistEntry(context: MemberContext, id: string): Promise<void> {
  await runEntryWrite(context, 'watchlist.delete', (write) =>
    saveEntryChanges(write, id, { deleted: true, name: '', phone: null, reason: '' }),
  );
}
