// The admin's pushed screens, modal screens and dialogs at 200% text and in Arabic.
import type { Page } from '@playwright/test';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { chooseCsvFile } from '../support/dataSteps';
import { getButton } from '../support/steps';
import { doubleTextSize } from './doubleTextSize';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

const VARIANTS = [
  { variant: 'largeText', locale: 'en-US', strings: en },
  { variant: 'arabic', locale: 'ar-AE', strings: ar },
];

for (const { variant, locale, strings } of VARIANTS) {
  test.describe(variant, () => {
    let page: Page;

    test.beforeEach(async ({ openDevice, viewport }) => {
      ({ page } = await openDevice({ viewport, locale }));
      await signInAsDemo(page, 'Admin');
      if (variant === 'largeText') await doubleTextSize(page);
    });

    test('invitation and import', async () => {
      await openMenuScreen(page, strings.members.title);
      await getButton(page, strings.members.invite).click();
      await captureScreen(page, `members-invite-${variant}`);
      await getButton(page, strings.common.cancel).click();
      await getButton(page, strings.members.import).click();
      await captureScreen(page, `memberImport-${variant}`);
      const lines = ['Name,Email,Department', 'Inés Díaz,ines@test.example,Research'];
      await chooseCsvFile(page, lines, strings.memberImport.choose.action);
      await getButton(page, strings.common.continue).waitFor();
      await captureScreen(page, `memberImport-preview-${variant}`);
      await getButton(page, strings.common.continue).click();
      await captureScreen(page, `memberImport-confirm-${variant}`);
    });

    test('erasure', async () => {
      const { title, search } = strings.privacy;
      await openMenuScreen(page, strings.settings.title);
      await getButton(page, new RegExp(`^${title}`)).click();
      await getButton(page, new RegExp(search.title)).click();
      await page.getByRole('searchbox', { name: search.placeholder }).fill('an');
      const firstResult = getButton(page, /\+\d/).first();
      await firstResult.waitFor();
      await captureScreen(page, `erasure-search-${variant}`);
      await firstResult.click();
      await page.getByRole('checkbox').first().waitFor();
      await captureScreen(page, `erasure-${variant}`);
    });

    test('organization picker', async () => {
      await getButton(page, /Northwind Labs/).click();
      await captureScreen(page, `organizations-picker-${variant}`);
      await getButton(page, strings.organizations.create.title).click();
      await captureScreen(page, `organizations-create-${variant}`);
    });
  });
}
