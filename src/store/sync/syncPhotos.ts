import { fromByteArray } from 'base64-js';
import { getFailure, type FailureCode } from '../../shared/api/failures';
import type { SendRequest } from '../../shared/api/httpClient';
import type { Schemas } from '../../shared/api/types';
import {
  deletePhoto,
  findUploadablePhoto,
  listMissingThumbnailKeys,
  recordPhotoAttempt,
  saveThumbnail,
  type QueuedPhoto,
} from '../database/photoTables';
import { findVisit } from '../database/visitQueries';
import { saveConfirmedVisits } from '../database/visitWrites';
import { getOrganizationHeaders, type SyncContext } from './syncContext';

const UPLOAD_TIMEOUT_MS = 60_000;
const PERMANENT_FAILURES: FailureCode[] = [
  'PAYLOAD_TOO_LARGE',
  'UNSUPPORTED_MEDIA_TYPE',
  'FORBIDDEN',
  'NOT_FOUND',
  'SUBSCRIPTION_READ_ONLY',
  'VISIT_ANONYMIZED',
];

export type PhotoSize = 'full' | 'thumbnail';

/** Returns the JPEG in base64. */
export async function downloadPhoto(
  sendRequest: SendRequest,
  orgId: string,
  photoKey: string,
  size: PhotoSize,
): Promise<string> {
  const bytes = await sendRequest<ArrayBuffer>({
    url: `/photos/${photoKey}`,
    params: { size },
    headers: getOrganizationHeaders(orgId),
    responseType: 'arraybuffer',
  });
  return fromByteArray(new Uint8Array(bytes));
}

async function uploadPhoto(
  context: SyncContext,
  { id, orgId, visitId, capturedAt, base64 }: QueuedPhoto & { base64: string },
): Promise<void> {
  const upload = context.services.photoFiles.createUploadBody(base64);
  try {
    const { visit } = await context.sendRequest<Schemas['PhotoUpload']>({
      method: 'POST',
      url: `/visits/${visitId}/photo`,
      params: { capturedAt },
      headers: { ...getOrganizationHeaders(orgId), 'Content-Type': 'multipart/form-data' },
      data: upload.body,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    await context.database.write(async (sql) => {
      // The key is unchanged when the server keeps a later photo instead of this one.
      const previousKey = (await findVisit(sql, orgId, visitId))?.photoKey;
      await saveConfirmedVisits(sql, orgId, { visits: [visit] }, 'additional');
      // The row keeps its picture even if the connection drops before a thumbnail is downloaded.
      if (visit.photoKey && visit.photoKey !== previousKey)
        await saveThumbnail(sql, orgId, visit.photoKey, base64);
      await deletePhoto(sql, id);
    });
  } catch (error) {
    const { code } = getFailure(error);
    const isPermanent = PERMANENT_FAILURES.includes(code);
    await context.database.write((sql) =>
      code === 'VISIT_ANONYMIZED'
        ? deletePhoto(sql, id)
        : recordPhotoAttempt(sql, id, isPermanent ? code : null),
    );
    if (!isPermanent) throw error;
  } finally {
    upload.dispose();
  }
  context.onLocalChange(['Visits']);
}

export async function uploadPhotos(context: SyncContext, orgId: string): Promise<void> {
  for (;;) {
    const photo = await context.database.read((sql) => findUploadablePhoto(sql, orgId));
    if (!photo) return;
    await uploadPhoto(context, photo);
  }
}

/** Stores the thumbnail of every open visit, so that the desk can identify people offline. */
export async function downloadThumbnails(context: SyncContext, orgId: string): Promise<void> {
  const photoKeys = await context.database.read((sql) => listMissingThumbnailKeys(sql, orgId));
  for (const photoKey of photoKeys) {
    try {
      const base64 = await downloadPhoto(context.sendRequest, orgId, photoKey, 'thumbnail');
      await context.database.write((sql) => saveThumbnail(sql, orgId, photoKey, base64));
    } catch (error) {
      // The photo was replaced; the change feed brings its new key.
      if (getFailure(error).code !== 'NOT_FOUND') throw error;
    }
  }
  if (photoKeys.length > 0) context.onLocalChange(['Images']);
}
