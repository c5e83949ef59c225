import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { fillRegistration, getButton, getVisitRow, signIn } from '../support/steps';
import { goOffline, openSyncedDesk } from '../support/syncSteps';
import { doubleTextSize } from './doubleTextSize';
import { test } from './fixtures';
import { failRequests, stallRequests } from './serverFaults';
import { captureScreen, signInAsDemo } from './support';
import {
  ageFinishedVisits,
  closeVisit,
  createHostWithVisits,
  LONG_NAME,
  openAllVisitors,
  openVisit,
} from './visitFixtures';

const VISIT_URL = /\/visits\/[^/]+$/;

test('each status in a row and in the detail', async ({ openDevice, viewport }) => {
  const { admin } = await createHostWithVisits();
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await openAllVisitors(page);
  await captureScreen(page, 'history-statuses');
  for (const [state, visitorName] of [
    ['overdue', 'Amara Mensah'],
    ['waiting', 'Mei-Ling Zhou'],
    ['declined', 'Greta Lindqvist'],
    ['checkedOut', 'Yusuf Karim'],
    ['cancelled', 'Ravi Kapoor'],
    ['longText', LONG_NAME],
  ] as const) {
    await openVisit(page, visitorName);
    await captureScreen(page, `visitDetail-${state}`);
    await closeVisit(page);
  }
});

test('a visitor on site, with a photo', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').nth(2).getByRole('button').first().click();
  await captureScreen(page, 'visitDetail');
  await getButton(page, 'Check out').click();
  await captureScreen(page, 'visitDetail-checkOut');
});

test('a visit that only the server holds', async ({ openDevice, viewport }) => {
  const { orgId, host } = await createHostWithVisits();
  await ageFinishedVisits(orgId);
  const { page } = await openDevice({ viewport });
  await signIn(page, host);
  await openAllVisitors(page);
  await stallRequests(page, VISIT_URL);
  await openVisit(page, 'Yusuf Karim');
  await captureScreen(page, 'visitDetail-loading');

  await page.reload();
  await failRequests(page, VISIT_URL);
  await openAllVisitors(page);
  await openVisit(page, 'Yusuf Karim');
  await captureScreen(page, 'visitDetail-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'visitDetail-old');
});

test('a visit that is given to another host', async ({ openDevice, viewport }) => {
  const { admin, host, createVisit } = await createTestOrganization();
  const visit = await createVisit({ hostUserId: host.userId });
  const { page } = await openDevice({ viewport });
  await signIn(page, host);
  await page.getByRole('radio', { name: 'On site 1' }).click();
  await openVisit(page, visit.name);
  await admin.request('PATCH', `visits/${visit.id}`, { hostUserId: admin.userId });
  await page.getByText('This visit is not available').waitFor();
  await captureScreen(page, 'visitDetail-unavailable');
});

test('an erased visitor', async ({ openDevice, viewport }) => {
  const { admin, host, createVisit } = await createTestOrganization();
  const { id } = await createVisit({ hostUserId: host.userId });
  await admin.request('POST', `visits/${id}/transitions`, { action: 'check_out' });
  await runSql(`UPDATE visits SET name = '', phone = '', "anonymizedAt" = now() WHERE id = $1`, [
    id,
  ]);
  const { page } = await openDevice({ viewport });
  await signIn(page, host);
  await page.getByRole('radio', { name: 'Past' }).click();
  await openVisit(page, 'Erased visitor');
  await captureScreen(page, 'visitDetail-erased');
});

test('a renumbered badge', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const device = await openSyncedDesk(() => openDevice({ viewport }), security);
  const { page } = device;
  await goOffline(device);
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();
  await page.getByTestId('toast').waitFor();
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await device.setOnline(true);
  await getVisitRow(page, '→').waitFor();
  await captureScreen(page, 'visitRow-renumbered');
});

test('the detail at 200% text', async ({ openDevice, viewport }) => {
  const { host } = await createHostWithVisits();
  const { page } = await openDevice({ viewport });
  await signIn(page, host);
  await openVisit(page, 'Jonas Weber');
  await doubleTextSize(page);
  await captureScreen(page, 'visitDetail-largeText');
  await page.getByTestId('messages.input').focus();
  await captureScreen(page, 'messages-largeText');
});

test('the detail in Arabic', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport, locale: 'ar-AE' });
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').nth(2).getByRole('button').first().click();
  await captureScreen(page, 'visitDetail-arabic');
});
