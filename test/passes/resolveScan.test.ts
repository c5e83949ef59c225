import { randomUUID } from 'node:crypto';
import { resolveScan } from '../../src/features/passes/services/resolveScan';
import { formatScanCode, type ScanCode } from '../../src/shared/api/generated/passRules';
import type { Visit } from '../../src/shared/api/types';
import { runSql } from '../support/apiFixtures';
import { createDeskFixture } from '../support/testDevice';

let desk: Awaited<ReturnType<typeof createDeskFixture>>;
beforeEach(async () => {
  desk = await createDeskFixture();
});

function createPass(): Promise<Visit & { passToken: string }> {
  return desk.createVisit({ initialStatus: 'expected' });
}

function scanCode(code: Partial<ScanCode>) {
  const text = formatScanCode({ kind: 'pass', orgId: desk.orgId, token: randomUUID(), ...code });
  return desk.device.store.dispatch(resolveScan(text));
}

test('finds a synced pass offline', async () => {
  const { id, passToken } = await createPass();
  await desk.device.syncQueues();
  await desk.device.setNetwork('offline');

  expect(await scanCode({ token: passToken })).toMatchObject({ visit: { id } });
});

test('finds a pass that is newer than the last sync', async () => {
  const { id, passToken } = await createPass();

  expect(await scanCode({ token: passToken })).toMatchObject({ visit: { id } });
});

test('requests from the server a pass that the device does not hold', async () => {
  const { id, passToken } = await createPass();
  // With changeSeq 0, /changes never sends the visit.
  await runSql(`UPDATE visits SET status = 'cancelled', "changeSeq" = 0 WHERE id = $1`, [id]);

  expect(await scanCode({ token: passToken })).toMatchObject({
    visit: { id, status: 'cancelled' },
  });
});

test("recognizes another organization's pass offline", async () => {
  await desk.device.setNetwork('offline');

  expect(await scanCode({ orgId: randomUUID() })).toEqual({ refusal: 'otherOrganization' });
});

test.each([
  { network: 'online', refusal: 'unknown' },
  { network: 'offline', refusal: 'unknownOffline' },
] as const)(
  'returns $refusal for an unknown token while $network',
  async ({ network, refusal }) => {
    await desk.device.setNetwork(network);

    expect(await scanCode({})).toEqual({ refusal });
  },
);

test('refuses a code that Gatebook did not issue', async () => {
  expect(await desk.device.store.dispatch(resolveScan('https://example.com'))).toEqual({
    refusal: 'unreadable',
  });
});

test('returns unknown for the badge of an erased visit that the device does not hold', async () => {
  const { id } = await desk.createVisit();
  await runSql(`UPDATE visits SET "anonymizedAt" = now(), "changeSeq" = 0 WHERE id = $1`, [id]);

  expect(await scanCode({ kind: 'badge', token: id })).toEqual({ refusal: 'unknown' });
});
