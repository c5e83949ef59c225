import { createTestOrganization } from '../../test/support/apiFixtures';
import { openPrintedPage } from '../support/printing';
import { fillRegistration, getButton, signIn, takePhoto } from '../support/steps';
import { LONG_VISITOR_NAME } from './deskSteps';
import { test } from './fixtures';
import { openMenuScreen } from './support';

const LABEL_SIZES = { roll: '62 mm roll', sheet: '4 × 3 in' };
const VISITORS = {
  long: { name: LONG_VISITOR_NAME, company: LONG_VISITOR_NAME },
  markup: { name: 'Eve <b>&" Moss', company: 'Corvid Legal' },
};

for (const [sizeName, labelSize] of Object.entries(LABEL_SIZES)) {
  test(`badges on a ${labelSize} label`, async ({ openDevice }) => {
    const { security } = await createTestOrganization();
    const { page } = await openDevice();
    await signIn(page, security);
    await getButton(page, /Profile/).click();
    await page.getByRole('radio', { name: labelSize }).click();
    await page.getByRole('switch', { name: 'Print at check-in' }).click();
    await openMenuScreen(page, 'Front desk');

    for (const [visitorKey, { name, company }] of Object.entries(VISITORS)) {
      await fillRegistration(page, { name });
      await page.getByLabel('Company (optional)').fill(company);
      await takePhoto(page);
      await getButton(page, 'Check in now').click();
      const badge = await openPrintedPage(page);
      await badge.pdf({
        path: `screenshots/badge-${sizeName}-${visitorKey}.pdf`,
        preferCSSPageSize: true,
      });
      await badge.close();
      await page.locator('#printed-page').evaluate((frame) => frame.remove());
    }
  });
}
