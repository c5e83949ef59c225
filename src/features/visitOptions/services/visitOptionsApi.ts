import type { Purpose, VisitorType } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';

export type OptionCollection = 'types' | 'purposes';
export type VisitOption = VisitorType & Partial<Pick<Purpose, 'category'>>;

export const { useSaveOptionMutation, useReorderOptionsMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Creates an option when `id` is absent. */
    saveOption: build.mutation<
      VisitOption,
      { collection: OptionCollection } & Partial<
        Pick<VisitOption, 'id' | 'name' | 'category' | 'archived'>
      >
    >({
      query: ({ collection, id, ...data }) =>
        id
          ? { method: 'PATCH', url: `${collection}/${id}`, data }
          : { method: 'POST', url: collection, data },
    }),
    reorderOptions: build.mutation<void, { collection: OptionCollection; ids: string[] }>({
      query: ({ collection, ids }) => ({
        method: 'PUT',
        url: `${collection}/order`,
        data: { ids },
      }),
    }),
  }),
});
