import type { Profile } from '../../shared/api/types';
import { clearCachedRecords } from '../database/cacheRetention';
import { saveSetting } from '../database/settingsTable';
import { listSyncedOrgIds } from '../database/syncStateTable';
import { requireSession, type AppThunk } from '../runtime';
import { closeSession } from './closeSession';
import { organizationActivated, profileLoaded } from './sessionSlice';

/** Stores `profile`, and deletes the cached records of each organization that it no longer lists. */
export const saveProfile =
  (profile: Profile): AppThunk<Promise<void>> =>
  async (dispatch, getState, runtime) => {
    const isMemberOf = (orgId: string) =>
      profile.memberships.some((membership) => membership.orgId === orgId);
    await requireSession(runtime).database.write(async (sql) => {
      await saveSetting(sql, 'profile', profile);
      for (const orgId of await listSyncedOrgIds(sql)) {
        if (!isMemberOf(orgId)) await clearCachedRecords(sql, orgId);
      }
    });
    const { orgId } = getState().session;
    if (orgId !== null && !isMemberOf(orgId)) await dispatch(closeSession('deactivated'));
    else dispatch(profileLoaded(profile));
  };

export const refreshProfile =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
    await dispatch(saveProfile(await requireSession(runtime).sendRequest<Profile>({ url: '/me' })));
  };

export const activateOrganization =
  (orgId: string | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    await requireSession(runtime).database.write((sql) => saveSetting(sql, 'activeOrgId', orgId));
    dispatch(organizationActivated(orgId));
  };
