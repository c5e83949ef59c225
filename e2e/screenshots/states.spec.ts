// Captures every menu screen in each state that all of them share.
// To capture a few only, list them: SCREENS=analytics,members
import type { Page } from '@playwright/test';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { getButton, signIn } from '../support/steps';
import { goOffline } from '../support/syncSteps';
import { doubleTextSize } from './doubleTextSize';
import { test } from './fixtures';
import { failRequests, stallRequests } from './serverFaults';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

/** Each is also the key of the screen's strings. */
const MENU_SCREENS = {
  Admin: [
    'overview',
    'frontDesk',
    'history',
    'notifications',
    'rollCall',
    'analytics',
    'members',
    'departments',
    'visitOptions',
    'watchlist',
    'settings',
    'subscription',
    'auditLog',
    'privacy',
    'sync',
    'profile',
  ],
  Host: ['home'],
} as const;
type ScreenName = (typeof MENU_SCREENS)[keyof typeof MENU_SCREENS][number];

/** These show the organization's data that the app holds in memory, and load nothing. */
const STATIC_SCREENS: ScreenName[] = [
  'members',
  'departments',
  'visitOptions',
  'settings',
  'privacy',
  'profile',
];

const OPENED_FROM_SETTINGS: ScreenName[] = ['auditLog', 'privacy'];

async function captureMenuScreens(
  page: Page,
  screenNames: ScreenName[],
  state: string,
  strings: typeof en | typeof ar = en,
): Promise<void> {
  for (const name of screenNames) {
    const isInSettings = OPENED_FROM_SETTINGS.includes(name);
    await openMenuScreen(page, strings[isInSettings ? 'settings' : name].title);
    if (isInSettings) await getButton(page, new RegExp(`^${strings[name].title}`)).click();
    await captureScreen(page, `${name}-${state}`);
    const backButton = getButton(page, strings.common.back);
    while (await backButton.isVisible()) await backButton.click();
  }
  const moreTab = page.getByRole('tab', { name: strings.shell.more });
  if (await moreTab.isVisible()) {
    await moreTab.click();
    await captureScreen(page, `more-${state}`);
  }
}

/** In a browser, expo-sqlite sends each statement to a worker. */
async function stallDeviceDatabase(page: Page): Promise<void> {
  await page.evaluate(() => void (Worker.prototype.postMessage = () => {}));
}

for (const role of ['Admin', 'Host'] as const) {
  const screenNames = MENU_SCREENS[role].filter(
    (name) => process.env.SCREENS?.split(',').includes(name) ?? true,
  );
  if (screenNames.length === 0) continue;
  const loadingScreenNames = screenNames.filter((name) => !STATIC_SCREENS.includes(name));
  const accountKey = role === 'Admin' ? 'admin' : 'host';

  test.describe(role, () => {
    test('with data', async ({ openDevice, viewport }) => {
      const { page } = await openDevice({ viewport });
      await signInAsDemo(page, role);
      await captureMenuScreens(page, screenNames, 'data');
    });

    test('empty', async ({ openDevice, viewport }) => {
      const organization = await createTestOrganization({ hasDepartment: false });
      const { page } = await openDevice({ viewport });
      await signIn(page, organization[accountKey]);
      await captureMenuScreens(page, screenNames, 'empty');
    });

    test('loading', async ({ openDevice, viewport }) => {
      const { page } = await openDevice({ viewport });
      await stallRequests(page);
      await signInAsDemo(page, role);
      await stallDeviceDatabase(page);
      await captureMenuScreens(page, loadingScreenNames, 'loading');
    });

    test('error', async ({ openDevice, viewport }) => {
      const { page } = await openDevice({ viewport });
      await failRequests(page);
      await signInAsDemo(page, role);
      await captureMenuScreens(page, loadingScreenNames, 'error');
    });

    test('offline', async ({ openDevice, viewport }) => {
      const device = await openDevice({ viewport });
      await signInAsDemo(device.page, role);
      await goOffline(device);
      await captureMenuScreens(device.page, screenNames, 'offline');
    });

    test('read-only', async ({ openDevice, viewport }) => {
      const organization = await createTestOrganization();
      await organization.createVisit({ hostUserId: organization.host.userId });
      await runSql(`UPDATE subscriptions SET "trialEndsAt" = now() WHERE "orgId" = $1`, [
        organization.orgId,
      ]);
      const { page } = await openDevice({ viewport });
      await signIn(page, organization[accountKey]);
      await captureMenuScreens(page, screenNames, 'readOnly');
    });

    test('text at 200%', async ({ openDevice, viewport }) => {
      const { page } = await openDevice({ viewport });
      await signInAsDemo(page, role);
      await doubleTextSize(page);
      await captureMenuScreens(page, screenNames, 'largeText');
    });

    test('Arabic', async ({ openDevice, viewport }) => {
      const { page } = await openDevice({ viewport, locale: 'ar-AE' });
      await signInAsDemo(page, role);
      await captureMenuScreens(page, screenNames, 'arabic', ar);
    });
  });
}
