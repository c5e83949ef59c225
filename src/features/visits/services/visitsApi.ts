import { getFailure } from '../../../shared/api/failures';
import type { Message, Schemas, Visit, VisitEvent } from '../../../shared/api/types';
import { findStoredImage } from '../../../store/database/photoTables';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { localApi } from '../../../store/localApi';
import { requireActiveSession, type AppState, type Runtime } from '../../../store/runtime';
import { serverApi } from '../../../store/serverApi';
import { downloadPhoto, type PhotoSize } from '../../../store/sync/syncPhotos';
import { loadVisitRecord, type VisitRecord } from './loadVisitRecord';

export function convertToLocalVisit(visit: Visit): LocalVisit {
  return { ...visit, syncState: 'synced', localPhotoId: null, isPhotoRejected: false };
}

export const { useGetLocalVisitQuery, useGetStoredImageQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getLocalVisit: build.query<VisitRecord | null, string>({
      query: (visitId) => (sql, orgId) => loadVisitRecord(sql, orgId, visitId),
      providesTags: ['Visits'],
    }),
    getStoredImage: build.query<string | null, string>({
      query: (imageId) => (sql, orgId) => findStoredImage(sql, orgId, imageId),
      // A stored image never changes, so only a missing one is read again.
      providesTags: (base64) => (base64 ? [] : ['Images']),
    }),
  }),
});

export const { useDownloadPhotoQuery, useGetServerVisitQuery, useSendTransitionMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      downloadPhoto: build.query<string, { photoKey: string; size: PhotoSize }>({
        async queryFn({ photoKey, size }, { extra, getState }) {
          try {
            const { session, orgId } = requireActiveSession(
              extra as Runtime,
              getState() as AppState,
            );
            return { data: await downloadPhoto(session.sendRequest, orgId, photoKey, size) };
          } catch (error) {
            return { error: getFailure(error) };
          }
        },
      }),
      getServerVisit: build.query<VisitRecord, string>({
        async queryFn(visitId, _api, _options, sendRequest) {
          const [visit, events, messages] = await Promise.all([
            sendRequest({ url: `visits/${visitId}` }),
            sendRequest({ url: `visits/${visitId}/events` }),
            sendRequest({ url: `visits/${visitId}/messages` }),
          ]);
          const error = visit.error ?? events.error ?? messages.error;
          if (error) return { error };
          return {
            data: {
              visit: convertToLocalVisit(visit.data as Visit),
              events: (events.data as { items: VisitEvent[] }).items,
              messages: (messages.data as { items: Message[] }).items,
              isOnDevice: false,
            },
          };
        },
        keepUnusedDataFor: 0,
      }),
      sendTransition: build.mutation<
        Visit,
        { visitId: string; timeout?: number } & Schemas['TransitionInput']
      >({
        query: ({ visitId, timeout, ...data }) => ({
          method: 'POST',
          url: `visits/${visitId}/transitions`,
          data,
          timeout,
        }),
      }),
    }),
  });
