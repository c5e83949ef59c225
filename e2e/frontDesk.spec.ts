import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import {
  chooseOption,
  fillRegistration,
  getButton,
  getVisitRow,
  signIn,
  takePhoto,
} from './support/steps';

test('a walk-in with a photo appears on site with a badge number, and the host is notified live', async ({
  openDevice,
}) => {
  const { security, host } = await createTestOrganization();
  const hostPhone = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(hostPhone.page, host);
  await hostPhone.page.getByRole('tab', { name: /Notifications/ }).click();
  const { page } = await openDevice();
  await signIn(page, security);

  await fillRegistration(page);
  await takePhoto(page);
  await chooseOption(page, 'registration.host', 'Anika Shah');
  await getButton(page, 'Check in now').click();

  await expect(getVisitRow(page, 'Tomás Herrera')).toContainText('#1');
  await expect(getVisitRow(page, 'Tomás Herrera')).not.toContainText('T1-');
  await expect(hostPhone.page.getByText('Tomás Herrera has arrived').first()).toBeVisible();
  await expect
    .poll(async () => (await host.request('GET', 'visits')).items[0].photoKey)
    .not.toBeNull();
});

test('the phone "12ab" shows an error and disables saving', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await getButton(page, 'Register visitor').first().click();

  await page.getByLabel('Phone', { exact: true }).fill('12ab');

  await expect(page.getByText('Enter a valid phone number')).toBeVisible();
  await expect(getButton(page, 'Check in now')).toBeDisabled();
  await expect(getButton(page, 'Save as expected')).toBeDisabled();
});

test('two taps on "Check in now" register one visit', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await fillRegistration(page);

  await getButton(page, 'Check in now').dblclick();

  await expect(getVisitRow(page, 'Tomás Herrera')).toContainText('#1');
  expect((await security.request('GET', 'visits')).items).toHaveLength(1);
});

test('"Save as expected" asks for the time and saves an expected visit', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await fillRegistration(page);

  await getButton(page, 'Save as expected').click();
  await page.getByLabel('Expected date').fill('2077-01-15');
  await page.getByLabel('Expected time').fill('09:30');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await security.request('GET', 'visits')).items)
    .toMatchObject([{ status: 'expected', expectedAt: '2077-01-15T14:30:00.000Z' }]);
});

test('checking in an expected visitor takes the photo then', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization({
    settings: { photoRequired: true },
  });
  await createVisit({ initialStatus: 'expected' });
  const { page } = await openDevice();
  await signIn(page, security);
  await page.getByRole('radio', { name: /Expected today/ }).click();

  await getButton(page, 'Check in: Tomás Herrera').click();
  await takePhoto(page);
  await getButton(page, 'Check in now').click();

  await expect
    .poll(async () => (await security.request('GET', 'visits')).items)
    .toMatchObject([{ status: 'checked_in', photoKey: expect.any(String) }]);
});

test('with the camera denied and a photo required, check-in is refused', async ({ openDevice }) => {
  const { security } = await createTestOrganization({ settings: { photoRequired: true } });
  const { page } = await openDevice({ permissions: [] });
  await signIn(page, security);
  await fillRegistration(page);

  await getButton(page, 'Check in now').click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByText('Take one, or save the visit as expected')).toBeVisible();
});

test('an edit shows in the detail and its timeline', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit();
  const { page } = await openDevice();
  await signIn(page, security);

  await getButton(page, 'Edit').click();
  await page.getByLabel('Company (optional)').fill('Brightline Freight');
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('visits.detailPane')).toContainText(
    /Brightline Freight.*Edited by Victor Reyes/,
  );
});

test('closing a changed form asks before discarding it', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await fillRegistration(page);

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Full name')).toHaveValue('Tomás Herrera');
});

test('searching by badge number narrows the list', async ({ openDevice }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Inés Díaz' });
  await createVisit({ name: 'Łukasz Nowak' });
  const { page } = await openDevice();
  await signIn(page, security);

  await page.getByRole('searchbox').fill('#1');

  await expect(page.getByTestId('visits.row')).toHaveText([/Inés Díaz/]);
});

test('on a phone, saving scrolls the first invalid field into view', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, security);
  await getButton(page, 'Register visitor').first().click();
  await page.getByLabel('Full name').fill('Tomás Herrera');
  await page.getByLabel('Phone', { exact: true }).fill('(202) 555-0177');

  await getButton(page, 'Check in now').click();

  await expect(page.getByText('Choose one.')).toBeInViewport();
});

test("an arrival at another desk does not replace the detail pane's visitor", async ({
  openDevice,
}) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Inés Díaz' });
  const { page } = await openDevice();
  await signIn(page, security);
  await getVisitRow(page, 'Inés Díaz').waitFor();

  await createVisit({ name: 'Łukasz Nowak' });

  await getVisitRow(page, 'Łukasz Nowak').waitFor();
  await expect(page.getByTestId('visits.detailPane')).toContainText('Inés Díaz');
});
