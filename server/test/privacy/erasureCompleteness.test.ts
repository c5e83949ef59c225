import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization, type TestOrganization } from '../support/testOrganization.ts';
import { findTablesContaining } from './findTablesContaining.ts';

const PERSONAL_DETAILS = ['Quillfeather', '2025550198', 'Brightmoor'];

const testApp = await createTestApp();

/** Names one person in a note, a message, reasons, a roll call and an export. Returns visit ids. */
async function createFinishedVisits(organization: TestOrganization): Promise<string[]> {
  const { admin, security, host, buildWalkIn, buildMutation } = organization;
  const person = {
    name: 'Zelda Quillfeather',
    phone: '+12025550198',
    company: 'Brightmoor',
    visitorEmail: 'quillfeather@test.example',
    note: 'Ms Quillfeather needs a ramp',
    hostUserId: host.userId,
  };
  const [admitted, declined] = [buildWalkIn(person), buildWalkIn(person)];
  const buildTransition = (visitId: string, action: string) =>
    buildMutation('visit.transition', visitId, { action, reason: 'Quillfeather called' });
  await security.sync(
    admitted,
    declined,
    buildMutation('message.create', admitted.visitId, { body: 'Quillfeather is at the desk' }),
  );
  await host.sync(
    buildTransition(admitted.visitId, 'approve'),
    buildTransition(declined.visitId, 'decline'),
  );
  const rollCall = { rollCallId: randomUUID(), visitIds: [admitted.visitId] };
  await security.sync(
    buildMutation('roll_call.start', null, rollCall),
    buildTransition(admitted.visitId, 'check_out'),
  );
  expect(await testApp.database.rollCall.count()).toBe(1);
  await admin.request('GET', 'log-export?search=Quillfeather');
  return [admitted.visitId, declined.visitId];
}

test("an erasure leaves the person's details in no table", async () => {
  const organization = await createTestOrganization(testApp, { requireHostApproval: true });
  const visitIds = await createFinishedVisits(organization);
  expect(await findTablesContaining(testApp.database, PERSONAL_DETAILS)).toEqual([
    'public.messages',
    'public.notifications',
    'public.visit_events',
    'public.visits',
  ]);

  await organization.admin.request('POST', 'erasures', { visitIds });

  expect(await findTablesContaining(testApp.database, PERSONAL_DETAILS)).toEqual([]);
});
