import type { Changes, Schemas } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { clearCachedRecords, pruneCachedRecords } from '../database/cacheRetention';
import { deleteRecords, saveRecords } from '../database/recordTable';
import { saveRollCalls } from '../database/rollCallTable';
import { getSyncState, updateSyncState } from '../database/syncStateTable';
import { removeConfirmedVisits, saveConfirmedVisits } from '../database/visitWrites';
import { recordServerTime } from './serverClock';
import { getOrganizationHeaders, LOCAL_TAGS, type LocalTag, type SyncContext } from './syncContext';

const NO_DESK_CHANGES = { rollCalls: [], watchlistEntries: [], removedWatchlistEntryIds: [] };

/** Returns the tags of the data that changed. */
async function saveChanges(
  sql: SqlConnection,
  orgId: string,
  changes: Changes,
): Promise<LocalTag[]> {
  const { reset, changeSeq, historyCursor, unreadCount, serverTime } = changes;
  const { rollCalls, watchlistEntries, removedWatchlistEntryIds } = changes.desk ?? NO_DESK_CHANGES;
  if (reset) await clearCachedRecords(sql, orgId);

  const isReferenceDataChanged = [
    await saveRecords(sql, orgId, 'organization', [changes.organization]),
    await saveRecords(sql, orgId, 'subscription', [{ ...changes.subscription, id: orgId }]),
    await saveRecords(sql, orgId, 'member', changes.members),
    await saveRecords(sql, orgId, 'department', changes.departments),
    await saveRecords(sql, orgId, 'type', changes.types),
    await saveRecords(sql, orgId, 'purpose', changes.purposes),
  ].includes(true);
  await saveRecords(sql, orgId, 'notification', changes.notifications);
  await deleteRecords(sql, orgId, 'notification', changes.removedNotificationIds);
  await saveRecords(sql, orgId, 'watchlistEntry', watchlistEntries);
  await deleteRecords(sql, orgId, 'watchlistEntry', removedWatchlistEntryIds);
  await saveRollCalls(sql, orgId, rollCalls);
  await saveConfirmedVisits(sql, orgId, changes, 'complete');
  await removeConfirmedVisits(sql, orgId, changes.removedVisitIds);
  await pruneCachedRecords(sql, orgId, serverTime);
  await updateSyncState(sql, orgId, {
    changeSeq,
    unreadCount,
    lastSyncAt: serverTime,
    ...(reset && { historyCursor }),
  });

  const isChanged: Record<LocalTag, boolean> = {
    SyncState: true,
    Images: false,
    ReferenceData: isReferenceDataChanged,
    Visits: changes.visits.length + changes.removedVisitIds.length + rollCalls.length > 0,
    Watchlist: watchlistEntries.length + removedWatchlistEntryIds.length > 0,
    Notifications: changes.notifications.length + changes.removedNotificationIds.length > 0,
  };
  return LOCAL_TAGS.filter((tag) => reset || isChanged[tag]);
}

/** Reads the change feed to its end. Each page and its cursor are stored in one transaction. */
export async function pullChanges(context: SyncContext, orgId: string): Promise<void> {
  let changes: Changes;
  do {
    const { changeSeq: since } = await context.database.read((sql) => getSyncState(sql, orgId));
    changes = await context.sendRequest<Changes>({
      url: '/changes',
      params: { since },
      headers: getOrganizationHeaders(orgId),
    });
    const receivedAt = context.services.getDeviceTime();
    const changedTags = await context.database.write(async (sql) => {
      await recordServerTime(sql, changes.serverTime, receivedAt);
      return saveChanges(sql, orgId, changes);
    });
    context.onLocalChange(changedTags);
  } while (changes.hasMore);
}

/** Reads one page of the finished visits that follow a reset. Returns whether more remain. */
export async function pullHistoryPage(context: SyncContext, orgId: string): Promise<boolean> {
  const { historyCursor: cursor } = await context.database.read((sql) => getSyncState(sql, orgId));
  if (cursor === null) return false;
  const page = await context.sendRequest<Schemas['HistoryPage']>({
    url: '/changes/history',
    params: { cursor },
    headers: getOrganizationHeaders(orgId),
  });
  await context.database.write(async (sql) => {
    await saveConfirmedVisits(sql, orgId, page, 'complete');
    await updateSyncState(sql, orgId, { historyCursor: page.historyCursor });
  });
  context.onLocalChange(['Visits']);
  return page.historyCursor !== null;
}
