import { applyLanguage } from '../../src/shared/i18n/i18n';
import { localQueries } from '../../src/store/localQueries';
import { createDeskFixture } from '../support/testDevice';

afterEach(() => applyLanguage('en'));

test("a deleted account is named in the app's language", async () => {
  const { device, host } = await createDeskFixture();
  await host.request('DELETE', '/me');
  await device.syncQueues();
  await applyLanguage('ar');

  const { data } = await device.store.dispatch(localQueries.endpoints.getReferenceData.initiate());

  expect(data?.namesById[host.userId]).toBe('حساب محذوف');
});
