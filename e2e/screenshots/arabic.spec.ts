import { ar } from '../../src/shared/i18n/ar';
import { createTestOrganization } from '../../test/support/apiFixtures';
import { fillRegistration, getButton, getVisitRow } from '../support/steps';
import { goOffline, openSyncedDesk } from '../support/syncSteps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo, swipeNotification } from './support';

const locale = 'ar-AE';

test('front desk in Arabic', async ({ openDevice, viewport }) => {
  const { page, setOnline } = await openDevice({ viewport, locale });
  await captureScreen(page, 'arabic-signIn');
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').first().waitFor();
  await setOnline(false);
  await captureScreen(page, 'arabic-frontDesk');
  await getButton(page, ar.registration.title).first().click();
  await page.getByLabel(ar.visits.fields.phone, { exact: true }).fill('+1 415 555 0186');
  await captureScreen(page, 'arabic-registration');
  await page.getByTestId('registration.host').click();
  await captureScreen(page, 'arabic-hostPicker');
});

test('a renumbered badge in Arabic', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const device = await openSyncedDesk(() => openDevice({ viewport }), security);
  const { page } = device;
  await goOffline(device);
  await fillRegistration(page, { name: 'ليلى منصور' });
  await getButton(page, 'Check in now').click();
  await page.getByTestId('toast').click();
  await device.setOnline(true);
  await getVisitRow(page, '→').waitFor();
  await openMenuScreen(page, 'Profile');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await getButton(page, /تبديل المؤسسة/)
    .first()
    .waitFor();
  await page.reload();
  await getVisitRow(page, '→').waitFor();
  await captureScreen(page, 'arabic-renumberedBadge');
  await getVisitRow(page, '→').getByRole('button').first().click();
  await captureScreen(page, 'arabic-visitDetail');
});

test('host in Arabic', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport, locale, hasTouch: true });
  await signInAsDemo(page, 'Host');
  await captureScreen(page, 'arabic-home');
  await openMenuScreen(page, ar.notifications.title);
  await page.getByTestId('notifications.row').first().waitFor();
  await swipeNotification(page, 0, 200);
  await captureScreen(page, 'arabic-notificationSwipe');
  await openMenuScreen(page, ar.profile.title);
  await captureScreen(page, 'arabic-profile');
});

test('admin in Arabic', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport, locale });
  await signInAsDemo(page, 'Admin');
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'arabic-overview');
  await openMenuScreen(page, ar.analytics.title);
  await page.getByRole('slider').last().waitFor();
  await captureScreen(page, 'arabic-analytics');
  await page.reload();
  await page.getByRole('slider').waitFor();
  await openMenuScreen(page, ar.settings.title);
  await captureScreen(page, 'arabic-settings');
});
