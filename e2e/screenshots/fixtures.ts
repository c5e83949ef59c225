import { startTemporaryServer } from '../../test/support/temporaryServer';
import { test as deviceTest } from '../support/fixtures';

const SEED_TIMEOUT_MS = 180_000;

/**
 * Each worker has its own server with the demo data, because two sign-ins of one demo account
 * would replace each other's code. A test that changes data creates its own organization.
 */
export const test = deviceTest.extend<object, { demoServer: void }>({
  demoServer: [
    async ({}, provideFixture) => {
      const stopServer = await startTemporaryServer({ isSeeded: true });
      await provideFixture();
      await stopServer();
    },
    { scope: 'worker', auto: true, timeout: SEED_TIMEOUT_MS },
  ],
});
