import type { Page } from '@playwright/test';

/** Every API request except sign-in, sync and photos: what a screen loads from the server. */
const SCREEN_DATA_URL = /\/orgs\/[^/]+\//;

/** Leaves matching requests unanswered, so that a screen stays in its loading state. */
export async function stallRequests(page: Page, url: RegExp = SCREEN_DATA_URL): Promise<void> {
  await page.route(url, () => {});
}

/** Answers matching requests with status 500. */
export async function failRequests(page: Page, url: RegExp = SCREEN_DATA_URL): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: { statusCode: 500, code: 'INTERNAL_ERROR', message: 'injected failure' },
    }),
  );
}
