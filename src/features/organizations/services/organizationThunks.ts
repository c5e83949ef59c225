import type { Organization, Schemas } from '../../../shared/api/types';
import { requireSession, type AppThunk } from '../../../store/runtime';
import { activateOrganization, refreshProfile } from '../../../store/session/profileThunks';

export const createOrganization =
  (fields: Schemas['NewOrganizationInput']): AppThunk<Promise<Organization>> =>
  (_dispatch, _getState, runtime) =>
    requireSession(runtime).sendRequest({ method: 'POST', url: '/orgs', data: fields });

/** Activates an organization whose membership the cached profile does not list as accepted yet. */
export const activateNewOrganization =
  (orgId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(refreshProfile());
    await dispatch(activateOrganization(orgId));
  };

export const answerInvitation =
  (
    { id, orgId }: Schemas['ProfileMembership'],
    answer: 'accept' | 'decline',
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    await requireSession(runtime).sendRequest({
      method: 'POST',
      url: `/me/invitations/${id}/${answer}`,
      data: {},
    });
    await dispatch(answer === 'accept' ? activateNewOrganization(orgId) : refreshProfile());
  };
