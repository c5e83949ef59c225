import { randomUUID } from 'node:crypto';
import { createClient, type TestClient } from './clients.ts';
import type { TestApp } from './testApp.ts';

export type TestOrganization = Awaited<ReturnType<typeof createTestOrganization>>;

/** An organization with one department and an admin, a security member and a host. */
export async function createTestOrganization(testApp: TestApp, settings: object = {}) {
  const admin = await createClient(testApp);
  const orgId: string = (
    await admin.request('POST', '/orgs', { name: 'Northwind Labs', timezone: 'America/New_York' })
  ).json().id;
  admin.orgId = orgId;
  admin.membershipId = (
    await admin.request('PATCH', '/me', { displayName: 'Dana Okafor' })
  ).json().memberships[0].id;
  await admin.request('PATCH', 'settings', settings);
  // An active subscription lets a test move the clock past the end of the trial.
  await testApp.database.subscription.update({
    where: { orgId },
    data: { status: 'active', trialEndsAt: null },
  });

  const departmentId: string = (
    await admin.request('POST', 'departments', { name: 'Facilities' })
  ).json().id;
  const typeId: string = (await admin.getItems('types'))[0].id;
  const purposeId: string = (await admin.getItems('purposes'))[0].id;

  async function addMember(role: string, fields: object = {}): Promise<TestClient> {
    const client = await createClient(testApp);
    client.orgId = orgId;
    client.membershipId = (
      await admin.request('POST', 'members', { email: client.email, role, ...fields })
    ).json().id;
    await client.request('POST', `/me/invitations/${client.membershipId}/accept`);
    return client;
  }

  const security = await addMember('security', { name: 'Victor Reyes' });
  const host = await addMember('user', { name: 'Anika Shah' });

  function buildVisitFields(fields: object = {}) {
    return {
      initialStatus: 'checked_in',
      name: 'Tomás Herrera',
      phone: '+12025550177',
      typeId,
      purposeId,
      departmentId,
      ...fields,
    };
  }

  function buildMutation<VisitId extends string | null>(
    type: string,
    visitId: VisitId,
    payload: object,
    envelope: object = {},
  ) {
    return {
      id: randomUUID(),
      timestamp: testApp.clock.getTime().toISOString(),
      type,
      visitId,
      payload,
      ...envelope,
    };
  }

  return {
    orgId,
    admin,
    security,
    host,
    departmentId,
    typeId,
    purposeId,
    addMember,
    buildVisitFields,
    buildMutation,
    buildWalkIn: (fields: object = {}, envelope: object = {}) =>
      buildMutation('visit.create', randomUUID(), buildVisitFields(fields), envelope),
    async expireSubscription() {
      await testApp.database.subscription.update({
        where: { orgId },
        data: { status: 'expired', endedAt: testApp.clock.getTime() },
      });
    },
    /** A walk-in by the security member, unless `fields` or `client` say otherwise. */
    async createVisit(fields: object = {}, client = security) {
      const response = await client.request('POST', 'visits', buildVisitFields(fields));
      if (response.statusCode !== 201) throw new Error(`POST visits returned ${response.body}`);
      return response.json();
    },
  };
}
