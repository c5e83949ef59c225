import { getFailure } from '../../shared/api/failures';
import { MINUTE_MS } from '../../shared/utils/time';
import { countQueue } from '../database/mutationTable';
import { getSyncState } from '../database/syncStateTable';
import type { LocalVisit } from '../database/visitQueries';
import { requireActiveSession, type AppThunk, type UserSession } from '../runtime';
import { selectAcceptedMemberships } from '../session/sessionSlice';
import {
  assignProvisionalBadges,
  enqueueMutation,
  enqueuePhoto,
  type MutationDraft,
} from './enqueueMutations';
import { probeServer } from './probeServer';
import { syncOrganization } from './syncOrganization';
import { downloadThumbnails, uploadPhotos } from './syncPhotos';
import { probeFailed, selectIsOffline, syncFinished, syncStarted } from './syncSlice';

/** How long a check-in waits for its badge number before it gets a provisional one. */
const BADGE_TIMEOUT_MS = 2000;
/** How long a sync may run before the server is probed. */
const PROBE_DELAY_MS = 3000;
const INACTIVE_ORGANIZATION_INTERVAL_MS = 5 * MINUTE_MS;

async function isInactiveOrganizationDue(session: UserSession, orgId: string): Promise<boolean> {
  const { lastSyncAt } = await session.database.read((sql) => getSyncState(sql, orgId));
  const { pendingCount } = await session.database.read((sql) => countQueue(sql, orgId));
  if (lastSyncAt === null || pendingCount > 0) return true;
  return (
    Math.abs(session.services.getDeviceTime() - Date.parse(lastSyncAt)) >
    INACTIVE_ORGANIZATION_INTERVAL_MS
  );
}

/** Reports the device as offline if a slow sync gets no answer. Returns the function that cancels. */
const scheduleProbe =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { sendPublicRequest }) => {
    let isCancelled = false;
    const timer = setTimeout(async () => {
      const failure = await probeServer(sendPublicRequest);
      if (failure && !isCancelled) dispatch(probeFailed(failure));
    }, PROBE_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  };

/** Syncs the active organization, then the others, so that switching works offline. */
export const syncRecords =
  (session: UserSession): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { orgId } = getState().session;
    dispatch(syncStarted());
    const cancelProbe = dispatch(scheduleProbe());
    try {
      if (orgId) await syncOrganization(session, orgId, session.socket);
      dispatch(syncFinished(null));
    } catch (error) {
      dispatch(syncFinished(getFailure(error)));
      throw error;
    } finally {
      cancelProbe();
      // Also covers a rejected check-in, and one that the app was closed on.
      if (orgId) await assignProvisionalBadges(session, orgId);
    }

    try {
      for (const membership of selectAcceptedMemberships(getState())) {
        const isDue =
          membership.orgId !== orgId &&
          (await isInactiveOrganizationDue(session, membership.orgId));
        if (isDue) await syncOrganization(session, membership.orgId);
      }
    } finally {
      void session.photoSync.run();
    }
  };

export const syncImages =
  (session: UserSession): AppThunk<Promise<void>> =>
  async (_dispatch, getState) => {
    const orgIds = selectAcceptedMemberships(getState()).map(({ orgId }) => orgId);
    try {
      for (const orgId of orgIds) await uploadPhotos(session, orgId);
    } finally {
      for (const orgId of orgIds) await downloadThumbnails(session, orgId);
    }
  };

export const requestSync =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { session }) =>
    session?.recordSync.run();

/** Resolves once the change is committed to the device. The sync follows in the background. */
export const submitMutation =
  (draft: MutationDraft, photoBase64?: string | null): AppThunk<Promise<void>> =>
  async (_dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    await enqueueMutation(session, orgId, draft, {
      photoBase64,
      isOffline: selectIsOffline(getState()),
    });
    // A failure here is repeated, and reported, by the sync.
    const badgeTimer = setTimeout(
      () => assignProvisionalBadges(session, orgId).catch(() => {}),
      BADGE_TIMEOUT_MS,
    );
    void session.recordSync.run().then(() => clearTimeout(badgeTimer));
  };

export const submitPhoto =
  (visit: LocalVisit, base64: string): AppThunk<Promise<void>> =>
  async (_dispatch, getState, runtime) => {
    const { session } = requireActiveSession(runtime, getState());
    await enqueuePhoto(session, visit, base64);
    void session.photoSync.run();
  };
