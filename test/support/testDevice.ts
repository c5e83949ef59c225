import { randomUUID } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';
import type { AppServices } from '../../src/shared/platform/services';
import type { SqlConnection } from '../../src/shared/platform/sqlConnection';
import { listMutations } from '../../src/store/database/mutationTable';
import { listPhotos } from '../../src/store/database/photoTables';
import { listVisits } from '../../src/store/database/visitQueries';
import { requireSession } from '../../src/store/runtime';
import { closeSession } from '../../src/store/session/closeSession';
import { requestSignInCode, restoreSession, signIn } from '../../src/store/session/openSession';
import { createStore } from '../../src/store/store';
import { requestSync, submitMutation } from '../../src/store/sync/syncThunks';
import {
  createTestOrganization,
  readSignInCode,
  type TestAccount,
  type TestOrganization,
} from './apiFixtures';
import { startNetworkProxy } from './networkProxy';
import { getServerAddresses } from './temporaryServer';
import { createTestServices } from './testServices';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

const WAIT_INTERVAL_MS = 20;
const cleanups: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

/** The test's own timeout bounds the wait. */
export async function waitUntil(isConditionMet: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isConditionMet()))
    await new Promise((resolve) => setTimeout(resolve, WAIT_INTERVAL_MS));
}

/** The app's store on its own network and SQLCipher files. It is closed after the test. */
export async function createTestDevice(
  organization: TestOrganization,
  overrides: Partial<AppServices> = {},
) {
  const network = await startNetworkProxy(getServerAddresses().apiUrl);
  const { services, databaseDirectory } = createTestServices({
    apiUrl: network.apiUrl,
    ...overrides,
  });
  const { orgId } = organization;
  const getSession = () =>
    device.store.dispatch((_dispatch, _getState, runtime) => requireSession(runtime));
  const readDatabase = <Result>(task: (sql: SqlConnection) => Promise<Result>) =>
    getSession().database.read(task);

  const device = {
    store: createStore(services),
    services,
    network,
    databaseDirectory,
    getSession,
    readDatabase,
    /** Awaits `onRequest` before each request of the sync code. A rejection fails that request. */
    interceptRequests(onRequest: (config: AxiosRequestConfig) => unknown): void {
      const session = getSession();
      const { sendRequest } = session;
      session.sendRequest = async (config) => {
        await onRequest(config);
        return sendRequest(config);
      };
    },
    listVisits: (listedOrgId = orgId) =>
      readDatabase((sql) => listVisits(sql, listedOrgId, { limit: 100 })),
    listMutations: () => readDatabase((sql) => listMutations(sql, orgId)),
    listPhotos: () => readDatabase((sql) => listPhotos(sql, orgId)),
    async signIn({ email }: TestAccount): Promise<void> {
      await device.store.dispatch(requestSignInCode(email));
      await device.store.dispatch(signIn(email, await readSignInCode(email)));
      await device.syncQueues();
    },
    async syncQueues(): Promise<void> {
      const { photoSync } = getSession();
      await device.store.dispatch(requestSync());
      await photoSync.run();
    },
    /** Changes the network, and lets the app notice. */
    async setNetwork(mode: Parameters<typeof network.setMode>[0]): Promise<void> {
      network.setMode(mode);
      await device.syncQueues();
    },
    /** Returns the id of the visit: a walk-in, unless `fields` say otherwise. */
    async registerVisitor(fields: object = {}, photoBase64?: string): Promise<string> {
      const visitId = randomUUID();
      const payload = organization.buildVisitFields(fields);
      await device.store.dispatch(
        submitMutation({ type: 'visit.create', visitId, payload }, photoBase64),
      );
      return visitId;
    },
    /** Ends the app's process without signing out. */
    async stopApp(): Promise<void> {
      const session = getSession();
      session.abortRequests();
      await Promise.all([session.recordSync.stop(), session.photoSync.stop()]);
      await session.database.close();
      device.store = createStore(services);
    },
    async restartApp(): Promise<void> {
      await device.stopApp();
      await device.store.dispatch(restoreSession());
    },
  };
  cleanups.push(async () => {
    await device.store.dispatch(closeSession('requested'));
    network.close();
  });
  return device;
}

/** A new organization, and a device on which its security member is signed in and synced. */
export async function createDeskFixture(overrides: Partial<AppServices> = {}) {
  const organization = await createTestOrganization();
  const device = await createTestDevice(organization, overrides);
  await device.signIn(organization.security);
  return {
    ...organization,
    device,
    listServerVisits: async () => (await organization.admin.request('GET', 'visits')).items,
  };
}
