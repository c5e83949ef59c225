import type { Page } from '@playwright/test';

/** The longest values that the forms accept. */
export const LONG_VISITOR_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Concepción Featherstonehaw';
export const LONG_DEPARTMENT_NAME = 'Environmental Health, Safety and Regulatory Affairs (Europe)';

/** Shows a row's visit: in the detail pane, or as a screen. */
export async function openFirstVisit(page: Page): Promise<void> {
  await page.getByTestId('visits.row').getByRole('button').first().click();
}
