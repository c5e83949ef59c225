import type { Profile, Schemas } from '../../../shared/api/types';
import { requireSession, type AppThunk } from '../../../store/runtime';
import { serverApi } from '../../../store/serverApi';
import { saveProfile } from '../../../store/session/profileThunks';

export const updateProfile =
  (changes: Schemas['ProfileChangesInput']): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const session = requireSession(runtime);
    const profile = await session.sendRequest<Profile>({
      method: 'PATCH',
      url: '/me',
      data: changes,
    });
    await dispatch(saveProfile(profile));
  };

export const { useSetDefaultDepartmentMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    setDefaultDepartment: build.mutation<Profile, string | null>({
      query: (departmentId) => ({ method: 'PATCH', url: 'me', data: { departmentId } }),
    }),
  }),
});
