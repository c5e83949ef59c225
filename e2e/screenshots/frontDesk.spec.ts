import { createTestOrganization } from '../../test/support/apiFixtures';
import { fillRegistration, getButton, getVisitRow, signIn } from '../support/steps';
import { goOffline, openSyncedDesk } from '../support/syncSteps';
import { LONG_DEPARTMENT_NAME, LONG_VISITOR_NAME } from './deskSteps';
import { test } from './fixtures';
import { captureScreen, signInAsDemo } from './support';

test('front desk lists', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').first().locator('img').waitFor();
  await captureScreen(page, 'frontDesk');
  await getButton(page, /^Check out:/)
    .first()
    .click();
  await captureScreen(page, 'frontDesk-checkOut');
  await getButton(page, 'Not now').click();
  await page.getByRole('radio', { name: /^Expected/ }).click();
  await captureScreen(page, 'frontDesk-expected');
  await page.getByRole('radio', { name: /^Waiting/ }).click();
  await captureScreen(page, 'frontDesk-waiting');
  await page.getByRole('searchbox').fill('Priya');
  await captureScreen(page, 'frontDesk-search');
  await page.getByRole('searchbox').fill('Zebedee');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'frontDesk-noMatches');
});

test('front desk with the longest names', async ({ openDevice, viewport }) => {
  const { admin, security, createVisit } = await createTestOrganization();
  const department = await admin.request('POST', 'departments', { name: LONG_DEPARTMENT_NAME });
  await createVisit({ name: 'Bo Li' });
  await createVisit({
    name: LONG_VISITOR_NAME,
    company: LONG_VISITOR_NAME,
    departmentId: department.id,
  });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await getVisitRow(page, 'Bo Li').waitFor();
  await captureScreen(page, 'frontDesk-longNames');
});

test('front desk after an offline check-in', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const device = await openSyncedDesk(() => openDevice({ viewport }), security);
  await goOffline(device);
  await fillRegistration(device.page);
  await getButton(device.page, 'Check in now').click();
  await getVisitRow(device.page, 'T1-1').waitFor();
  await captureScreen(device.page, 'frontDesk-provisionalBadge');
  await device.setOnline(true);
  await getVisitRow(device.page, '→').waitFor();
  await captureScreen(device.page, 'frontDesk-renumberedBadge');
});
