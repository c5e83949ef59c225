import type { Page } from '@playwright/test';
import { ar } from '../../src/shared/i18n/ar';
import { createTestOrganization } from '../../test/support/apiFixtures';
import type { Device } from '../support/fixtures';
import { fillRegistration, getButton, getVisitRow, signIn, takePhoto } from '../support/steps';
import { goOffline, openSyncedDesk, rejectNextRegistration } from '../support/syncSteps';
import { doubleTextSize } from './doubleTextSize';
import { test } from './fixtures';
import { captureScreen, openMenuScreen } from './support';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo Montenegro';

/** Sends each batch without its mutations, and adds a rejection for each to the response. */
async function rejectMutations(page: Page, code: string): Promise<void> {
  await page.route('**/sync', async (route) => {
    const { deviceId, mutations } = route.request().postDataJSON();
    const response = await route.fetch({ postData: { deviceId, mutations: [] } });
    const results = mutations.map(({ id }: { id: string }) => ({ id, status: 'rejected', code }));
    await route.fulfill({ response, json: { ...(await response.json()), results } });
  });
}

/** Leaves a rejected registration, a rejected photo and a pending registration, offline. */
async function fillQueues(device: Device): Promise<void> {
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
}

test('rejected and pending changes', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const device = await openSyncedDesk(() => openDevice({ viewport }), security);
  const { page } = device;
  await fillQueues(device);
  await captureScreen(page, 'sync-banners');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'sync-needsAttention');
  await getButton(page, 'Discard: Tomás Herrera').click();
  await captureScreen(page, 'sync-discard');
  await getButton(page, 'Keep').click();
  await getButton(page, 'Fix: Tomás Herrera').click();
  await captureScreen(page, 'sync-fix');

  await page.reload();
  await doubleTextSize(page);
  await getButton(page, 'Review').click();
  await getButton(page, 'Fix: Tomás Herrera').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-needsAttention-largeText');

  await page.evaluate(() => localStorage.setItem('preferences', '{"language":"ar"}'));
  await page.reload();
  await getButton(page, ar.sync.banner.review).click();
  await captureScreen(page, 'sync-needsAttention-arabic');
});

test('a rejected check-in without a photo', async ({ openDevice, viewport }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ initialStatus: 'expected' });
  const { page } = await openSyncedDesk(() => openDevice({ viewport }), security);
  await rejectMutations(page, 'PHOTO_REQUIRED');
  await page.getByRole('radio', { name: /Expected/ }).click();
  await getButton(page, 'Check in: Tomás Herrera').click();
  await getButton(page, 'Check in now').click();
  await page.getByRole('radio', { name: /On site/ }).click();
  await getButton(page, 'Review').waitFor();
  await captureScreen(page, 'sync-rejectedCheckIn');
  await getButton(page, 'Check out: Tomás Herrera').first().click();
  await getButton(page.getByRole('dialog'), 'Check out').click();
  await getButton(page, 'Review').click();
  await page.getByText('On hold').waitFor();
  await captureScreen(page, 'sync-onHold');
  await getButton(page, 'Fix: Tomás Herrera').click();
  await getButton(page, 'Take photo').waitFor();
  await captureScreen(page, 'sync-fixPhoto');
});

test("another organization's queue", async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const other = await createTestOrganization({ name: 'Halden Robotics' });
  await other.addMember({ ...security }, 'security');
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await getButton(page, /Northwind Labs/).click();
  await rejectMutations(page, 'VALIDATION_FAILED');
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();
  await getButton(page, 'Review').waitFor();
  await getButton(page, /switch organization/).click();
  await getButton(page, /Halden Robotics/).click();
  await getButton(page, /Halden Robotics.*switch organization/).waitFor();
  await openMenuScreen(page, 'Sync');
  await page.getByText('In other organizations').waitFor();
  await captureScreen(page, 'sync-otherOrganization');
});
