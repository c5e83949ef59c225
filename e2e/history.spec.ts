import type { Page } from '@playwright/test';
import { createAccount, createTestOrganization, runSql } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { getButton, getVisitRow, signIn } from './support/steps';

/** Lists all dates, so that a test may run across midnight. */
async function openAllVisitors(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Visitors/ }).click();
  await getButton(page, 'Dates: Today').click();
  await page.getByRole('radio', { name: 'All dates' }).click();
}

test('the status filter "On site" leaves out a checked-out visit', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Priya Raman' });
  const visit = await createVisit({ name: 'Yusuf Karim' });
  await security.request('POST', `visits/${visit.id}/transitions`, { action: 'check_out' });
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, security);
  await openAllVisitors(page);
  await expect(getVisitRow(page, 'Yusuf Karim')).toBeVisible();

  await getButton(page, 'Status').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'On site' }).click();

  await expect(getVisitRow(page, 'Yusuf Karim')).toHaveCount(0);
  await expect(getVisitRow(page, 'Priya Raman').last()).toContainText('On site');
});

test('a user sees only their own visitor', async ({ openDevice }) => {
  const { host, addMember, createVisit } = await createTestOrganization();
  const otherHost = await addMember(await createAccount('Marcus Bell'), 'user');
  await createVisit({ name: 'Priya Raman', hostUserId: host.userId });
  await createVisit({ name: 'Yusuf Karim', hostUserId: otherHost.userId });
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, host);

  await openAllVisitors(page);

  // By role, which leaves out the rows of the inactive Home tab.
  await expect(page.getByTestId('visits.row').getByRole('button')).toHaveText([/Priya Raman/]);
});

test('a visit on the second page of the server history opens with its timeline', async ({
  openDevice,
}) => {
  const { orgId, security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Oldest Visitor' });
  await Promise.all(Array.from({ length: 50 }, () => createVisit()));
  await runSql(
    `UPDATE visits SET status = 'checked_out', "checkedInAt" = "checkedInAt" - interval '90 days',
       "visitAt" = "visitAt" - interval '90 days', "checkedOutAt" = now() - interval '90 days'
     WHERE "orgId" = $1`,
    [orgId],
  );
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, security);
  await openAllVisitors(page);
  await getVisitRow(page, 'Tomás Herrera').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisitRow(page, 'Oldest Visitor')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await getVisitRow(page, 'Oldest Visitor').click();

  await expect(page.getByText('Registered by Dana Okafor')).toBeVisible();
});
