import type { Failure } from '../../shared/api/failures';
import type { LocalDatabase } from '../database/localDatabase';
import { localApi } from '../localApi';
import type { AppThunk, UserSession } from '../runtime';
import { createRetryingTask } from '../sync/createRetryingTask';
import { noticeReceived } from '../sync/syncSlice';
import { syncImages, syncRecords } from '../sync/syncTasks';
import { createAuthenticatedClient } from './authenticatedClient';
import { closeSession } from './closeSession';
import { refreshProfile } from './profileThunks';
import { writeStoredItem, type Credentials } from './storedItems';

/** Connects one user's API client, database and sync tasks to the store. */
export const createUserSession =
  (
    { userId, ...tokens }: Credentials,
    database: LocalDatabase,
    deviceId: string,
  ): AppThunk<UserSession> =>
  (dispatch, _getState, runtime) => {
    const { services, sendPublicRequest } = runtime;

    // The profile holds each role and organization name. Offline, the cached one stays in use.
    const startProfileRefresh = () => void dispatch(refreshProfile()).catch(() => {});

    function handleFailure({ code }: Failure): void {
      if (runtime.session !== session) return;
      // closeSession signs out even when a full disk keeps it from clearing the cache.
      if (code === 'UNAUTHENTICATED') dispatch(closeSession('session_expired')).catch(() => {});
      // The new profile shows which organization it was, and signs out if that is the active one.
      if (code === 'MEMBER_DEACTIVATED') startProfileRefresh();
    }

    const session: UserSession = {
      ...createAuthenticatedClient({
        sendPublicRequest,
        tokens,
        saveTokens: (nextTokens) =>
          writeStoredItem(services, 'credentials', { ...nextTokens, userId }),
        onFailure: handleFailure,
      }),
      userId,
      deviceId,
      database,
      services,
      recordSync: createRetryingTask(() => dispatch(syncRecords(session))),
      photoSync: createRetryingTask(() => dispatch(syncImages(session))),
      onNotice: (notice) => dispatch(noticeReceived(notice)),
      onLocalChange(tags) {
        dispatch(localApi.util.invalidateTags(tags));
        if (tags.includes('ReferenceData')) startProfileRefresh();
      },
    };
    return session;
  };
