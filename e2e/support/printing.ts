import type { Page } from '@playwright/test';

/** Opens what `page` last printed or shared in a new page, as wide as a label. */
export async function openPrintedPage(page: Page): Promise<Page> {
  const html = await page.locator('#printed-page').getAttribute('srcdoc');
  const printedPage = await page.context().newPage();
  await printedPage.setViewportSize({ width: 800, height: 600 });
  await printedPage.setContent(html ?? '');
  return printedPage;
}
