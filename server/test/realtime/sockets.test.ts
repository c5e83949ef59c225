import { expect, test } from 'vitest';
import { connectSocket } from '../support/sockets.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const apiUrl = await testApp.listen();

test('a check-in reaches the host as visit:updated and notification:new', async () => {
  const { host, createVisit } = await createTestOrganization(testApp);
  const { events } = await connectSocket(apiUrl, host);

  const visit = await createVisit({ hostUserId: host.userId });

  await expect
    .poll(() => events)
    .toEqual(
      expect.arrayContaining([
        { name: 'visit:updated', payload: visit },
        {
          name: 'notification:new',
          payload: expect.objectContaining({ title: 'Tomás Herrera has arrived' }),
        },
      ]),
    );
});

test('a department member is notified of an arrival without visitor details', async () => {
  const { addMember, departmentId, createVisit } = await createTestOrganization(testApp);
  const { events } = await connectSocket(apiUrl, await addMember('user', { departmentId }));

  await createVisit();

  await expect.poll(() => JSON.stringify(events)).toContain('A visitor has arrived for Facilities');
  expect(JSON.stringify(events)).not.toContain('Herrera');
});

test('the handshake refuses a member of another organization', async () => {
  const { orgId } = await createTestOrganization(testApp);
  const { admin: foreignMember } = await createTestOrganization(testApp);

  await expect(connectSocket(apiUrl, { ...foreignMember, orgId })).rejects.toThrow('NOT_FOUND');
});

test.each([{ active: false }, { role: 'user' }])(
  'the member change %j disconnects their socket',
  async (changes) => {
    const { admin, security } = await createTestOrganization(testApp);
    const { socket } = await connectSocket(apiUrl, security);

    await admin.request('PATCH', `members/${security.membershipId}`, changes);

    await expect.poll(() => socket.connected).toBe(false);
  },
);

test('a batch of more than 20 visits reaches the host as one org:changed', async () => {
  const { host, security, buildWalkIn } = await createTestOrganization(testApp);
  const { events } = await connectSocket(apiUrl, host);

  await security.sync(
    ...Array.from({ length: 21 }, () => buildWalkIn({ hostUserId: host.userId })),
  );

  await expect.poll(() => events.map(({ name }) => name)).toEqual(['org:changed']);
});
