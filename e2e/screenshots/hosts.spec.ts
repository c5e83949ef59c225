import { ar } from '../../src/shared/i18n/ar';
import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { getButton, signIn } from '../support/steps';
import { goOffline } from '../support/syncSteps';
import { doubleTextSize } from './doubleTextSize';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';
import { createHostWithVisits, LONG_NAME, openVisit } from './visitFixtures';

const LONG_MESSAGE = 'She has two crates of equipment that must be signed in. '
  .repeat(9)
  .slice(0, 500);

test('a first request', async ({ openDevice, viewport }) => {
  const { host } = await createTestOrganization();
  const { page } = await openDevice({ viewport });
  await signIn(page, host);
  await getButton(page, 'New request').click();
  await captureScreen(page, 'newRequest');
  await page.getByLabel('Full name').fill('Jonas Weber');
  await page.getByLabel('Phone', { exact: true }).fill('(202) 555-0150');
  await page.getByRole('radio', { name: 'Meeting' }).click();
  await getButton(page, 'Save').click();
  await page.getByTestId('toast').waitFor();
  await captureScreen(page, 'home-requestSaved');
});

test('the request form at 200% text', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Host');
  await getButton(page, 'New request').click();
  await doubleTextSize(page);
  await captureScreen(page, 'newRequest-largeText');
});

test('the request form in Arabic', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport, locale: 'ar-AE' });
  await signInAsDemo(page, 'Host');
  await getButton(page, ar.home.request.title).click();
  await captureScreen(page, 'newRequest-arabic');
});

test('an expected visit, and cancelling it offline', async ({ openDevice, viewport }) => {
  const { host } = await createHostWithVisits();
  const device = await openDevice({ viewport });
  const { page } = device;
  await signIn(page, host);
  await openVisit(page, 'Jonas Weber');
  await captureScreen(page, 'visitDetail-expected');
  await goOffline(device);
  await getButton(page, 'Cancel visit').click();
  await captureScreen(page, 'visitDetail-cancelOffline');
});

test('a waiting visitor with a long name and message', async ({ openDevice, viewport }) => {
  const settings = { requireHostApproval: true };
  const { security, host, createVisit } = await createTestOrganization({ settings });
  const { id } = await createVisit({ name: LONG_NAME, hostUserId: host.userId });
  await security.request('POST', `visits/${id}/messages`, { body: LONG_MESSAGE });
  const { page } = await openDevice({ viewport });
  await signIn(page, host);
  await page.getByTestId('approvals.card').waitFor();
  await captureScreen(page, 'home-longText');

  await openMenuScreen(page, 'Notifications');
  await getButton(page, /^Unread: Victor Reyes wrote/).click();
  await page.getByTestId('messages.input').filter({ visible: true }).fill(`${LONG_MESSAGE}!`);
  await captureScreen(page, 'messages-longText');
});

test('a message that is queued, and then rejected', async ({ openDevice, viewport }) => {
  const { orgId, security, host, createVisit } = await createTestOrganization();
  const { id, name } = await createVisit({ hostUserId: host.userId });
  await security.request('POST', `visits/${id}/messages`, { body: 'He has two pallets for you.' });
  await host.request('POST', `visits/${id}/messages`, { body: 'Coming down in 5 minutes.' });
  const device = await openDevice({ viewport });
  const { page } = device;
  await signIn(page, host);
  await page.getByRole('radio', { name: 'On site 1' }).click();
  await openVisit(page, name);
  await goOffline(device);
  await getButton(page, 'Send up').click();
  await page.getByText('Sends when you’re online').waitFor();
  await captureScreen(page, 'messages-queued');

  await runSql(
    `UPDATE subscriptions SET "trialEndsAt" = now() - interval '1 day' WHERE "orgId" = $1`,
    [orgId],
  );
  await device.setOnline(true);
  await getButton(page, 'Discard').scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-readOnly');
});

test('a host’s Profile', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Host');
  await openMenuScreen(page, 'Profile');
  await page.getByLabel('Phone (optional)').fill('12ab');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile-invalid');
  await getButton(page, /^Delete/).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'profile-end');
});
