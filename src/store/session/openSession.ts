import i18next from 'i18next';
import type { Failure } from '../../shared/api/failures';
import type { Profile, TokenPair } from '../../shared/api/types';
import {
  deleteLocalDatabase,
  openLocalDatabase,
  type LocalDatabase,
} from '../database/localDatabase';
import { getSetting, saveSetting } from '../database/settingsTable';
import { localApi } from '../localApi';
import type { AppThunk, UserSession } from '../runtime';
import { createRetryingTask } from '../sync/createRetryingTask';
import { noticeReceived } from '../sync/syncSlice';
import { syncImages, syncRecords } from '../sync/syncThunks';
import { createAuthenticatedClient } from './authenticatedClient';
import { closeSession } from './closeSession';
import { refreshProfile } from './profileThunks';
import { databaseOpenFailed, signedIn, signedOut } from './sessionSlice';
import { readStoredItem, writeStoredItem, type Credentials } from './storedItems';

const createUserSession =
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

function chooseOrganization(profile: Profile, storedOrgId: string | null): string | null {
  const storedMembership = profile.memberships.find(
    ({ orgId, accepted }) => accepted && orgId === storedOrgId,
  );
  const [onlyMembership] = profile.memberships.length === 1 ? profile.memberships : [];
  return storedMembership?.orgId ?? (onlyMembership?.accepted ? onlyMembership.orgId : null);
}

const showSignIn =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(
      signedOut({
        signOutReason: null,
        unsentEmails: (await readStoredItem(services, 'unsentEmails')) ?? [],
      }),
    );
  };

/** Opens the user's database. Without `newProfile` it resumes the cached session, offline too. */
const openSession =
  (credentials: Credentials, newProfile?: Profile): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const { services } = runtime;
    let database: LocalDatabase;
    try {
      database = await openLocalDatabase(services, credentials.userId);
    } catch {
      dispatch(databaseOpenFailed());
      return;
    }

    const { deviceId, profile, storedOrgId } = await database.read(async (sql) => ({
      deviceId: (await getSetting(sql, 'deviceId')) ?? services.createId(),
      profile: newProfile ?? (await getSetting(sql, 'profile')),
      storedOrgId: newProfile ? null : await getSetting(sql, 'activeOrgId'),
    }));
    // iOS keeps the keychain when the app is deleted, so credentials can outlive their database.
    if (!profile) {
      await database.close();
      return dispatch(showSignIn());
    }

    const orgId = chooseOrganization(profile, storedOrgId);
    if (newProfile) {
      await database.write(async (sql) => {
        await saveSetting(sql, 'deviceId', deviceId);
        await saveSetting(sql, 'profile', newProfile);
        await saveSetting(sql, 'activeOrgId', orgId);
      });
    }
    runtime.session = dispatch(createUserSession(credentials, database, deviceId));
    dispatch(signedIn({ profile, orgId }));
  };

export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const credentials = await readStoredItem(services, 'credentials');
    await dispatch(credentials ? openSession(credentials) : showSignIn());
  };

export const requestSignInCode =
  (email: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { sendPublicRequest }) =>
    sendPublicRequest({
      method: 'POST',
      url: '/auth/request-code',
      data: { email, locale: i18next.language },
    });

export const signIn =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services, sendPublicRequest }) => {
    const tokens = await sendPublicRequest<TokenPair>({
      method: 'POST',
      url: '/auth/verify',
      data: { email, code },
    });
    const profile = await sendPublicRequest<Profile>({
      url: '/me',
      headers: { Authorization: `Bearer ${tokens.accessToken}` },
    });
    const credentials = { ...tokens, userId: profile.userId };
    await writeStoredItem(services, 'credentials', credentials);
    await dispatch(openSession(credentials, profile));
  };

/** Leaves a database that cannot be opened. With `isDeleted`, its unsent changes are lost. */
export const abandonDatabase =
  ({ isDeleted }: { isDeleted: boolean }): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const credentials = await readStoredItem(services, 'credentials');
    if (credentials && isDeleted) await deleteLocalDatabase(services, credentials.userId);
    await writeStoredItem(services, 'credentials', null);
    await dispatch(showSignIn());
  };
