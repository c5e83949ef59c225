import {
  createEmailAddress,
  createTestOrganization,
  listEmails,
} from '../test/support/apiFixtures';
import { showImageToCamera } from './support/camera';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { openPrintedPage } from './support/printing';
import { fillRegistration, getButton, getVisitRow, signIn, takePhoto } from './support/steps';

test('a pass that is made and shared offline scans to its visit', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page, setOnline } = await openDevice();
  await signIn(page, security);
  await fillRegistration(page);
  await setOnline(false);
  await getButton(page, 'Save as expected').click();
  await page.getByLabel('Expected date').fill('2077-01-15');
  await getButton(page, 'Save').click();
  await page.getByRole('searchbox').fill('Herrera');
  await getButton(page, 'Visitor pass').click();

  await getButton(page, 'Share pass').click();
  const pass = await openPrintedPage(page);
  await showImageToCamera(page, await pass.screenshot({ fullPage: true }));
  await getButton(page, 'Back').click();
  await getButton(page, 'Scan pass').click();

  await expect(page.getByTestId('passes.scanResult')).toContainText(
    /This pass is for another day.*15 Jan 2077.*Tomás Herrera/,
  );
});

test('a pass is emailed with a calendar attachment', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ initialStatus: 'expected', expectedAt: '2077-01-15T14:30:00.000Z' });
  const email = createEmailAddress();
  const { page } = await openDevice();
  await signIn(page, security);
  await page.getByRole('searchbox').fill('Herrera');
  await getButton(page, 'Visitor pass').click();

  await getButton(page, 'Send by email').click();
  await page.getByLabel('Visitor’s email').fill(email);
  await getButton(page, 'Send pass').click();

  await expect
    .poll(() => listEmails(email))
    .toMatchObject([{ attachmentNames: ['pass.png', 'visit.ics'] }]);
});

test('printing at check-in works offline, and keeps markup in a name as text', async ({
  openDevice,
}) => {
  const { security } = await createTestOrganization();
  const { page, setOnline } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, security);
  await page.getByRole('tab', { name: /More/ }).click();
  await getButton(page, /Profile/).click();
  await page.getByRole('switch', { name: 'Print at check-in' }).click();
  await page.reload();
  await fillRegistration(page, { name: 'Eve <b>&"' });
  await takePhoto(page);
  await setOnline(false);

  await getButton(page, 'Check in now').click();

  const badge = await openPrintedPage(page);
  await expect(badge.locator('main:has(img)')).toContainText(/Eve <b>&".*Facilities.*T1-1/s);
});

test('the code on a printed badge offers check-out', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit();
  const { page } = await openDevice();
  await signIn(page, security);
  await getButton(page, 'Print badge').click();
  await showImageToCamera(page, await (await openPrintedPage(page)).screenshot());

  await getButton(page, 'Scan pass').click();

  await expect(getButton(page.getByTestId('passes.scanResult'), 'Check out')).toBeVisible();
});

test('typing an expected visitor on a phone checks in that visit, not a duplicate', async ({
  openDevice,
}) => {
  const { security, createVisit } = await createTestOrganization();
  const { id } = await createVisit({ initialStatus: 'expected' });
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, security);
  await getButton(page, 'Register visitor').click();
  await takePhoto(page);

  await page.getByLabel('Phone', { exact: true }).fill('0177');
  await getButton(page, 'Check in this visit: Tomás Herrera').click();
  await page.getByRole('heading', { name: 'Check in', exact: true }).waitFor();
  await getButton(page, 'Check in now').click();

  await getVisitRow(page, 'Tomás Herrera').waitFor();
  await expect
    .poll(async () => (await security.request('GET', 'visits')).items)
    .toMatchObject([{ id, status: 'checked_in', photoKey: expect.any(String) }]);
});
