import type { Page } from '@playwright/test';
import { createTestOrganization } from '../test/support/apiFixtures';
import { listAccessibilityViolations } from './support/accessibility';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { fillRegistration, getButton, openScreen, signIn } from './support/steps';

const ADMIN_SCREENS = [
  'Overview',
  'Front desk',
  'Visitors',
  'Notifications',
  'Roll call',
  'Analytics',
  'Users',
  'Departments',
  'Types & purposes',
  'Watchlist',
  'Subscription',
  'Settings',
  'Sync',
  'Profile',
];

async function expectAccessible(page: Page, screenName: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await listAccessibilityViolations(page), screenName).toEqual([]);
}

test('every menu screen of an admin is accessible', async ({ openDevice }) => {
  const { admin, host, createVisit } = await createTestOrganization();
  await createVisit({ hostUserId: host.userId });
  const { page } = await openDevice();
  await signIn(page, admin);

  for (const label of ADMIN_SCREENS) {
    await openScreen(page, label);
    await expectAccessible(page, label);
  }
});

test('sign-in, registration and check-out are accessible in dark mode', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Ravi Kapoor' });
  const { page } = await openDevice({ colorScheme: 'dark' });

  await page.getByLabel('Email').waitFor();
  await expectAccessible(page, 'Sign-in');
  await signIn(page, security);
  await getButton(page, /^Check out:/).click();
  await expectAccessible(page, 'Check-out dialog');
  await getButton(page, 'Not now').click();
  await fillRegistration(page);
  await expectAccessible(page, 'Registration');
  await page.getByTestId('registration.host').click();
  await expectAccessible(page, 'Host picker');
});

test('the screens of a host are accessible on a phone', async ({ openDevice }) => {
  const { admin, host, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Ravi Kapoor', hostUserId: host.userId });
  await admin.request('PATCH', 'settings', { requireHostApproval: true });
  await createVisit({ hostUserId: host.userId });
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, host);

  await page.getByTestId('approvals.card').waitFor();
  await expectAccessible(page, 'Home');
  await getButton(page, 'New request').click();
  await expectAccessible(page, 'New request');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: /Notifications/ }).click();
  await expectAccessible(page, 'Notifications');
  await page.getByRole('tab', { name: /Visitors/ }).click();
  await getButton(page, /^Ravi Kapoor/).click();
  await expectAccessible(page, 'Visitor detail');
});
