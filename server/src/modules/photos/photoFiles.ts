import { randomUUID } from 'node:crypto';
import type { OrganizationContext } from '../../context.ts';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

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

export function loadPhoto(
  { services, orgId }: OrganizationContext,
  photoKey: string,
  size: PhotoSize,
): Promise<Buffer | null> {
  return services.photoStore.get(getStoreKey(orgId, photoKey, size));
}

export async function deletePhoto(
  { services, orgId }: OrganizationContext,
  photoKey: string,
): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map((size) => services.photoStore.delete(getStoreKey(orgId, photoKey, size))),
  );
}
