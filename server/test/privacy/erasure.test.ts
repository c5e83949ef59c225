import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../src/time.ts';
import { createImage } from '../support/images.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const jpeg = await createImage().jpeg().toBuffer();

async function createErasureFixture() {
  const organization = await createTestOrganization(testApp);
  const { admin, security, host, createVisit } = organization;
  return {
    ...organization,
    async createFinishedVisit(fields: object = {}) {
      const visit = await createVisit({ hostUserId: host.userId, ...fields });
      testApp.clock.advance(HOUR_MS);
      return (await security.transitionVisit(visit.id, 'check_out')).json();
    },
    eraseVisits: (...visitIds: string[]) => admin.request('POST', 'erasures', { visitIds }),
    listPhotoFiles: () => readdir(path.join(testApp.photoDirectory, organization.orgId)),
  };
}

test('deletes the photo and its thumbnail from the photo store', async () => {
  const { security, createFinishedVisit, eraseVisits, listPhotoFiles } =
    await createErasureFixture();
  const visit = await createFinishedVisit();
  await security.uploadFile(`/visits/${visit.id}/photo`, 'photo', jpeg);
  expect(await listPhotoFiles()).toHaveLength(2);

  await eraseVisits(visit.id);
  await testApp.runJobs();

  expect(await listPhotoFiles()).toEqual([]);
});

test('leaves no replaced photo whose first deletion failed', async () => {
  const { security, createFinishedVisit, eraseVisits, listPhotoFiles } =
    await createErasureFixture();
  const visit = await createFinishedVisit();
  await security.uploadFile(`/visits/${visit.id}/photo`, 'photo', jpeg);
  vi.spyOn(testApp.app.context.services.photoStore, 'delete').mockRejectedValueOnce(
    new Error('EIO'),
  );
  testApp.clock.advance(HOUR_MS);
  await security.uploadFile(`/visits/${visit.id}/photo`, 'photo', jpeg);
  await testApp.runJobs();

  await eraseVisits(visit.id);
  await testApp.runJobs();

  expect(await listPhotoFiles()).toEqual([]);
});

test('keeps the status, times and badge', async () => {
  const { admin, createFinishedVisit, eraseVisits } = await createErasureFixture();
  const { id, status, checkedInAt, checkedOutAt, badgeNo } = await createFinishedVisit();

  await eraseVisits(id);

  expect(await admin.getVisit(id)).toMatchObject({ status, checkedInAt, checkedOutAt, badgeNo });
});

test("the change feed replaces the visit and removes the host's notifications", async () => {
  const { host, createFinishedVisit, eraseVisits } = await createErasureFixture();
  const visit = await createFinishedVisit();
  const { changeSeq, notifications } = await host.getChanges();

  await eraseVisits(visit.id);

  const changes = await host.getChanges(changeSeq);
  expect(changes.visits).toMatchObject([{ id: visit.id, name: '', phone: '' }]);
  expect(changes.removedNotificationIds).toHaveLength(notifications.length);
});

test('rejects a late offline edit', async () => {
  const { security, createFinishedVisit, buildMutation, eraseVisits } =
    await createErasureFixture();
  const visit = await createFinishedVisit();
  await eraseVisits(visit.id);

  const response = await security.sync(buildMutation('visit.update', visit.id, { name: 'Tomás' }));

  expect(response).toMatchObject({
    results: [{ code: 'VISIT_ANONYMIZED' }],
    visits: [{ name: '' }],
  });
});

test('refuses a late photo and keeps no file', async () => {
  const { security, createFinishedVisit, eraseVisits, listPhotoFiles } =
    await createErasureFixture();
  const visit = await createFinishedVisit();
  await eraseVisits(visit.id);

  const response = await security.uploadFile(`/visits/${visit.id}/photo`, 'photo', jpeg);
  await testApp.runJobs();

  expect(response.json().code).toBe('VISIT_ANONYMIZED');
  expect(await listPhotoFiles()).toEqual([]);
});

test('the candidates tell apart two people who share a phone or a name', async () => {
  const { admin, createFinishedVisit, createVisit } = await createErasureFixture();
  await createFinishedVisit({ name: 'Tomás Herrera Ruiz', phone: '+12025550100' });
  await createFinishedVisit({ name: 'TOMAS HERRERA', phone: '+12025550101' });
  await createFinishedVisit({ name: 'Lucía Herrera' });
  const visit = await createFinishedVisit();
  await createVisit();

  const response = await admin.request('GET', `visits/${visit.id}/erasure-candidates`);

  expect(response.json()).toMatchObject({
    openVisitCount: 1,
    candidates: [
      { visit: { id: visit.id }, isSameName: true, isSamePhone: true },
      { isSameName: false, isSamePhone: true },
      { isSameName: true, isSamePhone: false },
    ],
  });
});

test('erases nothing when one of the visits is open', async () => {
  const { admin, createFinishedVisit, createVisit, eraseVisits } = await createErasureFixture();
  const finishedVisit = await createFinishedVisit();

  const response = await eraseVisits(finishedVisit.id, (await createVisit()).id);

  expect(response.statusCode).toBe(400);
  expect((await admin.getVisit(finishedVisit.id)).anonymizedAt).toBeNull();
});

test("does not reach another organization's visit", async () => {
  const foreignVisit = await (await createErasureFixture()).createFinishedVisit();
  const { eraseVisits } = await createErasureFixture();

  expect((await eraseVisits(foreignVisit.id)).statusCode).toBe(404);
});

test('a repeated erasure is audited once', async () => {
  const { admin, createFinishedVisit, eraseVisits } = await createErasureFixture();
  const visit = await createFinishedVisit();

  await eraseVisits(visit.id);
  await eraseVisits(visit.id);

  expect(await admin.getItems('audit-entries?subject=erasure')).toMatchObject([
    { actorId: admin.userId, after: { visitCount: 1 } },
  ]);
});

test('works after the subscription has ended', async () => {
  const { expireSubscription, createFinishedVisit, eraseVisits } = await createErasureFixture();
  const visit = await createFinishedVisit();
  await expireSubscription();

  expect((await eraseVisits(visit.id)).json()).toEqual({ visitCount: 1 });
});
