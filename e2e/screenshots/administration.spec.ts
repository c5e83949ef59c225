import {
  createAccount,
  createEmailAddress,
  createTestOrganization,
  runSql,
} from '../../test/support/apiFixtures';
import { getButton } from '../support/steps';
import { LONG_NAMES, signInAndOpen } from './adminSteps';
import { test } from './fixtures';
import { failRequests } from './serverFaults';
import { captureScreen } from './support';

test('the only member', async ({ openDevice, viewport }) => {
  const admin = await createAccount('Dana Okafor');
  await admin.request('POST', '/orgs', { name: 'Acme Works', timezone: 'UTC' });
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Users');
  await captureScreen(page, 'members-onlyMember');
  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Email', { exact: true }).fill(admin.email);
  await getButton(page, 'Send invitation').click();
  await page.getByText('already a member').waitFor();
  await captureScreen(page, 'members-inviteError');
  await getButton(page, 'Cancel').click();
  await getButton(page, /\(you\)/).click();
  await page.getByRole('radio', { name: 'Host' }).click();
  await captureScreen(page, 'members-ownRole');
  await getButton(page, 'Cancel').click();
  await page.getByRole('searchbox').fill('zz');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'members-noMatches');
});

test('invited and deactivated members with long names', async ({ openDevice, viewport }) => {
  const { admin, host } = await createTestOrganization();
  const department = await admin.request('POST', 'departments', { name: LONG_NAMES.department });
  await admin.request('POST', 'members', {
    email: createEmailAddress(),
    name: LONG_NAMES.person,
    role: 'user',
    departmentId: department.id,
  });
  await admin.request('PATCH', `members/${host.membershipId}`, { active: false });
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Users');
  await captureScreen(page, 'members-longNames');
  await getButton(page, /Anika Shah/).click();
  await captureScreen(page, 'members-reactivate');
  await getButton(page, 'Cancel').click();
  await getButton(page, /Maximiliana/).click();
  await captureScreen(page, 'members-edit');
  await getButton(page, 'Withdraw invitation').click();
  await captureScreen(page, 'members-withdraw');
});

test('a member of a read-only organization', async ({ openDevice, viewport }) => {
  const { admin, orgId } = await createTestOrganization();
  await runSql(`UPDATE subscriptions SET status = 'expired' WHERE "orgId" = $1`, [orgId]);
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Users');
  await getButton(page, /Anika Shah/).click();
  await captureScreen(page, 'members-editReadOnly');
});

test('editing a department', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization();
  await admin.request('POST', 'departments', { name: LONG_NAMES.department });
  const { id } = await admin.request('POST', 'departments', { name: 'Mailroom' });
  await admin.request('PATCH', `departments/${id}`, { archived: true });
  const { page, setOnline } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Departments');
  await captureScreen(page, 'departments-longNames');
  await getButton(page, /^Facilities/).click();
  await page.getByLabel('Department name').fill('mailroom');
  await getButton(page, 'Save').click();
  await page.getByText('already in use').waitFor();
  await captureScreen(page, 'departments-duplicate');
  await setOnline(false);
  await page.getByLabel('Department name').fill('Workplace');
  await getButton(page, 'Save').click();
  await page.getByText('This needs a connection').waitFor();
  await captureScreen(page, 'departments-saveOffline');
});

test('editing a purpose', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization();
  const [{ id }] = (await admin.request('GET', '/changes')).purposes;
  await admin.request('PATCH', `purposes/${id}`, { name: LONG_NAMES.department });
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Types & purposes');
  await page.getByRole('radio', { name: 'Purposes' }).click();
  await captureScreen(page, 'visitOptions-purposes');
  await getButton(page, 'Edit: Delivery').click();
  await captureScreen(page, 'visitOptions-edit');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'New purpose').click();
  await getButton(page, 'Create').click();
  await captureScreen(page, 'visitOptions-fieldErrors');
});

test('changing settings', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization({
    name: LONG_NAMES.organization,
    settings: { requireHostApproval: true, autoCheckoutHour: 20 },
  });
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Settings');
  await getButton(page, /Organization name/).click();
  await captureScreen(page, 'settings-rename');
  await getButton(page, 'Cancel').click();
  await failRequests(page);
  await page.getByRole('switch', { name: 'Require a photo' }).click();
  await page.getByTestId('toast').waitFor();
  await captureScreen(page, 'settings-saveFailed');
  await page.getByTestId('organizations.timezone').click();
  await captureScreen(page, 'settings-timezone');
});
