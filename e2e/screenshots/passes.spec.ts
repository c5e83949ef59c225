import { randomUUID } from 'node:crypto';
import { formatScanCode } from '../../src/shared/api/generated/passRules';
import { createTestOrganization } from '../../test/support/apiFixtures';
import { showCodeToCamera } from '../support/camera';
import { openPrintedPage } from '../support/printing';
import { fillRegistration, getButton, getVisitRow, signIn, takePhoto } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen } from './support';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Concepción Featherstonehaw';

test('visitor pass', async ({ openDevice, viewport }) => {
  const { security, host, createVisit } = await createTestOrganization();
  await createVisit({
    initialStatus: 'expected',
    name: 'Jonas Weber',
    company: 'Weber & Sohn',
    hostUserId: host.userId,
    expectedAt: '2077-01-15T19:00:00.000Z',
  });
  const { page, setOnline } = await openDevice({ viewport });
  await signIn(page, security);
  await page.getByRole('searchbox').fill('Weber');
  await getVisitRow(page, 'Jonas Weber').getByRole('button').first().click();
  await getButton(page, 'Visitor pass').click();
  await captureScreen(page, 'pass');
  await getButton(page, 'Send by email').click();
  await captureScreen(page, 'pass-email');
  await getButton(page, 'Cancel').click();
  await setOnline(false);
  await captureScreen(page, 'pass-offline');
  await getButton(page, 'Share pass').click();
  await (
    await openPrintedPage(page)
  ).pdf({ path: 'screenshots/pass.pdf', preferCSSPageSize: true });
});

test('scanning', async ({ openDevice, viewport }) => {
  const { orgId, security, createVisit } = await createTestOrganization();
  const onSite = await createVisit({ company: 'Brightline Freight' });
  const later = await createVisit({
    initialStatus: 'expected',
    name: LONG_NAME,
    expectedAt: '2077-01-15T19:00:00.000Z',
  });
  const codes = {
    badge: formatScanCode({ kind: 'badge', orgId, token: onSite.id }),
    otherDay: formatScanCode({ kind: 'pass', orgId, token: later.passToken }),
    otherOrganization: formatScanCode({ kind: 'pass', orgId: randomUUID(), token: randomUUID() }),
  };
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await getButton(page, 'Scan pass').click();
  await captureScreen(page, 'scan');
  for (const [name, code] of Object.entries(codes)) {
    await getButton(page, 'Close').click();
    await showCodeToCamera(page, code);
    await getButton(page, 'Scan pass').click();
    await page.getByTestId('passes.scanResult').waitFor();
    await captureScreen(page, `scan-${name}`);
  }
});

test('returning visitors', async ({ openDevice, viewport }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Tomoko Sato', phone: '+12025550143' });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await fillRegistration(page);
  await takePhoto(page);
  await getButton(page, 'Check in now').click();
  await getButton(page, 'Check out: Tomás Herrera').click();
  await getButton(page.getByRole('dialog'), 'Check out').click();
  await getButton(page, 'Register visitor').first().click();
  await page.getByLabel('Full name').fill('Tom');
  await getButton(page, 'Use these details: Tomás Herrera').waitFor();
  await captureScreen(page, 'returningVisitors');
  await getButton(page, 'Use these details: Tomás Herrera').click();
  await captureScreen(page, 'returningVisitors-applied');
});

for (const [labelName, labelSize] of Object.entries({ roll: '62 mm roll', sheet: '4 × 3 in' })) {
  test(`badges on a ${labelSize} label`, async ({ openDevice }) => {
    test.skip(
      test.info().project.name !== 'ipadLandscape',
      'A badge does not depend on the screen',
    );
    const { security } = await createTestOrganization();
    const { page } = await openDevice();
    await signIn(page, security);
    await getButton(page, /Profile/).click();
    await page.getByRole('radio', { name: labelSize }).click();
    await page.getByRole('switch', { name: 'Print at check-in' }).click();
    if (labelName === 'roll') await captureScreen(page, 'badgeSettings');
    await openMenuScreen(page, 'Front desk');
    for (const [fileName, name] of Object.entries({ long: LONG_NAME, markup: 'Eve <b>&" Moss' })) {
      await fillRegistration(page, { name });
      await page.getByLabel('Company (optional)').fill(name === LONG_NAME ? name : 'Corvid Legal');
      await takePhoto(page);
      await getButton(page, 'Check in now').click();
      const badge = await openPrintedPage(page);
      await badge.pdf({
        path: `screenshots/badge-${labelName}-${fileName}.pdf`,
        preferCSSPageSize: true,
      });
      await badge.close();
      await page.locator('#printed-page').evaluate((frame) => frame.remove());
    }
  });
}
