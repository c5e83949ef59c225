import * as fc from 'fast-check';
import { createHttpClient } from '../../src/shared/api/httpClient';
import { createAuthenticatedClient } from '../../src/store/session/authenticatedClient';
import { deleteRejectedMutation } from '../../src/store/sync/resolveRejections';
import {
  createTestOrganization,
  runSql,
  type TestAccount,
  type TestOrganization,
} from '../support/apiFixtures';
import { getServerAddresses } from '../support/temporaryServer';
import {
  assertAppliedOnce,
  assertBadgesConsecutive,
  assertCheckOutFinal,
  assertDecisionsRecordedOnce,
  assertDevicesEqualServer,
  assertLatestEditWins,
  assertQueuesAccounted,
  assertRollCallsEqualServer,
} from './property/invariants';
import { clockErrorArbitrary, OPERATIONS, stepArbitrary } from './property/operations';
import {
  createSimulatedDevice,
  type SimulatedDevice,
  type SimulatedUser,
} from './property/simulatedDevice';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 15_000;
/** In foreign key order. */
const SEQUENCE_TABLES = [
  'roll_calls',
  'watchlist_decisions',
  'notifications',
  'messages',
  'visit_events',
  'mutation_results',
  'visits',
];

/** Routes `account.request` through the app's client too, because a long run outlasts a token. */
async function createUser(account: TestAccount, isDesk: boolean): Promise<SimulatedUser> {
  const { sendRequest } = createAuthenticatedClient({
    sendPublicRequest: createHttpClient(getServerAddresses().apiUrl),
    tokens: account.tokens,
    saveTokens: async () => {},
    onFailure() {},
  });
  account.request = (method, path, data) =>
    sendRequest({
      method,
      data,
      url: path.startsWith('/') ? path : `/orgs/${account.orgId}/${path}`,
      headers: { 'X-Org-Id': account.orgId },
    });
  await account.request('PATCH', '/me', { notificationsOn: false });
  return { userId: account.userId, isDesk, sendRequest };
}

async function resetOrganization({ orgId, admin }: TestOrganization): Promise<void> {
  await runSql(
    SEQUENCE_TABLES.map((table) => `DELETE FROM ${table} WHERE "orgId" = '${orgId}'`).join('; '),
  );
  await admin.request('PATCH', 'settings', { requireHostApproval: false });
}

/** The second round delivers what the later devices of the first one sent. */
async function syncAllDevices(devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) device.state.isOffline = false;
  for (const device of [...devices, ...devices.slice(0, -1)]) await device.syncRecords();
}

async function discardRejectedMutations(devices: SimulatedDevice[]): Promise<void> {
  for (const { context, orgId, listQueue } of devices) {
    for (const { position } of await listQueue())
      await deleteRejectedMutation(context, orgId, position);
    expect(await listQueue()).toEqual([]);
  }
}

test(
  'three devices converge on the server, and no accepted mutation is lost or applied twice',
  async () => {
    const organization = await createTestOrganization({ settings: { securityCanApprove: true } });
    const { orgId, admin, security, host } = organization;
    const users = [
      await createUser(security, true),
      await createUser(admin, true),
      await createUser(host, false),
    ];

    const property = fc.asyncProperty(
      fc.array(clockErrorArbitrary, { minLength: users.length, maxLength: users.length }),
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      async (clockErrors, steps) => {
        await resetOrganization(organization);
        // Every device starts with this visit, so that short sequences conflict too.
        const { id: sharedVisitId } = await organization.createVisit({
          name: 'Visitor',
          initialStatus: 'expected',
          hostUserId: host.userId,
        });
        const devices = await Promise.all(
          users.map((user, index) => createSimulatedDevice(user, orgId, clockErrors[index] ?? 0)),
        );
        try {
          await Promise.all(devices.map((device) => device.syncRecords()));
          for (const { operationName, deviceIndex, ...choices } of steps) {
            const device = devices[deviceIndex];
            if (device)
              await OPERATIONS[operationName].run({ device, devices, organization, ...choices });
          }
          await syncAllDevices(devices);

          const outcome = {
            devices,
            sharedVisitId,
            watchlistDecisions: (await admin.request('GET', 'watchlist-decisions')).items,
            server: await admin.request('GET', '/changes'),
          };
          await assertQueuesAccounted(outcome);
          assertAppliedOnce(outcome);
          assertLatestEditWins(outcome);
          assertCheckOutFinal(outcome);
          assertBadgesConsecutive(outcome);
          assertDecisionsRecordedOnce(outcome);
          await discardRejectedMutations(devices);
          await assertRollCallsEqualServer(outcome);
          await assertDevicesEqualServer(outcome);
        } finally {
          for (const device of devices) await device.deleteDatabase();
        }
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
