import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../support/images.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { security, host, createVisit } = await createTestOrganization(testApp);
const jpeg = await createImage().jpeg().toBuffer();

async function uploadPhoto(bytes: Buffer) {
  return security.uploadFile(`/visits/${(await createVisit()).id}/photo`, 'photo', bytes);
}

async function readStoredMetadata(bytes: Buffer, query = '') {
  const { photoKey } = (await uploadPhoto(bytes)).json();
  return sharp(
    (await security.request('GET', `/photos/${photoKey}${query}`)).rawPayload,
  ).metadata();
}

test('stores a 4032×3024 photo with EXIF orientation 6 upright at 768×1024', async () => {
  const rotatedPhoto = await createImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await readStoredMetadata(rotatedPhoto)).toMatchObject({ width: 768, height: 1024 });
});

test('drops EXIF metadata', async () => {
  const taggedPhoto = await createImage()
    .withExif({ IFD0: { Artist: 'Guard' } })
    .jpeg()
    .toBuffer();

  expect((await readStoredMetadata(taggedPhoto)).exif).toBeUndefined();
});

test('serves a square thumbnail', async () => {
  expect(await readStoredMetadata(jpeg, '?size=thumbnail')).toMatchObject({
    width: 192,
    height: 192,
  });
});

test.each([
  ['a PNG', await createImage().png().toBuffer(), 415],
  ['a truncated JPEG', jpeg.subarray(0, 40), 415],
  ['more than 5 MB', Buffer.concat([jpeg, Buffer.alloc(5 * 1024 * 1024)]), 413],
])('refuses %s', async (_description, bytes, expectedStatus) => {
  expect((await uploadPhoto(bytes)).statusCode).toBe(expectedStatus);
});

test('keeps the later capture when an earlier one is uploaded after it', async () => {
  const { id } = await createVisit();
  const laterUpload = await security.uploadFile(
    `/visits/${id}/photo?capturedAt=2077-01-11T14:00:00Z`,
    'photo',
    jpeg,
  );

  await security.uploadFile(`/visits/${id}/photo?capturedAt=2077-01-11T13:00:00Z`, 'photo', jpeg);

  expect((await security.getVisit(id)).photoKey).toBe(laterUpload.json().photoKey);
});

test('hides a photo from a user who may not see its visit', async () => {
  const { photoKey } = (await uploadPhoto(jpeg)).json();

  expect((await host.request('GET', `/photos/${photoKey}`)).statusCode).toBe(404);
});
