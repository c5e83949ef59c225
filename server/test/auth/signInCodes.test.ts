import { expect, test, vi } from 'vitest';
import { findSignInCode } from '../../dev/mailbox.ts';
import { MINUTE_MS } from '../../src/time.ts';
import { createClient, createEmailAddress } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';

const testApp = await createTestApp();
const { app, clock, emails, database } = testApp;

const requestCode = (email: string) =>
  app.inject({ method: 'POST', url: '/auth/request-code', payload: { email } });
const verifyCode = (email: string, code: string) =>
  app.inject({ method: 'POST', url: '/auth/verify', payload: { email, code } });

async function receiveCode() {
  const email = createEmailAddress();
  await requestCode(email);
  const code = findSignInCode(emails, email) ?? '';
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('exchanges the emailed code for tokens, ignoring the case of the email', async () => {
  const { email, code } = await receiveCode();

  const response = await verifyCode(` ${email.toUpperCase()} `, code);

  expect(response.json()).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

test('accepts a code only once', async () => {
  const { email, code } = await receiveCode();

  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
});

test('refuses a code after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  clock.advance(10 * MINUTE_MS);

  expect((await verifyCode(email, code)).json().code).toBe('INVALID_CODE');
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong attempts, the correct code gets status %i',
  async (attemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await receiveCode();
    for (let attempt = 0; attempt < attemptCount; attempt++) await verifyCode(email, wrongCode);

    expect((await verifyCode(email, code)).statusCode).toBe(expectedStatus);
  },
);

test('stores a keyed hash instead of the code', async () => {
  const { email } = await receiveCode();

  const { codeHash } = await database.signInCode.findUniqueOrThrow({ where: { email } });

  expect(codeHash).toMatch(/^[0-9a-f]{64}$/);
});

test('refuses a sixth code for one email within 15 minutes', async () => {
  const email = createEmailAddress();
  for (let index = 0; index < 5; index++) await requestCode(email);

  expect((await requestCode(email)).json().code).toBe('RATE_LIMITED');
});

test('sends codes to 300 emails from one address', async () => {
  const responses = await Promise.all(
    Array.from({ length: 300 }, () => requestCode(createEmailAddress())),
  );

  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([204]));
});

test('answers a known and an unknown email alike', async () => {
  const known = await requestCode((await createClient(testApp)).email);
  const unknown = await requestCode(createEmailAddress());

  expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
});

test('reports EMAIL_UNAVAILABLE when the mailer fails', async () => {
  vi.spyOn(app.context.services.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  expect((await requestCode(createEmailAddress())).json()).toMatchObject({
    statusCode: 503,
    code: 'EMAIL_UNAVAILABLE',
  });
});
