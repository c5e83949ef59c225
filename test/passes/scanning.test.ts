import { randomUUID } from 'node:crypto';
import { getScanOutcome } from '../../src/features/passes/services/getScanOutcome';
import { resolveScan } from '../../src/features/passes/services/resolveScan';
import { formatScanCode, type ScanCode } from '../../src/shared/api/generated/passRules';
import type { Visit } from '../../src/shared/api/types';
import { closeSession } from '../../src/store/session/closeSession';
import { requestSignInCode, signIn } from '../../src/store/session/openSession';
import { createStore, type AppStore } from '../../src/store/store';
import { requestSync } from '../../src/store/sync/syncThunks';
import {
  createTestOrganization,
  readSignInCode,
  runSql,
  type TestOrganization,
} from '../support/apiFixtures';
import { startNetworkProxy, type NetworkProxy } from '../support/networkProxy';
import { getServerAddresses } from '../support/temporaryServer';
import { createTestServices } from '../support/testServices';

let organization: TestOrganization;
let network: NetworkProxy;
let store: AppStore;

async function createPass(): Promise<Visit & { passToken: string }> {
  return organization.createVisit({ initialStatus: 'expected' });
}

async function setOnline(isOnline: boolean): Promise<void> {
  network.setMode(isOnline ? 'online' : 'offline');
  await store.dispatch(requestSync());
}

function scanCode(code: Partial<ScanCode>) {
  const text = formatScanCode({
    kind: 'pass',
    orgId: organization.orgId,
    token: randomUUID(),
    ...code,
  });
  return store.dispatch(resolveScan(text));
}

describe('resolveScan', () => {
  beforeAll(async () => {
    organization = await createTestOrganization();
    network = await startNetworkProxy(getServerAddresses().apiUrl);
    store = createStore(createTestServices({ apiUrl: network.apiUrl }).services);
    const { email } = organization.security;
    await store.dispatch(requestSignInCode(email));
    await store.dispatch(signIn(email, await readSignInCode(email)));
  });
  beforeEach(() => setOnline(true));
  afterAll(async () => {
    await store.dispatch(closeSession());
    await network.close();
  });

  test('finds a synced pass offline', async () => {
    const { id, passToken } = await createPass();
    await store.dispatch(requestSync());
    await setOnline(false);

    expect(await scanCode({ token: passToken })).toMatchObject({ visit: { id } });
  });

  test('finds a pass that is newer than the last sync', async () => {
    const { id, passToken } = await createPass();

    expect(await scanCode({ token: passToken })).toMatchObject({ visit: { id } });
  });

  test('asks the server for a pass that the device does not hold', async () => {
    const { id, passToken } = await createPass();
    // With changeSeq 0, /changes never sends the visit.
    await runSql(`UPDATE visits SET status = 'cancelled', "changeSeq" = 0 WHERE id = $1`, [id]);

    expect(await scanCode({ token: passToken })).toMatchObject({
      visit: { id, status: 'cancelled' },
    });
  });

  test("recognizes another organization's pass offline", async () => {
    await setOnline(false);

    expect(await scanCode({ orgId: randomUUID() })).toEqual({ refusal: 'otherOrganization' });
  });

  test.each([
    { isOnline: true, refusal: 'unknown' },
    { isOnline: false, refusal: 'unknownOffline' },
  ])('answers $refusal for an unknown token', async ({ isOnline, refusal }) => {
    await setOnline(isOnline);

    expect(await scanCode({})).toEqual({ refusal });
  });

  test('refuses a code that Gatebook did not issue', async () => {
    expect(await store.dispatch(resolveScan('https://example.com'))).toEqual({
      refusal: 'unreadable',
    });
  });
});

describe('getScanOutcome at 22:00 in New York', () => {
  const now = Date.parse('2077-01-12T03:00:00.000Z');

  test.each([
    ['pass', 'expected', '2077-01-11T14:00:00.000Z', 'ready'],
    ['pass', 'expected', '2077-01-12T14:00:00.000Z', 'otherDay'],
    ['pass', 'expected', null, 'ready'],
    ['pass', 'pending_approval', null, 'waiting'],
    ['pass', 'checked_in', null, 'passOnSite'],
    ['pass', 'checked_out', null, 'passUsed'],
    ['pass', 'cancelled', null, 'cancelled'],
    ['pass', 'declined', null, 'declined'],
    ['badge', 'checked_in', null, 'badgeOnSite'],
    ['badge', 'checked_out', null, 'badgeCheckedOut'],
  ] as const)(
    'a %s with status %s and expectedAt %s is %s',
    (kind, status, expectedAt, expected) => {
      expect(getScanOutcome(kind, { status, expectedAt }, 'America/New_York', now)).toBe(expected);
    },
  );
});
