import type { Schemas } from '../../../shared/api/types';
import { deleteLocalDatabase } from '../../../store/database/localDatabase';
import { requireSession, type AppThunk } from '../../../store/runtime';
import { serverApi } from '../../../store/serverApi';
import { closeSession, flushQueues } from '../../../store/session/closeSession';

export const {
  useGetRetentionPreviewQuery,
  useGetErasureCandidatesQuery,
  useEraseVisitsMutation,
  useGetDeletionPreviewQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getRetentionPreview: build.query<Schemas['VisitCount'], number>({
      query: (retentionDays) => ({ url: 'retention-preview', params: { retentionDays } }),
      keepUnusedDataFor: 0,
    }),
    getErasureCandidates: build.query<Schemas['ErasureCandidates'], string>({
      query: (visitId) => ({ url: `visits/${visitId}/erasure-candidates` }),
      keepUnusedDataFor: 0,
    }),
    eraseVisits: build.mutation<Schemas['VisitCount'], string[]>({
      query: (visitIds) => ({ method: 'POST', url: 'erasures', data: { visitIds } }),
    }),
    getDeletionPreview: build.query<Schemas['AccountDeletionPreview'], void>({
      query: () => ({ url: '/me/deletion-preview' }),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** Sends the queues first, because the user cannot sign in again to send them later. */
export const deleteAccount =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    await dispatch(flushQueues());
    await requireSession(runtime).sendRequest({ method: 'DELETE', url: '/me' });
    await dispatch(closeSession('account_deleted'));
    await deleteLocalDatabase(runtime.services, userId);
  };
