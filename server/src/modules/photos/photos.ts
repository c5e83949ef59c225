import { randomUUID } from 'node:crypto';
import type { MemberContext, OrganizationContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { getEarlierInstant } from '../../time.ts';
import { assertWritable } from '../billing/subscriptionRules.ts';
import { stampVisit } from '../sync/applyMutation.ts';
import { createChangeSet } from '../sync/batch.ts';
import { getFieldStamps, getWinningStamp } from '../sync/mutations/fieldStamps.ts';
import { saveChangeSet } from '../sync/saveChangeSet.ts';
import { getVisibilityFilter, getVisit } from '../visits/visitQueries.ts';
import { encodePhoto } from './encodePhoto.ts';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
type PhotoSize = (typeof PHOTO_SIZES)[number];

function getStoreKey(orgId: string, photoKey: string, size: PhotoSize): string {
  return `${orgId}/${photoKey}-${size}.jpg`;
}

export async function storePhoto(
  { services, orgId }: OrganizationContext,
  images: Record<PhotoSize, Buffer>,
): Promise<string> {
  const photoKey = randomUUID();
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      services.photoStore.put(getStoreKey(orgId, photoKey, size), images[size]),
    ),
  );
  return photoKey;
}

export async function deletePhoto(
  { services, orgId }: OrganizationContext,
  photoKey: string,
): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map((size) => services.photoStore.delete(getStoreKey(orgId, photoKey, size))),
  );
}

/** Attaches the photo unless the visit has one that was captured later. */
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
  const { visit, unusedPhotoKey } = await runLockedWrite(context, async (write) => {
    const previous = await write.transaction.visit.findFirstOrThrow({ where: { id: visitId } });
    const fieldStamps = getFieldStamps(previous);
    const stamp = getWinningStamp(fieldStamps.photoKey, {
      timestamp: timestamp.getTime(),
      deviceId: photoKey,
    });
    if (!stamp || previous.anonymizedAt) return { visit: previous, unusedPhotoKey: photoKey };

    const visit = stampVisit(
      { ...previous, photoKey, hasPhoto: true, fieldStamps: { ...fieldStamps, photoKey: stamp } },
      now,
      write.changeSeq,
    );
    changeSet.visits.set(visitId, visit);
    await saveChangeSet(write, changeSet);
    return { visit, unusedPhotoKey: previous.photoKey };
  });
  context.realtime.publishChangeSet(changeSet);
  if (unusedPhotoKey) await deletePhoto(context, unusedPhotoKey);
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
  const bytes =
    visitCount > 0
      ? await context.services.photoStore.get(getStoreKey(context.orgId, photoKey, size))
      : null;
  return requireFound(bytes, `photo ${photoKey}`);
}
