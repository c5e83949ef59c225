import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { getButton, signIn } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

test('overview and analytics', async ({ openDevice, viewport }) => {
  const { page, setOnline } = await openDevice({ viewport });
  await signInAsDemo(page, 'Admin');
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'overview');
  await page.getByRole('slider').scrollIntoViewIfNeeded();
  await captureScreen(page, 'overview-week');
  await openMenuScreen(page, 'Analytics');
  await page.getByText('By department').waitFor();
  await captureScreen(page, 'analytics');
  await getButton(page, /^Guest:/).click();
  await captureScreen(page, 'analytics-type');
  await getButton(page, /^Period:/).click();
  await captureScreen(page, 'analytics-period');
  await setOnline(false);
  await page.getByRole('radio', { name: 'Last 90 days' }).click();
  await captureScreen(page, 'analytics-offline');
});

test('subscription', async ({ openDevice, viewport }) => {
  const { page, setOnline } = await openDevice({ viewport });
  await signInAsDemo(page, 'Admin');
  await openMenuScreen(page, 'Subscription');
  await page.getByText('Payment history').waitFor();
  await captureScreen(page, 'subscription');
  await setOnline(false);
  await getButton(page, 'Manage plan').click();
  await captureScreen(page, 'subscription-offline');
});

test('a new organization with a payment due', async ({ openDevice, viewport }) => {
  const { orgId, admin } = await createTestOrganization({ hasDepartment: false });
  await runSql(
    `UPDATE subscriptions SET status = 'past_due', "pastDueSince" = now() WHERE "orgId" = $1`,
    [orgId],
  );
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await page.getByText('Set up your front desk').waitFor();
  await captureScreen(page, 'overview-setup');
  await openMenuScreen(page, 'Analytics');
  await page.getByText('No visitors in this period').waitFor();
  await captureScreen(page, 'analytics-empty');
});

test('an expired organization', async ({ openDevice, viewport }) => {
  const { orgId, admin } = await createTestOrganization();
  await runSql(`UPDATE subscriptions SET "trialEndsAt" = now() WHERE "orgId" = $1`, [orgId]);
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await getButton(page, 'Renew').waitFor();
  await captureScreen(page, 'overview-readOnly');
  await getButton(page, 'Renew').click();
  await captureScreen(page, 'subscription-expired');
});
