import { describe, expect, test } from 'vitest';
import { listHostEmails, registerDevice } from '../notifications/support.ts';
import { createImage } from '../support/images.ts';
import { connectSocket } from '../support/sockets.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const apiUrl = await testApp.listen();
const photo = await createImage().jpeg().toBuffer();

/** `otherUser` is in the visit's department, so they are told that someone arrived. */
async function createScenario() {
  const organization = await createTestOrganization(testApp, { requireHostApproval: true });
  const { host, security, addMember, departmentId, createVisit } = organization;
  const otherUser = await addMember('user', { departmentId });

  async function admitVisitor() {
    const { id } = await createVisit({ hostUserId: host.userId, company: 'Apex Audit' });
    const { photoKey } = (await security.uploadFile(`/visits/${id}/photo`, 'photo', photo)).json();
    await host.request('POST', `visits/${id}/messages`, { body: 'Send him up' });
    await host.transitionVisit(id, 'approve');
    await testApp.runJobs();
    const privatePattern = new RegExp(`Herrera|2025550177|Apex|Send him|${id}|${photoKey}`);
    return { id, photoKey, privatePattern };
  }
  return { ...organization, otherUser, admitVisitor };
}

describe("a user receives nothing about another user's visitor", () => {
  test.each(['visits', 'visits?search=Herrera', 'notifications', '/changes?since=0'])(
    'from GET %s',
    async (path) => {
      const { otherUser, admitVisitor } = await createScenario();
      const { privatePattern } = await admitVisitor();

      const { statusCode, body } = await otherUser.request('GET', path);

      expect(statusCode).toBe(200);
      expect(body).not.toMatch(privatePattern);
    },
  );

  test.each([
    'visits/:id',
    'visits/:id/events',
    'visits/:id/messages',
    '/photos/:key',
    '/photos/:key?size=thumbnail',
  ])('from GET %s', async (template) => {
    const { host, otherUser, admitVisitor } = await createScenario();
    const { id, photoKey } = await admitVisitor();
    const path = template.replace(':id', id).replace(':key', photoKey);

    const responses = [await host.request('GET', path), await otherUser.request('GET', path)];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 404]);
  });

  test('from an incremental change feed', async () => {
    const { otherUser, admitVisitor } = await createScenario();
    const { changeSeq } = await otherUser.getChanges();

    const { privatePattern } = await admitVisitor();

    expect(JSON.stringify(await otherUser.getChanges(changeSeq))).not.toMatch(privatePattern);
  });

  test('from /sync', async () => {
    const { otherUser, admitVisitor, buildMutation } = await createScenario();
    const { id } = await admitVisitor();

    const response = await otherUser.sync(buildMutation('message.create', id, { body: 'Hello' }));

    expect(response).toMatchObject({ results: [{ code: 'NOT_FOUND' }], visits: [], badges: [] });
  });

  test('from their socket', async () => {
    const { otherUser, admitVisitor } = await createScenario();
    const { events } = await connectSocket(apiUrl, otherUser);

    const { privatePattern } = await admitVisitor();

    await expect.poll(() => JSON.stringify(events)).toContain('department_arrival');
    expect(JSON.stringify(events)).not.toMatch(privatePattern);
  });

  test('from a push', async () => {
    const { otherUser, admitVisitor } = await createScenario();
    await registerDevice(otherUser);

    const { privatePattern } = await admitVisitor();

    await expect.poll(() => testApp.push.listPushes(otherUser.userId)).toHaveLength(1);
    expect(JSON.stringify(testApp.push.listPushes(otherUser.userId))).not.toMatch(privatePattern);
  });

  test('from an email', async () => {
    const { otherUser, admitVisitor } = await createScenario();

    await admitVisitor();

    expect(listHostEmails(testApp, otherUser.email)).toEqual([]);
  });
});

describe('a replaced host', () => {
  async function replaceHost() {
    const { host, security, otherUser, admitVisitor } = await createScenario();
    const visit = await admitVisitor();
    const { changeSeq } = await host.getChanges();
    await security.request('PATCH', `visits/${visit.id}`, { hostUserId: otherUser.userId });
    await testApp.runJobs();
    return { host, visit, changeSeq };
  }

  test('receives the visit as a removal', async () => {
    const { host, visit, changeSeq } = await replaceHost();

    expect(await host.getChanges(changeSeq)).toMatchObject({
      visits: [],
      removedVisitIds: [visit.id],
    });
  });

  test.each(['visits/:id', '/photos/:key'])('gets 404 from GET %s', async (template) => {
    const { host, visit } = await replaceHost();

    const response = await host.request(
      'GET',
      template.replace(':id', visit.id).replace(':key', visit.photoKey),
    );

    expect(response.statusCode).toBe(404);
  });

  test('loses the notifications that name the visitor', async () => {
    const { host } = await replaceHost();

    await expect.poll(() => host.getItems('notifications')).toEqual([]);
  });
});
