import type { Page } from '@playwright/test';
import type { PushTarget } from '../src/shared/platform/push';
import { createTestOrganization, runSql, type TestAccount } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { getButton, openScreen, signIn } from './support/steps';

const VISITOR_NAMES = ['Jonas Weber', 'Amara Mensah', 'Ravi Kapoor'];

const getRows = (page: Page) => page.getByTestId('notifications.row').filter({ visible: true });
const getIconBadgeCount = (page: Page) => page.evaluate(() => fakePush.state.badgeCount);

async function createHostWithArrivals() {
  const organization = await createTestOrganization();
  for (const name of VISITOR_NAMES)
    await organization.createVisit({ name, hostUserId: organization.host.userId });
  return organization.host;
}

async function getLatestPushTarget(account: TestAccount): Promise<PushTarget> {
  const [{ id, orgId, userId, visitId }] = (await account.request('GET', 'notifications')).items;
  return { notificationId: id, orgId, userId, visitId };
}

test('marking all read clears the badge and the unread filter', async ({ openDevice }) => {
  const host = await createHostWithArrivals();
  const { page } = await openDevice();
  await signIn(page, host);
  await openScreen(page, 'Notifications');
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(getRows(page)).toHaveCount(3);
  await expect.poll(() => getIconBadgeCount(page)).toBe(3);

  await getButton(page, 'Mark all read').click();

  await expect(page.getByText('You are all caught up')).toBeVisible();
  await expect(getButton(page.getByRole('navigation'), /unread/)).toHaveCount(0);
  await expect.poll(() => getIconBadgeCount(page)).toBe(0);
});

test('a deletion on one device updates the list and the count on another', async ({
  openDevice,
}) => {
  const host = await createHostWithArrivals();
  const { page: tablet } = await openDevice();
  await signIn(tablet, host);
  await openScreen(tablet, 'Notifications');
  const { page: phone } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(phone, host);
  await phone.getByRole('tab', { name: /Notifications/ }).click();

  await getButton(phone, 'Actions for: Ravi Kapoor has arrived').click();
  await getButton(phone, 'Delete').click();

  await expect(getRows(tablet)).toHaveCount(2);
  await expect(getButton(tablet.getByRole('navigation'), /2 unread/)).toBeVisible();
});

test('a tapped push opens its visit in another organization', async ({ openDevice }) => {
  const { host } = await createTestOrganization();
  const { page } = await openDevice();
  const clinic = await createTestOrganization({ name: 'Harbor View Clinic' });
  await clinic.addMember(host, 'user');
  await clinic.createVisit({ hostUserId: host.userId });
  await signIn(page, host);
  await getButton(page, /Northwind Labs/).click();
  await page.getByRole('navigation').waitFor();

  await page.evaluate((target) => fakePush.tapPush(target), await getLatestPushTarget(host));

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tomás Herrera' })).toBeVisible();
});

test('a push that launches the app opens its visit', async ({ openDevice }) => {
  const host = await createHostWithArrivals();
  const { page } = await openDevice();
  await signIn(page, host);
  await page.getByRole('navigation').waitFor();
  await page.addInitScript(
    (pendingTap) => void (globalThis.fakePushInitialState = { pendingTap }),
    await getLatestPushTarget(host),
  );

  await page.reload();

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ravi Kapoor' })).toBeVisible();
});

test('allowing alerts in Settings after a refusal registers the device', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await openScreen(page, 'Notifications');
  await page.evaluate(() => void (fakePush.state.promptResult = 'denied'));
  await getButton(page, 'Turn on').click();

  await getButton(page, 'Open Settings').click();

  const token = await page.evaluate(() => fakePush.state.token);
  await expect
    .poll(() => runSql('SELECT platform FROM push_devices WHERE token = $1', [token]))
    .toEqual([{ platform: 'ios' }]);
});

test('scrolling loads the notifications that the device does not hold', async ({ openDevice }) => {
  const { host, orgId } = await createTestOrganization();
  await runSql(
    `INSERT INTO notifications
     SELECT gen_random_uuid(), $1, $2, 'arrival', NULL,
       jsonb_build_object('template', 'department_arrival', 'departmentName', 'Floor ' || age,
         'occurredAt', '2026-01-05T15:00:00.000Z'),
       true, false, now() - age * interval '1 day', 1
     FROM generate_series(1, 60) AS age`,
    [orgId, host.userId],
  );
  const { page } = await openDevice();
  await signIn(page, host);
  await openScreen(page, 'Notifications');
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('A visitor has arrived for Floor 60')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
