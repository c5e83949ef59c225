import type { Locator, Page } from '@playwright/test';
import { readSignInCode } from '../../test/support/apiFixtures';

/** Screens under the top one stay mounted, so only visible elements count. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getVisitRow(page: Page, visitorName: string): Locator {
  return page.getByTestId('visits.row').filter({ hasText: visitorName, visible: true });
}

export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Email').press('Enter');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
}

/** Opens a sidebar entry. */
export async function openScreen(page: Page, label: string): Promise<void> {
  await page
    .getByRole('navigation')
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .click();
}

export async function chooseOption(
  page: Page,
  fieldTestId: string,
  optionLabel: string,
): Promise<void> {
  await page.getByTestId(fieldTestId).click();
  await page.getByLabel(optionLabel, { exact: true }).click();
}

export async function takePhoto(page: Page): Promise<void> {
  // In a browser, expo-camera reports readiness before the first frame has arrived.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Retake').waitFor();
}

/** Opens the registration form from the front desk and fills in its required fields. */
export async function fillRegistration(
  page: Page,
  { name = 'Tomás Herrera', phone = '(202) 555-0177' } = {},
): Promise<void> {
  await getButton(page, 'Register visitor').first().click();
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('Phone', { exact: true }).fill(phone);
  await page.getByRole('radio', { name: 'Delivery' }).click();
}
