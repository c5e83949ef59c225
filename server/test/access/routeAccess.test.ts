import { randomUUID } from 'node:crypto';
import Fastify, { type InjectOptions } from 'fastify';
import { describe, expect, test } from 'vitest';
import { registerAuthentication } from '../../src/plugins/authentication.ts';
import { ROLES } from '../../src/rules/visitRules.ts';
import { createImage } from '../support/images.ts';
import { API_ROUTES } from '../support/openApi.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const target = await createTestOrganization(testApp);
const foreignMember = (await createTestOrganization(testApp)).admin;
const visit = await target.createVisit({
  name: 'Confidential Visitor',
  hostUserId: target.host.userId,
});
const photo = await createImage().jpeg().toBuffer();
const { photoKey } = (
  await target.security.uploadFile(`/visits/${visit.id}/photo`, 'photo', photo)
).json();
const invitation = (
  await target.admin.request('POST', 'members', { email: 'invited@test.example', role: 'user' })
).json();
const [notification] = await target.host.getItems('notifications');

const ITEM_IDS: Record<string, string> = {
  departments: target.departmentId,
  types: target.typeId,
  purposes: target.purposeId,
  members: invitation.id,
  invitations: invitation.id,
  notifications: notification.id,
  visits: visit.id,
  photos: photoKey,
};

const protectedRoutes = API_ROUTES.filter(({ access }) => access !== 'public');
const memberRoutes = API_ROUTES.filter(({ access }) => Array.isArray(access));

/** Fills each path parameter with a record of the target organization. */
function buildUrl(path: string, orgId: string): string {
  return path
    .replace('{orgId}', orgId)
    .replace(
      /([\w-]+)\/\{\w+\}/g,
      (_match, collection) => `${collection}/${ITEM_IDS[collection] ?? randomUUID()}`,
    );
}

function buildBody(method: InjectOptions['method']) {
  return method === 'GET' ? undefined : {};
}

describe('a member of another organization', () => {
  test.each(memberRoutes)('gets 404 from $method $path', async ({ method, path }) => {
    const response = await testApp.app.inject({
      method,
      url: buildUrl(path, target.orgId),
      payload: buildBody(method),
      headers: {
        authorization: `Bearer ${foreignMember.getAccessToken()}`,
        'x-org-id': target.orgId,
      },
    });

    expect(response.json()).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
  });

  test.each(protectedRoutes.filter(({ path }) => /\{(?!orgId)/.test(path)))(
    'cannot reach a foreign id through their own organization at $method $path',
    async ({ method, path }) => {
      const response = await foreignMember.request(
        method,
        buildUrl(path, foreignMember.orgId),
        buildBody(method),
      );

      expect([400, 404, 415]).toContain(response.statusCode);
    },
  );

  test.each(protectedRoutes.filter(({ method }) => method === 'GET'))(
    'reads no foreign record from GET $path',
    async ({ path }) => {
      const response = await foreignMember.request('GET', buildUrl(path, foreignMember.orgId));

      expect(response.body).not.toMatch(new RegExp(`${target.orgId}|${visit.name}`));
    },
  );

  test('cannot change a foreign visit through /sync', async () => {
    const { results } = await foreignMember.sync(
      target.buildMutation('visit.transition', visit.id, { action: 'check_out' }),
    );

    expect(results[0].code).toBe('NOT_FOUND');
  });

  test('cannot attach a photo to a foreign visit', async () => {
    const response = await foreignMember.uploadFile(`/visits/${visit.id}/photo`, 'photo', photo);

    expect(response.statusCode).toBe(404);
  });

  test('cannot register a visit with a foreign department', async () => {
    const { results } = await foreignMember.sync(target.buildWalkIn());

    expect(results[0].code).toBe('INVALID_REFERENCE');
  });
});

test.each(protectedRoutes)('$method $path requires an access token', async ({ method, path }) => {
  const response = await testApp.app.inject({ method, url: buildUrl(path, target.orgId) });

  expect(response.statusCode).toBe(401);
});

const clientsByRole = { admin: target.admin, security: target.security, user: target.host };
const refusedCalls = memberRoutes.flatMap((route) =>
  ROLES.filter((role) => !route.access.includes(role)).map((role) => ({ ...route, role })),
);

test.each(refusedCalls)('$method $path refuses role $role', async ({ method, path, role }) => {
  const response = await clientsByRole[role].request(
    method,
    buildUrl(path, target.orgId),
    buildBody(method),
  );

  expect(response.json().code).toBe('FORBIDDEN');
});

test('a route without config.access cannot be registered', () => {
  const app = Fastify();
  registerAuthentication(app);

  expect(() => app.get('/unguarded', () => 'ok')).toThrow('declares no config.access');
});
