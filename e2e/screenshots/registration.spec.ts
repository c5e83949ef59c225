import { createTestOrganization } from '../../test/support/apiFixtures';
import { fillRegistration, getButton, signIn, takePhoto } from '../support/steps';
import { LONG_DEPARTMENT_NAME, LONG_VISITOR_NAME, openFirstVisit } from './deskSteps';
import { test } from './fixtures';
import { captureScreen, signInAsDemo } from './support';

test('registration', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await fillRegistration(page);
  await takePhoto(page);
  await captureScreen(page, 'registration');
  await page.getByTestId('registration.host').click();
  await captureScreen(page, 'registration-hostPicker');
  await page.getByLabel('Omar Haddad', { exact: true }).click();
  await getButton(page, 'Save as expected').click();
  await captureScreen(page, 'registration-expectedTime');
});

test('registration with a required photo and invalid fields', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization({ settings: { photoRequired: true } });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();
  await captureScreen(page, 'registration-photoMissing');
  await page.getByLabel('Full name').fill('');
  await page.getByLabel('Phone', { exact: true }).fill('12ab');
  await page.getByText('Enter a valid phone number').waitFor();
  await captureScreen(page, 'registration-errors');
});

test('registration without a department', async ({ openDevice, viewport }) => {
  const { security } = await createTestOrganization({ hasDepartment: false });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await getButton(page, 'Register visitor').first().click();
  await captureScreen(page, 'registration-noDepartments');
});

test('the camera permission denied', async ({ openDevice, viewport }) => {
  const { admin, security, createVisit } = await createTestOrganization();
  await createVisit({ initialStatus: 'expected' });
  const { page } = await openDevice({ viewport, permissions: [] });
  await signIn(page, security);
  await getButton(page, 'Register visitor').first().click();
  await page.getByText('carry on without a photo').waitFor();
  await captureScreen(page, 'registration-cameraDenied');
  await admin.request('PATCH', 'settings', { photoRequired: true });
  await page.getByText('only be saved as expected').waitFor();
  await captureScreen(page, 'registration-cameraDeniedRequired');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: /^Expected/ }).click();
  await getButton(page, /^Check in:/).click();
  await captureScreen(page, 'checkIn-cameraDeniedRequired');
  await getButton(page, 'Close').click();
  await getButton(page, 'Scan pass').click();
  await captureScreen(page, 'scan-cameraDenied');
});

test('returning visitors', async ({ openDevice, viewport }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ name: 'Tomoko Sato', phone: '+12025550143' });
  await createVisit({
    initialStatus: 'expected',
    name: LONG_VISITOR_NAME.replace('Maximiliana', 'Tomasina'),
    phone: '+12025550144',
  });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await fillRegistration(page);
  await takePhoto(page);
  await getButton(page, 'Check in now').click();
  await getButton(page, 'Check out: Tomás Herrera').click();
  await getButton(page.getByRole('dialog'), 'Check out').click();
  await page.getByTestId('toast').filter({ hasText: 'checked out' }).click();
  await getButton(page, 'Register visitor').first().click();
  await page.getByLabel('Full name').fill('Tom');
  await getButton(page, 'Use these details: Tomás Herrera').waitFor();
  await captureScreen(page, 'returningVisitors');
  await getButton(page, 'Use these details: Tomás Herrera').click();
  await captureScreen(page, 'returningVisitors-applied');
});

test('check-in of an expected visitor', async ({ openDevice, viewport }) => {
  const { admin, security, host, createVisit } = await createTestOrganization({
    settings: { photoRequired: true },
  });
  const { id } = await createVisit({
    initialStatus: 'expected',
    company: 'Brightline Freight',
    hostUserId: host.userId,
    expectedAt: new Date().toISOString(),
    note: 'Needs step-free access.',
  });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await page.getByRole('radio', { name: /^Expected/ }).click();
  await getButton(page, /^Check in:/).click();
  await captureScreen(page, 'checkIn');
  await admin.request('POST', `visits/${id}/transitions`, { action: 'cancel' });
  await page.getByText('no longer expected').waitFor();
  await captureScreen(page, 'checkIn-statusChanged');
});

test('correcting a visit with the longest names', async ({ openDevice, viewport }) => {
  const { admin, security, createVisit } = await createTestOrganization();
  const department = await admin.request('POST', 'departments', { name: LONG_DEPARTMENT_NAME });
  await createVisit({ name: LONG_VISITOR_NAME, departmentId: department.id });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await openFirstVisit(page);
  await getButton(page, 'New photo').click();
  await captureScreen(page, 'retakePhoto');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Company (optional)').fill('Corvid Legal');
  await captureScreen(page, 'editVisit');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'editVisit-discard');
});

test('editing an expected visit', async ({ openDevice, viewport }) => {
  const { security, createVisit } = await createTestOrganization();
  await createVisit({ initialStatus: 'expected', expectedAt: new Date().toISOString() });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await page.getByRole('radio', { name: /^Expected/ }).click();
  await openFirstVisit(page);
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'editVisit-expected');
});
