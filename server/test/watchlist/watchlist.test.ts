import { describe, expect, test } from 'vitest';
import { connectSocket } from '../support/sockets.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization, type TestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const apiUrl = await testApp.listen();
const ENTRY_FIELDS = { name: 'Tomás Herrera', phone: '+12025550101', reason: 'Threatened staff' };

async function createEntry({ admin }: TestOrganization) {
  return (await admin.request('POST', 'watchlist', ENTRY_FIELDS)).json();
}

/** The mutations of a security member who admits a matching walk-in for the host. */
function buildAdmission(organization: TestOrganization, entryId: string) {
  const walkIn = organization.buildWalkIn({ hostUserId: organization.host.userId });
  const payload = { visitId: walkIn.visitId, entryIds: [entryId], decision: 'admitted' };
  return { decision: organization.buildMutation('watchlist.decide', null, payload), walkIn };
}

async function createFixture() {
  const organization = await createTestOrganization(testApp);
  const entry = await createEntry(organization);
  return { ...organization, entry, ...buildAdmission(organization, entry.id) };
}

describe('an entry', () => {
  test('reaches a desk through the change feed', async () => {
    const { security, entry } = await createFixture();

    expect((await security.getChanges()).desk.watchlistEntries).toEqual([entry]);
  });

  test('makes a connected desk read the change feed', async () => {
    const organization = await createTestOrganization(testApp);
    const { events } = await connectSocket(apiUrl, organization.security);

    await createEntry(organization);

    await expect.poll(() => events).toMatchObject([{ name: 'org:changed' }]);
  });

  test('reaches a desk again after an edit', async () => {
    const { admin, security, entry } = await createFixture();
    const { changeSeq } = await security.getChanges();

    await admin.request('PATCH', `watchlist/${entry.id}`, { phone: null });

    expect((await security.getChanges(changeSeq)).desk.watchlistEntries).toEqual([
      { ...entry, phone: null },
    ]);
  });

  test('is removed from a desk when it is deleted', async () => {
    const { admin, security, entry } = await createFixture();
    const { changeSeq } = await security.getChanges();

    await admin.request('DELETE', `watchlist/${entry.id}`);

    expect((await security.getChanges(changeSeq)).desk).toMatchObject({
      watchlistEntries: [],
      removedWatchlistEntryIds: [entry.id],
    });
  });

  test('leaves no personal data in the database when it is deleted', async () => {
    const { admin, entry, orgId } = await createFixture();

    await admin.request('DELETE', `watchlist/${entry.id}`);

    const rows = [
      await testApp.database.watchlistEntry.findMany({ where: { orgId } }),
      await testApp.database.auditEntry.findMany({ where: { orgId } }),
    ];
    expect(JSON.stringify(rows)).not.toMatch(/Herrera|2025550101|Threatened/);
  });

  test('has an audit entry for each change', async () => {
    const { admin, entry } = await createFixture();
    await admin.request('PATCH', `watchlist/${entry.id}`, { reason: 'Court order' });
    await admin.request('DELETE', `watchlist/${entry.id}`);

    const rows = await testApp.database.auditEntry.findMany({ where: { targetId: entry.id } });

    expect(rows.map(({ action }) => action).sort()).toEqual([
      'watchlist.create',
      'watchlist.delete',
      'watchlist.update',
    ]);
  });
});

describe('a decision', () => {
  test('is listed once for admins, with the name from the visit', async () => {
    const { admin, security, decision, walkIn } = await createFixture();

    await security.sync(decision, walkIn);
    await security.sync(decision, walkIn);

    expect(await admin.getItems('watchlist-decisions')).toMatchObject([
      { decision: 'admitted', visitorName: 'Tomás Herrera', actorId: security.userId },
    ]);
  });

  test('to refuse a walk-in is recorded without a visit', async () => {
    const { admin, security, decision } = await createFixture();

    await security.sync({ ...decision, payload: { ...decision.payload, decision: 'refused' } });

    expect(await admin.getItems('watchlist-decisions')).toMatchObject([
      { decision: 'refused', visitorName: null },
    ]);
  });

  test('notifies admins', async () => {
    const { admin, security, decision } = await createFixture();

    await security.sync(decision);

    expect(await admin.getItems('notifications')).toMatchObject([
      { content: { template: 'watchlist_match', actorName: 'Victor Reyes' } },
    ]);
  });
});

describe('role user', () => {
  const WATCHLIST_PATTERN = /watchlist|Threatened|2025550101/i;

  test('cannot record a decision', async () => {
    const { host, decision } = await createFixture();

    expect((await host.sync(decision)).results).toMatchObject([{ code: 'FORBIDDEN' }]);
  });

  test('reads nothing of the watchlist when their visitor matches', async () => {
    const { host, security, decision, walkIn } = await createFixture();
    const { changeSeq } = await host.getChanges();
    await security.sync(decision, walkIn);

    const responses = [
      await host.getChanges(),
      await host.getChanges(changeSeq),
      await host.sync(),
      await host.getVisit(walkIn.visitId),
      await host.getItems(`visits/${walkIn.visitId}/events`),
      await host.getItems('notifications'),
    ];

    expect(JSON.stringify(responses)).not.toMatch(WATCHLIST_PATTERN);
  });

  test("receives only the check-in's own socket events", async () => {
    const organization = await createTestOrganization(testApp);
    const { events } = await connectSocket(apiUrl, organization.host);
    const { decision, walkIn } = buildAdmission(organization, (await createEntry(organization)).id);

    await organization.security.sync(decision, walkIn);

    await expect
      .poll(() => events.map(({ name }) => name).sort())
      .toEqual(['notification:new', 'visit:updated']);
    expect(JSON.stringify(events)).not.toMatch(WATCHLIST_PATTERN);
  });

  test('loses the watchlist notifications that they received as an admin', async () => {
    const { admin, security, addMember, decision } = await createFixture();
    const formerAdmin = await addMember('admin');
    await security.sync(decision);

    await admin.request('PATCH', `members/${formerAdmin.membershipId}`, { role: 'user' });

    expect(JSON.stringify(await formerAdmin.getChanges())).not.toMatch(WATCHLIST_PATTERN);
  });
});
