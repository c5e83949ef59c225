import { test, type Page } from '@playwright/test';
import { getButton } from '../support/steps';

type DemoAccount = 'Security' | 'Host' | 'Admin' | 'Trial admin' | 'Newcomer';

/** Lets photos load and animations end. */
const SETTLE_DELAY_MS = 600;

export async function signInAsDemo(page: Page, account: DemoAccount): Promise<void> {
  await getButton(page, new RegExp(`^${account}:`)).click();
  if (account === 'Admin') await getButton(page, /Northwind Labs/).click();
  if (account !== 'Newcomer') await getButton(page, /switch organization/).waitFor();
}

/** Opens a menu screen from the sidebar, a tab or More, whichever the layout has. */
export async function openMenuScreen(page: Page, label: string): Promise<void> {
  const name = new RegExp(label);
  const entry = page
    .getByRole('navigation')
    .getByRole('button', { name })
    .or(page.getByRole('tab', { name }));
  if ((await entry.count()) > 0) return entry.first().click();
  await page.getByRole('tab', { name: /More/ }).click();
  await getButton(page, name).click();
}

/** Writes `screenshots/<name>.<viewport>.<light|dark>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${name}.${test.info().project.name}.${colorScheme}.png`,
    });
  }
}
