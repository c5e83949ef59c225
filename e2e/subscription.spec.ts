import { createTestOrganization, runSql } from '../test/support/apiFixtures';
import { expect, test } from './support/fixtures';
import { getButton, getVisitRow, openScreen, signIn } from './support/steps';

function expireSubscription(orgId: string) {
  return runSql(`UPDATE subscriptions SET status = 'expired' WHERE "orgId" = $1`, [orgId]);
}

test('with an expired subscription, security cannot register but still sees history', async ({
  openDevice,
}) => {
  const { orgId, security, createVisit } = await createTestOrganization();
  await createVisit();
  await expireSubscription(orgId);
  const { page } = await openDevice();

  await signIn(page, security);

  await expect(getButton(page, 'Register visitor')).toBeDisabled();
  await expect(page.getByText('ask an admin to renew')).toBeVisible();
  await openScreen(page, 'Visitors');
  await expect(getVisitRow(page, 'Tomás Herrera').last()).toBeVisible();
});

test('an admin renews through the banner and the checkout, and the app updates live', async ({
  openDevice,
}) => {
  const { orgId, admin } = await createTestOrganization();
  await expireSubscription(orgId);
  const { page } = await openDevice();
  await signIn(page, admin);
  await getButton(page, 'Renew').click();

  const checkoutOpened = page.context().waitForEvent('page');
  await getButton(page, 'Manage plan').click();
  await getButton(await checkoutOpened, 'Pay KWD 45.750').click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByText('KWD 45.750')).toBeVisible();
});

test('offline, Subscription shows the cached plan', async ({ openDevice }) => {
  const { admin } = await createTestOrganization();
  const { page, setOnline } = await openDevice();
  await signIn(page, admin);
  await getButton(page, /switch organization/).waitFor();
  await setOnline(false);

  await openScreen(page, 'Subscription');

  await expect(page.getByText('last known state')).toBeVisible();
  await expect(page.getByText('Your trial has 14 days left')).toBeVisible();
});
