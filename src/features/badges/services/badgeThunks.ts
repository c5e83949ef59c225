import { findStoredImage } from '../../../store/database/photoTables';
import { findVisit, type LocalVisit } from '../../../store/database/visitQueries';
import { requireActiveSession, type AppThunk } from '../../../store/runtime';
import { downloadPhoto } from '../../../store/sync/syncPhotos';
import { selectIsOffline } from '../../../store/sync/syncSlice';

/** Also lets the check-in form close first: iOS dismisses a print dialog along with its screen. */
const POLL_INTERVAL_MS = 700;
const MAX_POLL_COUNT = 10;

export function hasBadge({ status, badgeNo, provisionalBadge }: LocalVisit): boolean {
  return status === 'checked_in' && (badgeNo !== null || provisionalBadge !== null);
}

/** Resolves to the visit once the server or the device has numbered its badge. */
export const waitForBadge =
  (visitId: string): AppThunk<Promise<LocalVisit>> =>
  async (_dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      const visit = await session.database.read((sql) => findVisit(sql, orgId, visitId));
      if (visit && hasBadge(visit)) return visit;
    }
    throw new Error(`visit ${visitId} has no badge after ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`);
  };

/** The full photo when it is stored or can be downloaded, else the device's thumbnail, else null. */
export const loadBadgePhoto =
  ({ localPhotoId, photoKey }: LocalVisit): AppThunk<Promise<string | null>> =>
  async (_dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    const imageId = localPhotoId ?? photoKey;
    if (imageId === null) return null;
    const storedImage = await session.database.read((sql) => findStoredImage(sql, orgId, imageId));
    if (localPhotoId || selectIsOffline(getState())) return storedImage;
    return downloadPhoto(session.sendRequest, orgId, imageId, 'full').catch(() => storedImage);
  };
