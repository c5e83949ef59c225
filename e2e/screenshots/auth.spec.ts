import type { Page, Route } from '@playwright/test';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import {
  createEmailAddress,
  createTestOrganization,
  readSignInCode,
} from '../../test/support/apiFixtures';
import { fillRegistration, getButton, getVisitRow } from '../support/steps';
import { goOffline, openSyncedDesk } from '../support/syncSteps';
import { doubleTextSize } from './doubleTextSize';
import { test } from './fixtures';
import { captureScreen, openMenuScreen } from './support';

function refuseRequest(route: Route, status: number, code: string): Promise<void> {
  return route.fulfill({
    status,
    headers: { 'access-control-allow-origin': '*' },
    json: { statusCode: status, code, message: 'injected failure' },
  });
}

/** The demo account picker is not part of a release, and would cover the sign-in form. */
async function hideDemoAccounts(page: Page): Promise<void> {
  await page.route('**/dev/accounts', (route) => route.abort());
  await page.reload();
}

async function submitEmail(page: Page, email: string, strings: typeof en | typeof ar = en) {
  await page.getByLabel(strings.auth.email.label, { exact: true }).fill(email);
  await getButton(page, strings.auth.email.submit).click();
}

for (const [suffix, locale, strings] of [
  ['', 'en-US', en],
  ['-largeText', 'en-US', en],
  ['-arabic', 'ar-AE', ar],
] as const) {
  test(`signIn${suffix}`, async ({ openDevice, viewport }) => {
    const { page } = await openDevice({ viewport, locale });
    await hideDemoAccounts(page);
    if (suffix === '-largeText') await doubleTextSize(page);
    await getButton(page, strings.auth.email.submit).waitFor();
    await captureScreen(page, `signIn${suffix}`);
    const email = createEmailAddress();
    await submitEmail(page, email, strings);
    const codeInput = page.getByLabel(strings.auth.code.label);
    await codeInput.fill('4817');
    await captureScreen(page, `signIn-code${suffix}`);
    await codeInput.fill(await readSignInCode(email));
    await page.getByLabel(strings.auth.name.label).fill('Noor Rahman');
    await captureScreen(page, `signIn-name${suffix}`);
  });
}

test('sign-in errors', async ({ openDevice, viewport }) => {
  const { page, setOnline } = await openDevice({ viewport });
  await hideDemoAccounts(page);
  await submitEmail(page, 'noor@');
  await captureScreen(page, 'signIn-invalidEmail');

  const email = createEmailAddress();
  await setOnline(false);
  await submitEmail(page, email);
  await page.getByText(en.errors.NETWORK_UNAVAILABLE).waitFor();
  await captureScreen(page, 'signIn-offline');

  await setOnline(true);
  await page.route('**/auth/request-code', (route) => refuseRequest(route, 429, 'RATE_LIMITED'), {
    times: 1,
  });
  await submitEmail(page, email);
  await page.getByText(en.errors.RATE_LIMITED).waitFor();
  await captureScreen(page, 'signIn-rateLimited');

  await submitEmail(page, email);
  await page.getByLabel('6-digit code').waitFor();
  const isCodeZero = (await readSignInCode(email)) === '000000';
  await page.getByLabel('6-digit code').fill(isCodeZero ? '111111' : '000000');
  await page.getByText(en.errors.INVALID_CODE).waitFor();
  await captureScreen(page, 'signIn-wrongCode');
});

test('unsent changes', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization();
  const device = await openSyncedDesk(() => openDevice({ viewport }), security);
  const { page } = device;
  await hideDemoAccounts(page);
  await goOffline(device);
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();
  await getVisitRow(page, 'Tomás Herrera').waitFor();
  await openMenuScreen(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Stay signed in').waitFor();
  await captureScreen(page, 'signOut-unsent');

  await page.route(/\/(sync|auth\/refresh)$/, (route) =>
    refuseRequest(route, 401, 'UNAUTHENTICATED'),
  );
  await device.setOnline(true);
  await page.getByText(/has unsent changes/).waitFor();
  await captureScreen(page, 'signIn-unsent');
});

test('database recovery', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  // The preview's database has no key. Unreadable credentials lead to the same screen.
  await page.evaluate(() => localStorage.setItem('credentials', '{'));
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'recovery');
  await getButton(page, 'Try again').click();
  await page.getByText(en.auth.recovery.retryFailed).waitFor();
  await captureScreen(page, 'recovery-retryFailed');
  await getButton(page, en.auth.recovery.reset).click();
  await captureScreen(page, 'recovery-confirm');
});
