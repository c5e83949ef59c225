import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { createClient } from '../support/clients.ts';
import { createTestApp, START_TIME } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

describe('a new organization', async () => {
  const client = await createClient(testApp);
  const organization = (
    await client.request('POST', '/orgs', { name: 'Acme', timezone: 'Europe/London' })
  ).json();
  client.orgId = organization.id;

  test('has its creator as admin', async () => {
    expect((await client.request('GET', '/me')).json().memberships).toMatchObject([
      { orgId: organization.id, role: 'admin', accepted: true },
    ]);
  });

  test('starts a 14-day trial', async () => {
    const trialEndsAt = new Date(Date.parse(START_TIME) + 14 * DAY_MS).toISOString();

    expect((await client.request('GET', 'subscription')).json()).toMatchObject({
      status: 'trialing',
      trialEndsAt,
    });
  });

  test('has starter types and purposes but no department', async () => {
    const { types, purposes, departments } = await client.getChanges();

    expect([types.length, purposes.length, departments.length]).toEqual([5, 9, 0]);
  });

  test('has every optional rule off', () => {
    expect(organization).toMatchObject({
      requireHostApproval: false,
      securityCanApprove: false,
      photoRequired: false,
      autoCheckoutHour: null,
    });
  });
});

test.each(['Mars/Olympus', '+03:00', ''])('refuses timezone "%s"', async (timezone) => {
  const client = await createClient(testApp);

  const response = await client.request('POST', '/orgs', { name: 'Acme', timezone });

  expect(response.json().fields).toHaveProperty('timezone');
});

test('a member reads the settings that an admin changed', async () => {
  const { admin, host } = await createTestOrganization(testApp);

  await admin.request('PATCH', 'settings', { photoRequired: true, autoCheckoutHour: 0 });

  expect((await host.request('GET', 'settings')).json()).toMatchObject({
    photoRequired: true,
    autoCheckoutHour: 0,
  });
});
