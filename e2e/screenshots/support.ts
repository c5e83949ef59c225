import { expect, test, type Page } from '@playwright/test';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { listAccessibilityViolations } from '../support/accessibility';
import { getButton } from '../support/steps';

type DemoAccount = 'Security' | 'Host' | 'Admin' | 'Trial admin' | 'Newcomer';

/** Lets photos load and animations end. */
const ANIMATION_DELAY_MS = 600;
const LOADING_LABEL = new RegExp(`^(${en.common.loading}|${ar.common.loading})$`);
const SWIPE_STEP_COUNT = 10;

export async function signInAsDemo(page: Page, account: DemoAccount): Promise<void> {
  await getButton(page, new RegExp(`^${account}:`)).click();
  if (account === 'Admin') await getButton(page, /Northwind Labs/).click();
  if (account !== 'Newcomer') await getButton(page, /switch organization|تبديل المؤسسة/).waitFor();
}

/** Opens a menu screen from the sidebar, a tab or More, whichever the layout has. */
export async function openMenuScreen(page: Page, label: string): Promise<void> {
  await page.getByRole('navigation').or(page.getByRole('tablist')).first().waitFor();
  const name = new RegExp(label);
  const entry = page
    .getByRole('navigation')
    .getByRole('button', { name })
    .or(page.getByRole('tab', { name }));
  if ((await entry.count()) > 0) return entry.first().click();
  // More is the last tab, in every language.
  await page.getByRole('tab').last().click();
  await getButton(page, name).first().click();
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  const skeletons = page.getByRole('progressbar', { name: LOADING_LABEL });
  await expect(skeletons.filter({ visible: true })).toHaveCount(0);
}

/**
 * Writes `screenshots/<name>.<viewport>.<light|dark>.png`, and audits what it shows with axe.
 * It waits for skeletons to go, unless `name` ends in `-loading`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (!name.endsWith('-loading')) await waitUntilLoaded(page);
  const viewportName = test.info().project.name;
  // An audit is slow, so each viewport has one, and the viewports cover both color schemes.
  const auditedScheme = viewportName === 'ipadLandscape' ? 'dark' : 'light';
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${viewportName}.${colorScheme}.png` });
    if (colorScheme === auditedScheme)
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
  }
}

/** Playwright has no touch drag, so this sends the touch events through Chromium's protocol. */
export async function swipeNotification(
  page: Page,
  rowIndex: number,
  distanceX: number,
): Promise<void> {
  const box = await page.getByTestId('notifications.row').nth(rowIndex).boundingBox();
  if (!box) throw new Error(`row ${rowIndex} is not visible`);
  const startX = box.x + (box.width - distanceX) / 2;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: startX + (distanceX * step) / SWIPE_STEP_COUNT, y: box.y + box.height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
