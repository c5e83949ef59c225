import type { Page } from '@playwright/test';
import { runSql } from '../../test/support/apiFixtures';

/** The longest values that the forms accept. */
export const LONG_VISITOR_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Concepción Featherstonehaw';
export const LONG_DEPARTMENT_NAME = 'Environmental Health, Safety and Regulatory Affairs (Europe)';

export async function expireSubscription(orgId: string): Promise<void> {
  await runSql(`UPDATE subscriptions SET "trialEndsAt" = now() WHERE "orgId" = $1`, [orgId]);
}

/** Shows a row's visit: in the detail pane, or as a screen. */
export async function openFirstVisit(page: Page): Promise<void> {
  await page.getByTestId('visits.row').first().getByRole('button').first().click();
}
