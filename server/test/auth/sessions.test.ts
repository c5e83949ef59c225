import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.ts';
import { createClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';

const testApp = await createTestApp();
const { app, clock } = testApp;

const refreshSession = (refreshToken: string) =>
  app.inject({ method: 'POST', url: '/auth/refresh', payload: { refreshToken } });

test('refuses an access token after 15 minutes', async () => {
  const accessToken = (await createClient(testApp)).getAccessToken();
  clock.advance(15 * MINUTE_MS + 1000);

  const response = await app.inject({
    url: '/me',
    headers: { authorization: `Bearer ${accessToken}` },
  });

  expect(response.json().code).toBe('UNAUTHENTICATED');
});

test('accepts a repeated refresh whose first response was lost', async () => {
  const { refreshToken } = await createClient(testApp);
  await refreshSession(refreshToken);

  expect((await refreshSession(refreshToken)).statusCode).toBe(200);
});

test('revokes the session when a token is reused after its successor', async () => {
  const { refreshToken: firstToken } = await createClient(testApp);
  const secondToken = (await refreshSession(firstToken)).json().refreshToken;
  const thirdToken = (await refreshSession(secondToken)).json().refreshToken;

  await refreshSession(firstToken);

  expect((await refreshSession(thirdToken)).statusCode).toBe(401);
});

test('sign-out invalidates the access token at once', async () => {
  const client = await createClient(testApp);

  await client.request('POST', '/auth/sign-out', { refreshToken: client.refreshToken });

  expect((await client.request('GET', '/me')).statusCode).toBe(401);
});
