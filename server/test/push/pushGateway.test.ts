import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createPushGateway } from '../../src/adapters/pushGateway.ts';

const TOKEN = '0123456789abcdef0123456789abcdef';
const target = { orgId: 'org', userId: 'user', notificationId: 'notification', visitId: 'visit' };
const payload = { title: 'Tomás Herrera has arrived', body: '10:00 AM', badge: 2, target };

/** A loopback server that answers as Gorush does in sync mode. */
async function startFakeGorush({ error = '', counts = 1, statusCode = 200 } = {}) {
  const notifications: object[] = [];
  const server = Fastify({ forceCloseConnections: true });
  server.post<{ Body: { notifications: object[] } }>('/api/push', ({ body }, reply) => {
    notifications.push(...body.notifications);
    const logs = error ? [{ type: 'failed-push', token: '**********', error }] : [];
    return reply.code(statusCode).send({ success: 'ok', counts, logs });
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  const gateway = createPushGateway({
    PUSH_GATEWAY_URL: `${url}/`,
    PUSH_IOS_TOPIC: 'app.gatebook',
  });
  return {
    notifications,
    sendPush: (platform: 'ios' | 'android' = 'ios') =>
      gateway?.send({ userId: 'user', token: TOKEN, platform }, payload),
  };
}

test.each([
  { platform: 'ios', fields: { platform: 1, topic: 'app.gatebook', push_type: 'alert', badge: 2 } },
  {
    platform: 'android',
    fields: { platform: 2, android: { notification: { channel_id: 'visitors' } } },
  },
] as const)(
  'sends the $platform request with the target under data.body',
  async ({ platform, fields }) => {
    const { notifications, sendPush } = await startFakeGorush();

    await sendPush(platform);

    expect(notifications).toEqual([
      {
        tokens: [TOKEN],
        title: payload.title,
        message: payload.body,
        priority: 'high',
        sound: 'default',
        data: { body: target },
        ...fields,
      },
    ]);
  },
);

test.each([
  { response: {}, expected: 'sent' },
  { response: { counts: 0 }, expected: 'platform_disabled' },
  { response: { error: 'Unregistered' }, expected: 'invalid_token' },
  { response: { error: 'BadDeviceToken' }, expected: 'invalid_token' },
  { response: { error: 'Requested entity was not found.' }, expected: 'invalid_token' },
])('response $response gives $expected', async ({ response, expected }) => {
  const { sendPush } = await startFakeGorush(response);

  expect(await sendPush()).toBe(expected);
});

test.each([{ statusCode: 503 }, { error: 'TooManyRequests' }, { error: 'DeviceTokenNotForTopic' }])(
  'response %j rejects, so that the job retries',
  async (response) => {
    const { sendPush } = await startFakeGorush(response);

    await expect(sendPush()).rejects.toThrow();
  },
);

test('an error message omits the token', async () => {
  const { sendPush } = await startFakeGorush({ error: `Post "/3/device/${TOKEN}": EOF` });

  await expect(sendPush()).rejects.toThrow('/3/device/<token>');
});
