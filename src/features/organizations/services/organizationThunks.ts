import type { Organization, Schemas } from '../../../shared/api/types';
import { requireSession, type AppThunk } from '../../../store/runtime';
import { activateOrganization, refreshProfile } from '../../../store/session/profileThunks';

export const createOrganization =
  (fields: Schemas['NewOrganizationInput']): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const { id } = await requireSession(runtime).sendRequest<Organization>({
      method: 'POST',
      url: '/orgs',
      data: fields,
    });
    await dispatch(refreshProfile());
    await dispatch(activateOrganization(id));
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
    await dispatch(refreshProfile());
    if (answer === 'accept') await dispatch(activateOrganization(orgId));
  };
