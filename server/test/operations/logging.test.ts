import type { InjectOptions } from 'fastify';
import { afterAll, expect, test, vi } from 'vitest';
import { buildApp } from '../../src/app.ts';
import { serializeError } from '../../src/serializeError.ts';
import { createTestApp } from '../support/testApp.ts';

const VISITOR_NAME = 'Herrera';
const { app: baseApp, database } = await createTestApp();
const { config, services } = baseApp.context;

const logLines: string[] = [];
const app = await buildApp({ ...config, LOG_LEVEL: 'info' }, services, {
  write: (line) => void logLines.push(line),
});
app.get('/failing-query', () => database.$queryRaw`SELECT ${VISITOR_NAME}::text::uuid`);
afterAll(() => app.close());

async function getRequestLog(request: string | InjectOptions): Promise<string> {
  const { headers } = await app.inject(request);
  return logLines.filter((line) => line.includes(String(headers['x-request-id']))).join('');
}

test('logs a request as one line with its route pattern and status', async () => {
  const log = await getRequestLog('/changes?since=1');

  expect(JSON.parse(log)).toMatchObject({
    req: { method: 'GET', url: '/changes' },
    statusCode: 401,
  });
});

test.each([`/changes?search=${VISITOR_NAME}`, `/${VISITOR_NAME}`, '/failing-query'])(
  'logs no visitor name for GET %s',
  async (url) => {
    const log = await getRequestLog(url);

    expect(log).toContain('request completed');
    expect(log).not.toContain(VISITOR_NAME);
  },
);

test('logs the SQLSTATE of a failed query', async () => {
  expect(await getRequestLog('/failing-query')).toContain('22P02');
});

test('logs the error code when a sign-in email cannot be sent', async () => {
  const smtpError = Object.assign(new Error('Invalid login'), { code: 'EAUTH' });
  vi.spyOn(services.mailer, 'send').mockRejectedValueOnce(smtpError);

  const log = await getRequestLog({
    method: 'POST',
    url: '/auth/request-code',
    payload: { email: 'dana@test.example' },
  });

  expect(log).toContain('EAUTH');
});

test('keeps the codes of an SMTP error and drops its recipient', () => {
  const error = Object.assign(new Error('550 <tomas@test.example> unknown'), {
    code: 'EENVELOPE',
    responseCode: 550,
    rejected: ['tomas@test.example'],
  });

  expect(serializeError(error)).toEqual({
    type: 'Error',
    message: 'Error EENVELOPE 550',
    stack: expect.not.stringContaining('tomas'),
  });
});

test('drops a message line that looks like a stack frame', () => {
  const error = new Error(`invalid note:\n  at ${VISITOR_NAME}`);

  expect(serializeError(error).stack).not.toContain(VISITOR_NAME);
});

test("returns a proxy's hexadecimal request id", async () => {
  const headers = { 'x-request-id': '0123456789abcdef0123456789abcdef' };

  expect((await app.inject({ url: '/health', headers })).headers).toMatchObject(headers);
});

test('replaces a request id that is free text', async () => {
  const response = await app.inject({ url: '/health', headers: { 'x-request-id': VISITOR_NAME } });

  expect(response.headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
});
