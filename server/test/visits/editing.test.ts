import { describe, expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { admin, security, host, addMember, createVisit } = await createTestOrganization(testApp, {
  requireHostApproval: true,
});
const creator = await addMember('user');

describe('while a visit is pending_approval', () => {
  test.each([
    { description: 'clear its host', hostUserId: null },
    { description: 'make themself its host', hostUserId: security.userId },
  ])('a desk member cannot $description', async ({ hostUserId }) => {
    const { id } = await createVisit({ hostUserId: host.userId });

    const response = await security.request('PATCH', `visits/${id}`, { hostUserId });

    expect(response.json().code).toBe('HOST_CHANGE_FORBIDDEN');
  });
});

describe.each([
  ['host', host],
  ['creator', creator],
])('the %s', (_relation, client) => {
  const createRequest = () =>
    createVisit({ initialStatus: 'expected', hostUserId: host.userId }, creator);

  test('edits an expected visit', async () => {
    const { id } = await createRequest();

    const response = await client.request('PATCH', `visits/${id}`, { note: 'Van' });

    expect(response.json().note).toBe('Van');
  });

  test('cannot edit it after check-in', async () => {
    const { id } = await createRequest();
    await security.transitionVisit(id, 'check_in');

    const response = await client.request('PATCH', `visits/${id}`, { note: 'Van' });

    expect(response.json().code).toBe('VISIT_NOT_EDITABLE');
  });
});

test('a desk member edits a checked_out visit', async () => {
  const { id } = await createVisit();
  await security.transitionVisit(id, 'check_out');

  const response = await admin.request('PATCH', `visits/${id}`, { note: 'Van' });

  expect(response.json().note).toBe('Van');
});
