import {
  createEmailAddress,
  createTestOrganization,
  readSignInCode,
} from '../../test/support/apiFixtures';
import { fillRegistration, getButton, signIn, takePhoto } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

test('front desk and registration', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').first().locator('img').waitFor();
  await captureScreen(page, 'frontDesk');
  await getButton(page, /^Check out:/)
    .first()
    .click();
  await captureScreen(page, 'frontDesk-checkOut');
  await getButton(page, 'Not now').click();
  await fillRegistration(page);
  await takePhoto(page);
  await captureScreen(page, 'registration');
  await page.getByTestId('registration.host').click();
  await captureScreen(page, 'registration-hostPicker');
  await page.getByLabel('Omar Haddad', { exact: true }).click();
  await getButton(page, 'Save as expected').click();
  await captureScreen(page, 'registration-expectedTime');
});

test('visitor detail', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').nth(2).getByRole('button').first().click();
  await captureScreen(page, 'visitDetail');
});

test('sign-in and a new organization', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await captureScreen(page, 'signIn');
  const email = createEmailAddress();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Email').press('Enter');
  await page.getByLabel('6-digit code').fill('4817');
  await captureScreen(page, 'signIn-code');
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByLabel('Your name').fill('Noor Rahman');
  await captureScreen(page, 'signIn-name');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Create organization').waitFor();
  await captureScreen(page, 'organizations-none');
  await getButton(page, 'Create organization').click();
  await page.getByLabel('Organization name').fill('Halden Robotics');
  await captureScreen(page, 'organizations-create');
  await getButton(page, 'Start trial').click();
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Front desk');
  await captureScreen(page, 'frontDesk-empty');
  await getButton(page, 'Register visitor').first().click();
  await captureScreen(page, 'registration-noDepartments');
});

test('visitors who wait for their host', async ({ openDevice, viewport }) => {
  const { security, host, createVisit } = await createTestOrganization({
    settings: { requireHostApproval: true },
  });
  await createVisit({ hostUserId: host.userId, company: 'Brightline Freight' });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await page.getByRole('radio', { name: /Waiting for host/ }).click();
  await captureScreen(page, 'frontDesk-waiting');
  await getButton(page, 'Register visitor').first().click();
  await getButton(page, 'Check in now').click();
  await captureScreen(page, 'registration-errors');
});
