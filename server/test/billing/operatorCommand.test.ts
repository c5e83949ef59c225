import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runSubscriptionCommand } from '../../src/modules/billing/runSubscriptionCommand.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { buildSubscriptionEvent, createBillingTestApp } from './support.ts';

const testApp = await createBillingTestApp();

async function runCommand(commandLine: string): Promise<string> {
  const args = commandLine.split(' ').filter(Boolean);
  const output = await runSubscriptionCommand(testApp.database, args, testApp.clock.getTime());
  await testApp.runJobs();
  return output;
}

test('reactivates an expired organization', async () => {
  const { orgId, admin } = await createTestOrganization(testApp);
  await testApp.sendEvent(buildSubscriptionEvent(orgId, 'expired'));

  await runCommand(`--org ${orgId} --plan Self-hosted --status active`);

  expect((await admin.request('GET', 'subscription')).json()).toMatchObject({
    plan: 'Self-hosted',
    status: 'active',
    writableUntil: null,
  });
});

test('extends a trial to the local start of the --until date', async () => {
  const { orgId, admin } = await createTestOrganization(testApp);

  await runCommand(`--org ${orgId} --plan Trial --status trialing --until 2077-03-01`);

  const { writableUntil } = (await admin.request('GET', 'subscription')).json();
  expect(writableUntil).toBe('2077-03-01T05:00:00.000Z');
});

test('lists the organizations without arguments', async () => {
  const { orgId } = await createTestOrganization(testApp);

  expect(await runCommand('')).toContain(`${orgId}\tNorthwind Labs\tTrial\tactive`);
});

test.each([
  ['--plan Business --status paid', 'status'],
  ['--status active', 'plan'],
  ['--plan Trial --status trialing', '--until is required'],
  [`--plan Business --status active --org ${randomUUID()}`, 'does not exist'],
])(
  'rejects invalid arguments with a message that contains "$1"',
  async (options, expectedMessage) => {
    const { orgId } = await createTestOrganization(testApp);

    await expect(runCommand(`--org ${orgId} ${options}`)).rejects.toThrow(expectedMessage);
  },
);
