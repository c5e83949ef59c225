import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { findFreePort } from '../../dev/findFreePort.ts';
import { buildApp } from '../../src/app.ts';
import type { Config } from '../../src/config.ts';
import { isOutageError } from '../../src/database/isOutageError.ts';
import { createClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';

const testApp = await createTestApp();
const { config, services } = testApp.app.context;

async function buildAppWith(overrides: Partial<Config>) {
  const app = await buildApp({ ...config, LOG_LEVEL: 'silent', ...overrides }, services);
  onTestFinished(() => app.close());
  return app;
}

test('/ready succeeds while PostgreSQL answers', async () => {
  expect((await testApp.app.inject('/ready')).statusCode).toBe(200);
});

describe('while PostgreSQL refuses connections', () => {
  async function buildDisconnectedApp() {
    return buildAppWith({ DATABASE_URL: `postgres://test@127.0.0.1:${await findFreePort()}/test` });
  }

  test.each(['/ready', '/me'])('GET %s answers SERVICE_UNAVAILABLE', async (url) => {
    const app = await buildDisconnectedApp();
    const authorization = `Bearer ${(await createClient(testApp)).getAccessToken()}`;

    const response = await app.inject({ url, headers: { authorization } });

    expect(response.json()).toMatchObject({ statusCode: 503, code: 'SERVICE_UNAVAILABLE' });
  });

  test('/health succeeds', async () => {
    const app = await buildDisconnectedApp();

    expect((await app.inject('/health')).statusCode).toBe(200);
  });
});

test('a connection that ends inside a transaction is an outage', async () => {
  const transaction = testApp.database.$transaction(
    (client) => client.$queryRaw`SELECT pg_terminate_backend(pg_backend_pid())`,
  );

  await expect(transaction).rejects.toSatisfy(isOutageError);
});

test('a failed statement is not an outage', async () => {
  await expect(testApp.database.$queryRaw`SELECT 1 / 0`).rejects.not.toSatisfy(isOutageError);
});

describe('while the event loop delay exceeds its limit', () => {
  async function buildOverloadedApp() {
    const app = await buildAppWith({ MAX_EVENT_LOOP_DELAY_MS: 1000 });
    vi.spyOn(app, 'isUnderPressure').mockReturnValue(true);
    return app;
  }

  test('a request is refused with Retry-After', async () => {
    const response = await (await buildOverloadedApp()).inject('/me');

    expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
  });

  test('/health succeeds', async () => {
    expect((await (await buildOverloadedApp()).inject('/health')).statusCode).toBe(200);
  });
});

test.each([
  { TRUST_PROXY: undefined, expected: '10.0.0.2' },
  { TRUST_PROXY: ['10.0.0.0/8'], expected: '203.0.113.7' },
  { TRUST_PROXY: ['192.168.0.1'], expected: '10.0.0.2' },
])(
  'the client address is $expected with TRUST_PROXY $TRUST_PROXY',
  async ({ TRUST_PROXY, expected }) => {
    const app = await buildAppWith({ TRUST_PROXY });
    app.get('/address', (request) => request.ip);

    const response = await app.inject({
      url: '/address',
      remoteAddress: '10.0.0.2',
      headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' },
    });

    expect(response.body).toBe(expected);
  },
);

test('METRICS_PORT counts requests by route pattern', async () => {
  const port = await findFreePort();
  await (await buildAppWith({ METRICS_PORT: port })).inject('/changes?since=3');

  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();

  expect(metrics).toContain('_count{method="GET",route="/changes",status="401"} 1');
});

test("the API's port serves no metrics", async () => {
  const app = await buildAppWith({ METRICS_PORT: 0 });

  expect((await app.inject('/metrics')).statusCode).toBe(404);
});
