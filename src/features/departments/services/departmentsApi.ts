import type { Department } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';

export const { useSaveDepartmentMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Creates a department when `id` is absent. */
    saveDepartment: build.mutation<
      Department,
      Partial<Pick<Department, 'id' | 'name' | 'archived'>>
    >({
      query: ({ id, ...data }) =>
        id
          ? { method: 'PATCH', url: `departments/${id}`, data }
          : { method: 'POST', url: 'departments', data },
    }),
  }),
});
