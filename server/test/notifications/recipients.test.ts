import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { listTemplates } from './support.ts';

const testApp = await createTestApp();

async function createWaitingVisit() {
  const organization = await createTestOrganization(testApp, { requireHostApproval: true });
  const { addMember, createVisit, departmentId, host } = organization;
  const colleague = await addMember('user', { departmentId });
  return { ...organization, colleague, visit: await createVisit({ hostUserId: host.userId }) };
}

test('an arrival notifies the host and the department, and nobody else', async () => {
  const { admin, security, host, addMember, departmentId, createVisit } =
    await createTestOrganization(testApp);
  const colleague = await addMember('user', { departmentId });

  await createVisit({ hostUserId: host.userId });

  const actual = await Promise.all([host, colleague, security, admin].map(listTemplates));
  expect(actual).toEqual([['visitor_arrived'], ['department_arrival'], [], []]);
});

test('the actor is notified of an arrival when they are its host', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);

  await createVisit({ hostUserId: security.userId });

  expect(await listTemplates(security)).toEqual(['visitor_arrived']);
});

test.each([
  {
    action: 'approve',
    expected: [['approval_needed'], ['visit_approved'], ['department_arrival']],
  },
  { action: 'decline', expected: [['approval_needed'], ['visit_declined'], []] },
])('$action gives host, desk and department $expected', async ({ action, expected }) => {
  const { host, security, colleague, visit } = await createWaitingVisit();

  await host.transitionVisit(visit.id, action);

  expect(await Promise.all([host, security, colleague].map(listTemplates))).toEqual(expected);
});

test("a host's message notifies the desk and not the department", async () => {
  const { host, security, colleague, visit } = await createWaitingVisit();

  await host.request('POST', `visits/${visit.id}/messages`, { body: 'On my way' });

  expect(await Promise.all([security, colleague].map(listTemplates))).toEqual([['message'], []]);
});

test('a reassignment asks the new host for approval', async () => {
  const { security, colleague, visit } = await createWaitingVisit();

  await security.request('PATCH', `visits/${visit.id}`, { hostUserId: colleague.userId });

  expect(await listTemplates(colleague)).toEqual(['approval_needed']);
});
