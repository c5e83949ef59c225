import type { Message, Schemas, Visit, VisitEvent } from '../../../shared/api/types';
import type { SqlConnection } from '../../../shared/platform/sqlConnection';
import { mergeById } from '../../../shared/utils/collections';
import { listVisitMutations, type QueuedMutation } from '../../../store/database/mutationTable';
import { findStoredImage } from '../../../store/database/photoTables';
import { findVisit, type LocalVisit } from '../../../store/database/visitQueries';
import { loadConfirmedVisits } from '../../../store/database/visitWrites';
import { localApi } from '../../../store/localApi';
import { getFailure } from '../../../shared/api/failures';
import { requireActiveSession, type AppState, type Runtime } from '../../../store/runtime';
import { serverApi } from '../../../store/serverApi';
import { downloadPhoto, type PhotoSize } from '../../../store/sync/syncPhotos';
import { buildThread, type ThreadMessage } from '../../messages/services/threadMessages';

export interface VisitRecord {
  visit: LocalVisit;
  events: VisitEvent[];
  messages: ThreadMessage[];
  /** False for older history, which is read from the server. */
  isOnDevice: boolean;
}

export function convertToLocalVisit(visit: Visit): LocalVisit {
  return { ...visit, syncState: 'synced', localPhotoId: null, isPhotoRejected: false };
}

/** The event that the server will write for `queued`, under the same id. */
function predictEvents(
  orgId: string,
  { mutation, actorId, targetStatus, rejection }: QueuedMutation,
): VisitEvent[] {
  if (mutation.visitId === null) return [];
  const event = {
    id: mutation.id,
    orgId,
    visitId: mutation.visitId,
    actorId,
    at: mutation.timestamp,
    toStatus: targetStatus,
    action: null,
    fromStatus: null,
    reason: null,
    changedFields: [],
    ignoredSettings: [],
    changeSeq: Number.MAX_SAFE_INTEGER,
  };
  if (mutation.type === 'visit.create') return [{ ...event, kind: 'created' }];
  if (rejection) return [];
  if (mutation.type === 'visit.update')
    return [{ ...event, kind: 'edited', changedFields: Object.keys(mutation.payload) }];
  return mutation.type === 'visit.transition'
    ? [{ ...event, ...mutation.payload, kind: 'status_change' }]
    : [];
}

async function loadVisitRecord(
  sql: SqlConnection,
  orgId: string,
  visitId: string,
): Promise<VisitRecord | null> {
  const visit = await findVisit(sql, orgId, visitId);
  if (!visit) return null;
  const confirmed = (await loadConfirmedVisits(sql, orgId, [visitId])).get(visitId);
  const queue = await listVisitMutations(sql, orgId, [visitId]);
  const queuedEvents = queue.flatMap((queued) => predictEvents(orgId, queued));
  return {
    visit,
    isOnDevice: true,
    messages: buildThread(confirmed?.messages ?? [], queue),
    events: mergeById(queuedEvents, confirmed?.events ?? []).sort(
      (first, second) => first.changeSeq - second.changeSeq,
    ),
  };
}

export const { useGetLocalVisitQuery, useGetStoredImageQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** Null when the device does not hold the visit. */
    getLocalVisit: build.query<VisitRecord | null, string>({
      query: (visitId) => (sql, orgId) => loadVisitRecord(sql, orgId, visitId),
      providesTags: ['Visits'],
    }),
    getStoredImage: build.query<string | null, string>({
      query: (imageId) => (sql, orgId) => findStoredImage(sql, orgId, imageId),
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
