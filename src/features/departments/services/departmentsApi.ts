import type { Department } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';

export const { useCreateDepartmentMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    createDepartment: build.mutation<Department, Pick<Department, 'name'>>({
      query: (data) => ({ method: 'POST', url: 'departments', data }),
    }),
  }),
});
