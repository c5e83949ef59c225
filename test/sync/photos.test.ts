import { MINUTE_MS } from '../../src/shared/utils/time';
import { countQueue } from '../../src/store/database/mutationTable';
import { findStoredImage } from '../../src/store/database/photoTables';
import { submitMutation, submitPhoto } from '../../src/store/sync/syncThunks';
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
  const thumbnail = await device.readDatabase((sql) =>
    findStoredImage(sql, fixture.orgId, visit?.photoKey ?? ''),
  );
  expect(thumbnail).toMatch(/^\/9j\//);
});

test('a rejected photo needs attention while an edit of its visit is queued', async () => {
  const { device, orgId } = await createDeskFixture();
  const visitId = await device.registerVisitor({}, TEXT_BASE64);
  await device.syncQueues();
  await device.setNetwork('offline');

  await device.store.dispatch(
    submitMutation({ type: 'visit.update', visitId, payload: { note: 'Van' } }),
  );

  expect(await device.readDatabase((sql) => countQueue(sql, orgId))).toEqual({
    pendingCount: 1,
    rejectedCount: 1,
  });
});

test('a photo counts as unsent when only a provisional badge is queued for its visit', async () => {
  const { device, orgId, createVisit } = await createDeskFixture();
  const { id: visitId } = await createVisit();
  await device.syncQueues();
  await device.setNetwork('offline');

  await device.store.dispatch(
    submitMutation(
      { type: 'visit.assign_badge', visitId, payload: { provisionalBadge: 'T1-1' } },
      PHOTO_BASE64,
    ),
  );

  expect(await device.readDatabase((sql) => countQueue(sql, orgId))).toMatchObject({
    pendingCount: 1,
  });
});

test("a photo that lost to a later one does not become the later one's thumbnail", async () => {
  const fixture = await createDeskFixture();
  const { device, orgId, admin, createVisit } = fixture;
  const otherDevice = await createTestDevice(fixture);
  await createVisit();
  await otherDevice.signIn(admin);
  await device.syncQueues();
  await device.setNetwork('offline');
  for (const photographer of [device, otherDevice]) {
    for (const visit of await photographer.listVisits())
      await photographer.store.dispatch(submitPhoto(visit, PHOTO_BASE64));
    await photographer.syncQueues();
    // The second capture is later even if the two clock offsets differ.
    otherDevice.services.getDeviceTime = () => Date.now() + MINUTE_MS;
  }

  await device.setNetwork('online');

  const [visit] = await device.listVisits();
  const thumbnail = await device.readDatabase((sql) =>
    findStoredImage(sql, orgId, visit?.photoKey ?? ''),
  );
  expect(thumbnail).not.toBe(PHOTO_BASE64);
});
