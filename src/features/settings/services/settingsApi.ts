import type { Organization, Schemas } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';

export type SettingsChanges = Schemas['SettingsChangesInput'];

export const { useUpdateSettingsMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    updateSettings: build.mutation<Organization, SettingsChanges>({
      query: (data) => ({ method: 'PATCH', url: 'settings', data }),
    }),
  }),
});
