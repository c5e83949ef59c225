import { getFailure } from '../../shared/api/failures';
import { MINUTE_MS } from '../../shared/utils/time';
import { countQueue } from '../database/mutationTable';
import { getSyncState } from '../database/syncStateTable';
import type { AppThunk, UserSession } from '../runtime';
import { selectAcceptedMemberships } from '../session/sessionSlice';
import { probeServer } from './probeServer';
import { assignProvisionalBadges, listUnbadgedVisitIds } from './provisionalBadges';
import { syncOrganization } from './syncOrganization';
import { downloadThumbnails, uploadPhotos } from './syncPhotos';
import { probeFailed, syncFinished, syncStarted } from './syncSlice';

/** How long a sync may run before the server is probed. */
const PROBE_DELAY_MS = 3000;
const INACTIVE_ORGANIZATION_INTERVAL_MS = 5 * MINUTE_MS;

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

async function syncActiveOrganization(session: UserSession, orgId: string): Promise<void> {
  // Listed first, because a check-in that is queued during this run may not be sent until the next.
  const unbadgedVisitIds = await session.database.read((sql) => listUnbadgedVisitIds(sql, orgId));
  try {
    const { hasMoreHistory } = await syncOrganization(session, orgId, session.socket);
    if (hasMoreHistory) void session.recordSync.run();
  } finally {
    await assignProvisionalBadges(session, orgId, unbadgedVisitIds);
  }
}

async function isInactiveOrganizationDue(session: UserSession, orgId: string): Promise<boolean> {
  const { lastSyncAt, historyCursor, pendingCount } = await session.database.read(async (sql) => ({
    ...(await getSyncState(sql, orgId)),
    ...(await countQueue(sql, orgId)),
  }));
  if (lastSyncAt === null || historyCursor !== null || pendingCount > 0) return true;
  const elapsedMs = Math.abs(session.services.getDeviceTime() - Date.parse(lastSyncAt));
  return elapsedMs > INACTIVE_ORGANIZATION_INTERVAL_MS;
}

async function syncInactiveOrganization(session: UserSession, orgId: string): Promise<void> {
  if (!(await isInactiveOrganizationDue(session, orgId))) return;
  const { hasMoreHistory } = await syncOrganization(session, orgId);
  if (hasMoreHistory) void session.recordSync.run();
}

/** The task of `recordSync`. It includes the inactive organizations, so switching works offline. */
export const syncRecords =
  (session: UserSession): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const activeOrgId = getState().session.orgId;
    dispatch(syncStarted());
    const cancelProbe = dispatch(scheduleProbe());
    try {
      if (activeOrgId) await syncActiveOrganization(session, activeOrgId);
      dispatch(syncFinished(null));
    } catch (error) {
      dispatch(syncFinished(getFailure(error)));
      throw error;
    } finally {
      cancelProbe();
    }

    try {
      for (const { orgId } of selectAcceptedMemberships(getState())) {
        if (orgId !== activeOrgId) await syncInactiveOrganization(session, orgId);
      }
    } finally {
      void session.photoSync.run();
    }
  };

/** The task of `photoSync`. Thumbnails are downloaded even while an upload keeps failing. */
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
