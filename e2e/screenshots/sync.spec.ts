import { createTestOrganization } from '../../test/support/apiFixtures';
import { fillRegistration, getButton, getVisitRow, takePhoto } from '../support/steps';
import { goOffline, openSyncedDesk, rejectNextRegistration } from '../support/syncSteps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen } from './support';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo Montenegro';

test('sync', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const device = await openSyncedDesk(() => openDevice({ viewport }), security);
  const { page } = device;
  await rejectNextRegistration(page);
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();
  await getButton(page, 'Review').waitFor();
  await page.route('**/photo?*', (route) =>
    route.fulfill({ status: 413, headers: { 'access-control-allow-origin': '*' } }),
  );
  await fillRegistration(page, { name: 'Inés Díaz' });
  await takePhoto(page);
  await getButton(page, 'Check in now').click();
  await page.getByText('2 changes need attention').first().waitFor();
  await goOffline(device);
  await fillRegistration(page, { name: LONG_NAME });
  await getButton(page, 'Check in now').click();
  await getVisitRow(page, LONG_NAME).waitFor();
  await captureScreen(page, 'sync-banners');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'sync-needsAttention');
  await getButton(page, 'Discard: Tomás Herrera').click();
  await captureScreen(page, 'sync-discard');
  await getButton(page, 'Keep').click();
  await getButton(page, 'Fix: Tomás Herrera').click();
  await captureScreen(page, 'sync-fix');
});

test('sync with empty queues', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const { page } = await openSyncedDesk(() => openDevice({ viewport }), security);
  await openMenuScreen(page, 'Sync');
  await page.getByText('Nothing is waiting').waitFor();
  await captureScreen(page, 'sync-empty');
});
