import type { MemberContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { getEarlierInstant } from '../../time.ts';
import { assertWritable } from '../billing/subscriptionRules.ts';
import { createChangeSet, saveChangeSet } from '../sync/changeSet.ts';
import { getFieldStamps, getWinningStamp } from '../sync/mutations/fieldStamps.ts';
import { stampVisit } from '../sync/visitRows.ts';
import { getVisibilityFilter, getVisit } from '../visits/visitQueries.ts';
import { deletePhotosJob } from './deletePhotosJob.ts';
import { encodePhoto } from './encodePhoto.ts';
import { loadPhoto, storePhoto, type PhotoSize } from './photoFiles.ts';

/** Returns null if `visit` is anonymized or has a photo that was captured later. */
function replacePhoto(visit: Visit, photoKey: string, capturedAt: Date): Visit | null {
  const fieldStamps = getFieldStamps(visit);
  // An upload names no device, so its photoKey is the tie-break.
  const stamp = getWinningStamp(fieldStamps.photoKey, {
    timestamp: capturedAt.getTime(),
    deviceId: photoKey,
  });
  if (!stamp || visit.anonymizedAt) return null;
  return { ...visit, photoKey, hasPhoto: true, fieldStamps: { ...fieldStamps, photoKey: stamp } };
}

/** The visit keeps the later capture, and a job deletes the other one's files. */
export async function attachPhoto(
  context: MemberContext,
  visitId: string,
  bytes: Buffer,
  capturedAt: Date | undefined,
): Promise<Visit> {
  const now = context.services.getCurrentTime();
  const timestamp = getEarlierInstant(capturedAt ?? now, now);
  assertWritable(context.subscription, timestamp);
  await getVisit(context, visitId);
  const photoKey = await storePhoto(context, await encodePhoto(bytes));

  const changeSet = createChangeSet();
  const visit = await runLockedWrite(context, async (write) => {
    const { transaction, orgId, changeSeq } = write;
    const previous = await transaction.visit.findFirstOrThrow({ where: { id: visitId } });
    const updated = replacePhoto(previous, photoKey, timestamp);
    if (updated) changeSet.visits.set(visitId, stampVisit(updated, now, changeSeq));
    const unusedPhotoKey = updated ? previous.photoKey : photoKey;
    if (unusedPhotoKey)
      changeSet.jobs.push(deletePhotosJob.createRequest({ orgId, photoKeys: [unusedPhotoKey] }));
    await saveChangeSet(write, changeSet);
    return changeSet.visits.get(visitId) ?? previous;
  });
  context.realtime.publishChangeSet(changeSet);
  if (visit.anonymizedAt) throw new ApiError('VISIT_ANONYMIZED', `visit ${visitId} is anonymized`);
  return visit;
}

export async function readPhoto(
  context: MemberContext,
  photoKey: string,
  size: PhotoSize,
): Promise<Buffer> {
  const visitCount = await context.database.visit.count({
    where: { photoKey, ...getVisibilityFilter(context.actor) },
  });
  const bytes = visitCount > 0 ? await loadPhoto(context, photoKey, size) : null;
  return requireFound(bytes, `photo ${photoKey}`);
}
