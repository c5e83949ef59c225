import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { fillRegistration, getButton, getVisitRow, openScreen, signIn } from './support/steps';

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
  'Audit log',
  'Privacy',
  'Subscription',
  'Settings',
  'Sync',
  'Profile',
];

/** `problems` collects the console's warnings and errors, and what each `auditScreen` finds. */
function startAudit(page: Page) {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(`console: ${message.text()}`);
  });

  async function auditScreen(screenName: string, disabledRules: string[] = []): Promise<void> {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    // Contrast is measured wrongly while a dialog fades in.
    await page.waitForFunction(() => document.getAnimations().length === 0);
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .disableRules(disabledRules)
      .setLegacyMode()
      .analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact !== 'serious' && impact !== 'critical') continue;
      problems.push(...nodes.map(({ html }) => `${screenName}: ${id}: ${html}`));
    }
  }
  return { problems, auditScreen };
}

test('every menu screen of an admin is accessible', async ({ openDevice }) => {
  const { admin, host, createVisit } = await createTestOrganization();
  await createVisit({ hostUserId: host.userId });
  const { page } = await openDevice();
  const { problems, auditScreen } = startAudit(page);
  await signIn(page, admin);

  for (const label of ADMIN_SCREENS) {
    await openScreen(page, label);
    await auditScreen(label);
  }

  expect(problems).toEqual([]);
});

test('sign-in, registration and check-out are accessible in dark mode', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Ravi Kapoor' });
  const { page } = await openDevice({ colorScheme: 'dark' });
  const { problems, auditScreen } = startAudit(page);

  await page.getByLabel('Email').waitFor();
  await auditScreen('Sign-in');
  await signIn(page, security);
  await getButton(page, /^Check out:/).click();
  await auditScreen('Check-out dialog');
  await getButton(page, 'Not now').click();
  await fillRegistration(page);
  await auditScreen('Registration');
  await page.getByTestId('registration.host').click();
  // The dropdown library's modal takes no name. Screen readers get SelectField's dialog instead.
  await auditScreen('Host picker', ['aria-dialog-name']);

  expect(problems).toEqual([]);
});

test('the screens of a host are accessible on a phone', async ({ openDevice }) => {
  const { admin, host, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Ravi Kapoor', hostUserId: host.userId });
  await admin.request('PATCH', 'settings', { requireHostApproval: true });
  await createVisit({ hostUserId: host.userId });
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  const { problems, auditScreen } = startAudit(page);
  await signIn(page, host);

  await page.getByTestId('approvals.card').waitFor();
  await auditScreen('Home');
  await getButton(page, 'New request').click();
  await auditScreen('New request');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: /Notifications/ }).click();
  await auditScreen('Notifications');
  await page.getByRole('tab', { name: /Visitors/ }).click();
  await getVisitRow(page, 'Ravi Kapoor').click();
  await auditScreen('Visitor detail');

  expect(problems).toEqual([]);
});
