import { clearCachedRecords } from '../database/cacheRetention';
import { countQueue } from '../database/mutationTable';
import { listSyncedOrgIds } from '../database/syncStateTable';
import { requireSession, type AppThunk, type UserSession } from '../runtime';
import { selectIsOffline } from '../sync/syncSlice';
import { signedOut, type SignOutReason } from './sessionSlice';
import { readStoredItem, writeStoredItem } from './storedItems';

const REVOCATION_TIMEOUT_MS = 3000;

async function countUnsentChanges({ database }: UserSession): Promise<number> {
  const { pendingCount, rejectedCount } = await database.read((sql) => countQueue(sql, null));
  return pendingCount + rejectedCount;
}

/** Sends both queues, and reports what is left. */
export const flushQueues =
  (): AppThunk<Promise<{ unsentCount: number; isOffline: boolean }>> =>
  async (_dispatch, getState, runtime) => {
    const session = requireSession(runtime);
    await session.recordSync.run();
    await session.photoSync.run();
    return {
      unsentCount: await countUnsentChanges(session),
      isOffline: selectIsOffline(getState()),
    };
  };

/** Deletes the tokens and the cached records. The queues stay, encrypted, until the user returns. */
export const closeSession =
  (signOutReason: SignOutReason): AppThunk<Promise<void>> =>
  async (dispatch, getState, runtime) => {
    const { session, services, sendPublicRequest } = runtime;
    const email = getState().session.profile?.email;
    if (!session || !email) return;
    runtime.session = null;
    session.abortRequests();
    await Promise.all([session.recordSync.stop(), session.photoSync.stop()]);

    let unsentEmails: string[] = [];
    try {
      await writeStoredItem(services, 'credentials', null);
      const storedEmails = (await readStoredItem(services, 'unsentEmails')) ?? [];
      unsentEmails = storedEmails.filter((other) => other !== email);
      const canUserReturn = signOutReason !== 'account_deleted';
      if (canUserReturn && (await countUnsentChanges(session)) > 0) unsentEmails.push(email);
      await writeStoredItem(services, 'unsentEmails', unsentEmails);
      await session.database.write(async (sql) => {
        for (const orgId of await listSyncedOrgIds(sql)) await clearCachedRecords(sql, orgId);
      });
    } finally {
      await session.database.close();
      dispatch(signedOut({ signOutReason, unsentEmails }));
    }

    // Offline, the server's session is left to expire; the device no longer holds its tokens.
    const data = { refreshToken: session.getRefreshToken() };
    await sendPublicRequest({
      method: 'POST',
      url: '/auth/sign-out',
      data,
      timeout: REVOCATION_TIMEOUT_MS,
    }).catch(() => {});
  };
