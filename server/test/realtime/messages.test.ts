import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectSocket } from '../support/sockets.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const apiUrl = await testApp.listen();

async function createThread() {
  const organization = await createTestOrganization(testApp);
  const { host, createVisit } = organization;
  const visit = await createVisit({ hostUserId: host.userId });
  const { socket } = await connectSocket(apiUrl, host);
  const message = { id: randomUUID(), visitId: visit.id, body: 'On my way' };
  const sendMessage = (fields = {}) =>
    socket.emitWithAck('message:send', { ...message, ...fields });
  return { ...organization, message, sendMessage };
}

test('message:send is acknowledged with the stored message', async () => {
  const { host, message, sendMessage } = await createThread();

  const acknowledgement = await sendMessage();

  expect(await host.getItems(`visits/${message.visitId}/messages`)).toEqual([acknowledgement]);
});

test('message:send reaches the desk as message:new', async () => {
  const { security, sendMessage } = await createThread();
  const { events } = await connectSocket(apiUrl, security);

  const payload = await sendMessage();

  await expect.poll(() => events).toContainEqual({ name: 'message:new', payload });
});

test('one id sent by message:send and /sync stores one message', async () => {
  const { host, message, sendMessage, buildMutation } = await createThread();
  const { id, visitId, body } = message;

  await Promise.all([
    sendMessage(),
    host.sync(buildMutation('message.create', visitId, { body }, { id })),
  ]);

  expect(await host.getItems(`visits/${visitId}/messages`)).toMatchObject([{ id }]);
});

test.each([0, 501])('message:send refuses a body of %i characters', async (length) => {
  const { sendMessage } = await createThread();

  expect(await sendMessage({ body: 'a'.repeat(length) })).toMatchObject({
    code: 'VALIDATION_FAILED',
  });
});
