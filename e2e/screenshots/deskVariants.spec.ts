// The desk's modal screens with text at 200% and in Arabic. No test here changes the demo data.
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { showCodeToCamera } from '../support/camera';
import { getButton } from '../support/steps';
import { openFirstVisit } from './deskSteps';
import { doubleTextSize } from './doubleTextSize';
import { test as baseTest } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';
import type { Device } from '../support/fixtures';

const VARIANTS = [
  { variant: 'largeText', locale: 'en-US', strings: en },
  { variant: 'arabic', locale: 'ar-AE', strings: ar },
];

for (const { variant, locale, strings } of VARIANTS) {
  const test = baseTest.extend<{ desk: Device }>({
    async desk({ openDevice, viewport }, provideFixture) {
      const device = await openDevice({ viewport, locale });
      await signInAsDemo(device.page, 'Admin');
      if (variant === 'largeText') await doubleTextSize(device.page);
      await openMenuScreen(device.page, strings.frontDesk.title);
      await device.page.getByTestId('visits.row').first().waitFor();
      await provideFixture(device);
    },
  });

  test(`registration and check-in, ${variant}`, async ({ desk: { page } }) => {
    await page.getByRole('radio', { name: strings.frontDesk.counters.expected }).click();
    await getButton(page, new RegExp(`^${strings.visits.actions.check_in}:`))
      .first()
      .click();
    await captureScreen(page, `checkIn-${variant}`);
    await getButton(page, strings.common.close).click();
    await getButton(page, strings.registration.title).first().click();
    await captureScreen(page, `registration-${variant}`);
    await page.getByLabel(strings.visits.fields.name).fill('Pri');
    await getButton(page, /: Pri/).last().waitFor();
    await captureScreen(page, `returningVisitors-${variant}`);
    await page.getByTestId('registration.host').click();
    await captureScreen(page, `registration-hostPicker-${variant}`);
  });

  test(`scanning and the pass, ${variant}`, async ({ desk: { page } }) => {
    await getButton(page, strings.passes.scan.title).click();
    await captureScreen(page, `scan-${variant}`);
    await getButton(page, strings.common.close).click();
    await showCodeToCamera(page, 'https://example.com');
    await getButton(page, strings.passes.scan.title).click();
    await page.getByTestId('passes.scanResult').waitFor();
    await captureScreen(page, `scan-unreadable-${variant}`);
    await getButton(page, strings.common.close).click();
    await page.getByRole('radio', { name: strings.frontDesk.counters.expected }).click();
    await getButton(page, new RegExp(`^${strings.visits.actions.check_in}:`))
      .first()
      .waitFor();
    await openFirstVisit(page);
    await getButton(page, strings.passes.title).click();
    await captureScreen(page, `pass-${variant}`);
  });

  test(`an active roll call, ${variant}`, async ({ desk: { page, setOnline } }) => {
    await setOnline(false);
    await getButton(page, strings.rollCall.title).last().click();
    await getButton(page.getByRole('dialog'), strings.rollCall.start.confirm).click();
    await page.getByTestId('rollCall.row').first().waitFor();
    await captureScreen(page, `rollCall-active-${variant}`);
  });

  test(`a new watchlist entry, ${variant}`, async ({ desk: { page } }) => {
    await openMenuScreen(page, strings.watchlist.title);
    await getButton(page, strings.watchlist.add).first().click();
    await captureScreen(page, `watchlistEntry-${variant}`);
  });
}
