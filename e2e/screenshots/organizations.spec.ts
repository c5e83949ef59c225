import { createAccount, createTestOrganization } from '../../test/support/apiFixtures';
import { getButton, signIn } from '../support/steps';
import { LONG_NAMES } from './adminSteps';
import { test } from './fixtures';
import { failRequests, stallRequests } from './serverFaults';
import { captureScreen } from './support';

test('an account without an organization', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signIn(page, await createAccount('Dana Okafor'));
  await getButton(page, 'Check for invitations').click();
  await page.getByText('No invitation has arrived yet').waitFor();
  await captureScreen(page, 'organizations-none');
  await getButton(page, 'Create organization').click();
  await getButton(page, 'Start trial').click();
  await captureScreen(page, 'organizations-createError');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'deleteAccount');
});

test('two organizations and an invitation', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization();
  await admin.request('POST', '/orgs', { name: LONG_NAMES.organization, timezone: 'UTC' });
  const inviter = await createTestOrganization({ name: 'Harborview Clinic' });
  await inviter.admin.request('POST', 'members', { email: admin.email, role: 'security' });
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await page.getByText('Choose an organization').waitFor();
  await captureScreen(page, 'organizations-choose');
  await getButton(page, /Northwind Labs/).click();
  await getButton(page, /switch organization/).click();
  await captureScreen(page, 'organizations-picker');
  await getButton(page, /^Decline/).click();
  await captureScreen(page, 'organizations-decline');
});

const FIRST_SYNC_STATES = [
  { state: 'loading', injectFault: stallRequests, text: 'Opening Northwind Labs' },
  { state: 'error', injectFault: failRequests, text: 'Try again' },
];

for (const { state, injectFault, text } of FIRST_SYNC_STATES) {
  test(`first sync: ${state}`, async ({ openDevice, viewport }) => {
    const { admin } = await createTestOrganization();
    const { page } = await openDevice({ viewport });
    await injectFault(page, /\/changes/);
    await signIn(page, admin);
    await page.getByText(text, { exact: true }).waitFor();
    await captureScreen(page, `firstSync-${state}`);
  });
}
