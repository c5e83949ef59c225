import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test } from './support/fixtures';
import { fillRegistration, getButton, openScreen, signIn } from './support/steps';

const ENTRY = { name: 'HERRERA, Tomas', reason: 'Access revoked' };

test('an entry that an admin adds warns at check-in, and the admission is listed', async ({
  openDevice,
}) => {
  const { admin } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Watchlist');
  await getButton(page, 'Add person').first().click();
  await page.getByLabel('Full name').fill(ENTRY.name);
  await page.getByLabel('Reason').fill(ENTRY.reason);
  await getButton(page, 'Save').click();
  await getButton(page, /HERRERA, Tomas/).waitFor();

  await openScreen(page, 'Front desk');
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();
  await getButton(page, 'Show note').click();
  await getButton(page, 'Admit').click();
  await getButton(page, /^Tomás Herrera Delivery.*#1/s).waitFor();

  await openScreen(page, 'Watchlist');
  await getButton(page, /^Decisions/).click();
  await expect(getButton(page, /Tomás Herrera.*Admitted by Dana Okafor/s)).toBeVisible();
});

test('a refusal offline is recorded on reconnecting, and registers no visit', async ({
  openDevice,
}) => {
  const { admin, security } = await createTestOrganization();
  await admin.request('POST', 'watchlist', ENTRY);
  const { page, setOnline } = await openDevice();
  await signIn(page, security);
  await fillRegistration(page);
  await setOnline(false);

  await getButton(page, 'Check in now').click();
  await getButton(page, 'Show note').click();
  await expect(page.getByText(ENTRY.reason)).toBeVisible();
  await getButton(page, 'Refuse entry').click();
  await setOnline(true);

  await expect
    .poll(async () => (await admin.request('GET', 'watchlist-decisions')).items)
    .toMatchObject([{ decision: 'refused' }]);
  expect((await admin.request('GET', 'visits')).items).toEqual([]);
});
