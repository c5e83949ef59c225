import type { Profile, Schemas } from '../../../shared/api/types';
import { requireSession, type AppThunk } from '../../../store/runtime';
import { saveProfile } from '../../../store/session/profileThunks';

export const updateProfile =
  (changes: Schemas['ProfileChangesInput']): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    await dispatch(
      saveProfile(
        await requireSession(runtime).sendRequest<Profile>({
          method: 'PATCH',
          url: '/me',
          data: changes,
        }),
      ),
    );
  };
