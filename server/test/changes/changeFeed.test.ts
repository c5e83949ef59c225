import { expect, test } from 'vitest';
import { createOrganizationContext } from '../../src/context.ts';
import { runLockedWrite } from '../../src/database/organizationWrite.ts';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization, type TestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

/** Registers and checks out 600 visitors, which is more than one page. */
async function createFinishedVisits({ security, buildWalkIn, buildMutation }: TestOrganization) {
  for (let batchIndex = 0; batchIndex < 6; batchIndex++) {
    const walkIns = Array.from({ length: 100 }, () => buildWalkIn());
    const checkOuts = walkIns.map(({ visitId }) =>
      buildMutation('visit.transition', visitId, { action: 'check_out' }),
    );
    await security.sync(...walkIns, ...checkOuts);
  }
}

function countDistinctVisits(...pages: { visits: { id: string }[] }[]): number {
  return new Set(pages.flatMap(({ visits }) => visits.map(({ id }) => id))).size;
}

test('an increment holds only what changed after the cursor', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  await createVisit();
  const { changeSeq } = await security.getChanges();
  const { id } = await createVisit();

  expect(await security.getChanges(changeSeq)).toMatchObject({
    reset: false,
    visits: [{ id }],
    members: [],
  });
});

test('a write that commits after a poll is returned by the next poll', async () => {
  const { security, orgId, createVisit } = await createTestOrganization(testApp);
  const { id } = await createVisit();
  const { changeSeq } = await security.getChanges();

  const concurrentPoll = await runLockedWrite(
    createOrganizationContext(testApp.app.context, orgId),
    async (write) => {
      await write.transaction.visit.updateMany({
        where: { id },
        data: { company: 'Nordform', changeSeq: write.changeSeq },
      });
      return security.getChanges(changeSeq);
    },
  );

  expect([concurrentPoll, await security.getChanges(concurrentPoll.changeSeq)]).toMatchObject([
    { visits: [] },
    { visits: [{ company: 'Nordform' }] },
  ]);
});

test('a long increment is paged without loss', async () => {
  const organization = await createTestOrganization(testApp);
  const { security } = organization;
  const { changeSeq } = await security.getChanges();
  await createFinishedVisits(organization);

  const firstPage = await security.getChanges(changeSeq);
  const secondPage = await security.getChanges(firstPage.changeSeq);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(countDistinctVisits(firstPage, secondPage)).toBe(600);
});

test('a reset continues its finished visits at /changes/history', async () => {
  const organization = await createTestOrganization(testApp);
  const { security } = organization;
  await createFinishedVisits(organization);

  const snapshot = await security.getChanges();
  const history = await security.request(
    'GET',
    `/changes/history?cursor=${encodeURIComponent(snapshot.historyCursor)}`,
  );

  expect(countDistinctVisits(snapshot, history.json())).toBe(600);
});

test('after 30 days a reset holds open visits but no finished ones', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  const openVisit = await createVisit();
  await security.transitionVisit((await createVisit()).id, 'check_out');
  testApp.clock.advance(31 * DAY_MS);

  expect((await security.getChanges()).visits).toMatchObject([{ id: openVisit.id }]);
});

test('an unknown cursor resets the cache', async () => {
  const { security } = await createTestOrganization(testApp);

  expect((await security.getChanges(1_000_000)).reset).toBe(true);
});

test('a role change resets the cache to what the new role may see', async () => {
  const { admin, security, createVisit } = await createTestOrganization(testApp);
  await createVisit({}, admin);
  const { changeSeq } = await security.getChanges();

  await admin.request('PATCH', `members/${security.membershipId}`, { role: 'user' });

  expect(await security.getChanges(changeSeq)).toMatchObject({ reset: true, visits: [] });
});

test("a host's increment names no visit of anyone else", async () => {
  const { host, createVisit } = await createTestOrganization(testApp);
  const { changeSeq } = await host.getChanges();
  await createVisit();

  expect(await host.getChanges(changeSeq)).toMatchObject({
    visits: [],
    events: [],
    removedVisitIds: [],
  });
});

test('a replaced host is told to remove the visit', async () => {
  const { admin, host, createVisit } = await createTestOrganization(testApp);
  const { id } = await createVisit({ hostUserId: host.userId });
  const { changeSeq } = await host.getChanges();

  await admin.request('PATCH', `visits/${id}`, { hostUserId: admin.userId });

  expect(await host.getChanges(changeSeq)).toMatchObject({ visits: [], removedVisitIds: [id] });
});

test('a new host receives the earlier events of the visit', async () => {
  const { admin, host, createVisit } = await createTestOrganization(testApp);
  const { id } = await createVisit();
  const { changeSeq } = await host.getChanges();

  await admin.request('PATCH', `visits/${id}`, { hostUserId: host.userId });

  expect((await host.getChanges(changeSeq)).events).toMatchObject([
    { kind: 'created' },
    { kind: 'edited' },
  ]);
});
