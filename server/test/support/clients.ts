import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { signAccessToken, verifyAccessToken } from '../../src/modules/auth/tokens.ts';
import type { TestApp } from './testApp.ts';

export type TestClient = Awaited<ReturnType<typeof createClient>>;

export function createEmailAddress(): string {
  return `${randomUUID()}@test.example`;
}

/** A signed-in user on one device. Set `orgId` to choose the active organization. */
export async function createClient({ app }: TestApp, email = createEmailAddress()) {
  const { accessToken, refreshToken } = await createSession(app.context, email);
  const identity = verifyAccessToken(app.context, accessToken);

  const client = {
    email,
    refreshToken,
    userId: identity.userId,
    deviceId: randomUUID() as string,
    orgId: '',
    membershipId: '',
    // Signed per request, so that advancing the clock does not expire it.
    getAccessToken: () => signAccessToken(app.context, identity),
    /** A `path` without a leading slash is relative to `/orgs/:orgId/`. */
    request: (method: InjectOptions['method'], path: string, payload?: object) =>
      app.inject({
        method,
        payload,
        url: path.startsWith('/') ? path : `/orgs/${client.orgId}/${path}`,
        headers: { authorization: `Bearer ${client.getAccessToken()}`, 'x-org-id': client.orgId },
      }),
    getItems: async (path: string) => (await client.request('GET', path)).json().items,
    getVisit: async (visitId: string) => (await client.request('GET', `visits/${visitId}`)).json(),
    getChanges: async (since = 0) =>
      (await client.request('GET', `/changes?since=${since}`)).json(),
    transitionVisit: (visitId: string, action: string, fields = {}) =>
      client.request('POST', `visits/${visitId}/transitions`, { action, ...fields }),
    sync: async (...mutations: object[]) =>
      (await client.request('POST', '/sync', { deviceId: client.deviceId, mutations })).json(),
    uploadFile(path: string, fieldName: string, bytes: Buffer) {
      const form = new FormData();
      form.append(fieldName, new Blob([new Uint8Array(bytes)]), 'upload');
      return client.request('POST', path, form);
    },
  };
  return client;
}
