import {
  createAccount,
  createEmailAddress,
  createTestOrganization,
} from '../test/support/apiFixtures';
import { expect, test } from './support/fixtures';
import { getButton, openScreen, signIn } from './support/steps';

const DAY_MS = 24 * 60 * 60 * 1000;

test('creating an organization makes the user its admin, on a 14-day trial', async ({
  openDevice,
}) => {
  const email = createEmailAddress();
  const { page } = await openDevice();
  await signIn(page, { email });
  await page.getByLabel('Your name').fill('Dana Okafor');
  await getButton(page, 'Continue').click();

  await getButton(page, 'Create organization').click();
  await page.getByLabel('Organization name').fill('Acme Works');
  await getButton(page, 'Start trial').click();

  await expect(getButton(page, 'Acme Works, switch organization')).toContainText('Admin');
  const account = await createAccount('Dana Okafor', email);
  account.orgId = (await account.request('GET', '/me')).memberships[0].orgId;
  const { status, trialEndsAt } = await account.request('GET', 'subscription');
  expect({ status, dayCount: Math.round((Date.parse(trialEndsAt) - Date.now()) / DAY_MS) }).toEqual(
    { status: 'trialing', dayCount: 14 },
  );
});

test('accepting an invitation opens the organization', async ({ openDevice }) => {
  const { admin } = await createTestOrganization();
  const invited = await createAccount('Lena Fischer');
  await admin.request('POST', 'members', { email: invited.email, role: 'security' });
  const { page } = await openDevice();
  await signIn(page, invited);

  await getButton(page, 'Accept the invitation to Northwind Labs').click();

  await expect(getButton(page, 'Northwind Labs, switch organization')).toContainText('Security');
});

test('a wrong code shows an error', async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.getByLabel('Email').fill(createEmailAddress());
  await getButton(page, 'Send code').click();

  await page.getByLabel('6-digit code').fill('000000');

  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
});

test('without a department, security cannot register and is told to ask an admin', async ({
  openDevice,
}) => {
  const { security } = await createTestOrganization({ hasDepartment: false });
  const { page } = await openDevice();
  await signIn(page, security);

  await getButton(page, 'Register visitor').first().click();

  await expect(page.getByText('Ask an admin to create one')).toBeVisible();
  await expect(getButton(page, 'Check in now')).toBeHidden();
});

test('an admin creates the first department from the prompt and can then register', async ({
  openDevice,
}) => {
  const { admin } = await createTestOrganization({ hasDepartment: false });
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Front desk');
  await getButton(page, 'Register visitor').first().click();

  await getButton(page, 'Create department').click();
  await page.getByLabel('Department name').fill('Reception');
  await getButton(page, 'Create').click();

  await expect(page.getByTestId('registration.department')).toContainText('Reception');
});

test('signing out returns to sign-in, also after a restart', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await openScreen(page, 'Profile');

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Send code').waitFor();
  await page.reload();

  await expect(getButton(page, 'Send code')).toBeVisible();
});
