import { findStoredImage } from '../../src/store/database/photoTables';
import { submitPhoto } from '../../src/store/sync/syncThunks';
import { PHOTO_BASE64 } from '../support/photoFixture';
import { createDeskFixture, createTestDevice } from '../support/testDevice';

const TEXT_BASE64 = Buffer.from('no JPEG').toString('base64');

test.each([
  ['PAYLOAD_TOO_LARGE', Buffer.alloc(5 * 2 ** 20 + 1).toString('base64')],
  ['UNSUPPORTED_MEDIA_TYPE', TEXT_BASE64],
])('%s marks the photo as failed on a visit that has synced', async (failureCode, base64) => {
  const { device } = await createDeskFixture();

  await device.registerVisitor({}, base64);
  await device.syncQueues();

  expect(await device.listPhotos()).toMatchObject([{ failureCode }]);
  expect(await device.listVisits()).toMatchObject([{ badgeNo: 1, isPhotoRejected: true }]);
});

test('a retake replaces a failed photo', async () => {
  const { device } = await createDeskFixture();
  await device.registerVisitor({}, TEXT_BASE64);
  await device.syncQueues();

  for (const visit of await device.listVisits())
    await device.store.dispatch(submitPhoto(visit, PHOTO_BASE64));
  await device.syncQueues();

  expect(await device.listVisits()).toMatchObject([
    { photoKey: expect.any(String), isPhotoRejected: false },
  ]);
});

test("after an offline restart, a desk has the thumbnail of another desk's visitor", async () => {
  const fixture = await createDeskFixture();
  await fixture.device.registerVisitor({}, PHOTO_BASE64);
  await fixture.device.syncQueues();
  const device = await createTestDevice(fixture);
  await device.signIn(fixture.admin);
  await device.setNetwork('offline');

  await device.restartApp();

  const [visit] = await device.listVisits();
  const thumbnail = await device
    .getSession()
    .database.read((sql) => findStoredImage(sql, fixture.orgId, visit?.photoKey ?? ''));
  expect(thumbnail).toMatch(/^\/9j\//);
});
