import i18next from 'i18next';
import type { SendRequest } from '../../shared/api/httpClient';
import type { Profile, TokenPair } from '../../shared/api/types';
import { deleteLocalDatabase, openLocalDatabase } from '../database/localDatabase';
import { getSetting, saveSetting } from '../database/settingsTable';
import type { AppThunk } from '../runtime';
import { createUserSession } from './createUserSession';
import { databaseOpenFailed, signedIn, signedOut } from './sessionSlice';
import { readStoredItem, writeStoredItem, type Credentials } from './storedItems';

function fetchProfile(sendRequest: SendRequest, { accessToken }: TokenPair): Promise<Profile> {
  return sendRequest({ url: '/me', headers: { Authorization: `Bearer ${accessToken}` } });
}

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
    const database = await openLocalDatabase(services, credentials.userId).catch(() => null);
    if (!database) {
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
    const profile = await fetchProfile(sendPublicRequest, tokens);
    const credentials = { ...tokens, userId: profile.userId };
    await writeStoredItem(services, 'credentials', credentials);
    await dispatch(openSession(credentials, profile));
  };

/** Returns to Sign-in, and keeps the database that cannot be opened. */
export const discardCredentials =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await writeStoredItem(services, 'credentials', null);
    await dispatch(showSignIn());
  };

/**
 * Replaces a database that cannot be opened, and its unsent changes, with an empty one. The session
 * continues if the server still accepts its access token.
 */
export const resetDatabase =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services, sendPublicRequest }) => {
    const credentials = await readStoredItem(services, 'credentials');
    if (!credentials) return dispatch(showSignIn());
    await deleteLocalDatabase(services, credentials.userId);
    const profile = await fetchProfile(sendPublicRequest, credentials).catch(() => null);
    await dispatch(profile ? openSession(credentials, profile) : discardCredentials());
  };
