import type { FailureCode } from '../../shared/api/failures';
import { OPEN_STATUSES } from '../../shared/api/generated/visitRules';
import type { SqlConnection } from '../../shared/platform/sqlConnection';

export interface QueuedPhoto {
  id: string;
  orgId: string;
  visitId: string;
  visitorName: string;
  capturedAt: string;
  /** Set when the server rejected the photo permanently. */
  failureCode: FailureCode | null;
}

const PHOTO_COLUMNS = 'id, orgId, visitId, visitorName, capturedAt, failureCode';
const OPEN_VISIT_PHOTO_KEYS = `SELECT photoKey FROM visits
  WHERE orgId = ?1 AND status IN ('${OPEN_STATUSES.join("', '")}') AND photoKey IS NOT NULL`;

/** Replaces the visit's earlier queued photo. */
export async function insertPhoto(
  sql: SqlConnection,
  photo: Omit<QueuedPhoto, 'failureCode'>,
  base64: string,
): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO photos (${PHOTO_COLUMNS}, base64) VALUES (?, ?, ?, ?, ?, NULL, ?)`,
    [photo.id, photo.orgId, photo.visitId, photo.visitorName, photo.capturedAt, base64],
  );
}

export function listPhotos(sql: SqlConnection, orgId: string): Promise<QueuedPhoto[]> {
  return sql.getAllAsync(
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE orgId = ? ORDER BY capturedAt`,
    [orgId],
  );
}

/** A photo waits until the server has its visit. Photos with fewer attempts come first. */
export async function findUploadablePhoto(sql: SqlConnection, orgId: string) {
  const [photo] = await sql.getAllAsync<QueuedPhoto & { base64: string }>(
    `SELECT ${PHOTO_COLUMNS}, base64 FROM photos
     WHERE orgId = ? AND failureCode IS NULL AND NOT EXISTS (
       SELECT 1 FROM mutations
       WHERE mutations.orgId = photos.orgId AND mutations.visitId = photos.visitId AND type = 'visit.create')
     ORDER BY attemptCount, capturedAt LIMIT 1`,
    [orgId],
  );
  return photo;
}

export async function recordPhotoAttempt(
  sql: SqlConnection,
  photoId: string,
  failureCode: FailureCode | null,
): Promise<void> {
  await sql.runAsync(
    'UPDATE photos SET attemptCount = attemptCount + 1, failureCode = ? WHERE id = ?',
    [failureCode, photoId],
  );
}

export async function deletePhoto(sql: SqlConnection, photoId: string): Promise<void> {
  await sql.runAsync('DELETE FROM photos WHERE id = ?', [photoId]);
}

export async function deleteVisitPhotos(
  sql: SqlConnection,
  orgId: string,
  visitIds: string[],
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM photos WHERE orgId = ? AND visitId IN (SELECT value FROM json_each(?))',
    [orgId, JSON.stringify(visitIds)],
  );
}

export async function saveThumbnail(
  sql: SqlConnection,
  orgId: string,
  photoKey: string,
  base64: string,
): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO thumbnails VALUES (?, ?, ?)', [
    orgId,
    photoKey,
    base64,
  ]);
}

export async function listMissingThumbnailKeys(
  sql: SqlConnection,
  orgId: string,
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ photoKey: string }>(
    `${OPEN_VISIT_PHOTO_KEYS} EXCEPT SELECT photoKey FROM thumbnails WHERE orgId = ?1`,
    [orgId],
  );
  return rows.map(({ photoKey }) => photoKey);
}

export async function deleteUnusedThumbnails(sql: SqlConnection, orgId: string): Promise<void> {
  await sql.runAsync(
    `DELETE FROM thumbnails WHERE orgId = ?1 AND photoKey NOT IN (${OPEN_VISIT_PHOTO_KEYS})`,
    [orgId],
  );
}

/** The base64 JPEG of a queued photo's id, or of a stored thumbnail's photoKey. */
export async function findStoredImage(
  sql: SqlConnection,
  orgId: string,
  imageId: string,
): Promise<string | null> {
  const [row] = await sql.getAllAsync<{ base64: string }>(
    `SELECT base64 FROM photos WHERE orgId = ?1 AND id = ?2
     UNION ALL SELECT base64 FROM thumbnails WHERE orgId = ?1 AND photoKey = ?2`,
    [orgId, imageId],
  );
  return row?.base64 ?? null;
}
