import {
  createEmailAddress,
  createTestOrganization,
  listEmails,
  runSql,
} from '../test/support/apiFixtures';
import { expect, test } from './support/fixtures';
import { chooseOption, getButton, openScreen, signIn } from './support/steps';

test('inviting a user lists them as invited and emails them', async ({ openDevice }) => {
  const { admin } = await createTestOrganization();
  const email = createEmailAddress();
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Users');

  await getButton(page, 'Invite user').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('radio', { name: 'Security' }).click();
  await chooseOption(page, 'members.department', 'Facilities');
  await getButton(page, 'Send invitation').click();

  await expect(getButton(page, new RegExp(`^${email}.*Invited`))).toContainText('Security');
  await expect
    .poll(() => listEmails(email))
    .toMatchObject([{ subject: 'Join Northwind Labs on Gatebook' }]);
});

test('a role change reaches an open app at once', async ({ openDevice }) => {
  const { admin, host } = await createTestOrganization();
  const hostDevice = await openDevice();
  await signIn(hostDevice.page, host);
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Users');

  await getButton(page, /Anika Shah/).click();
  await page.getByRole('radio', { name: 'Security' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(hostDevice.page.getByRole('navigation'), 'Front desk')).toBeVisible();
});

test('search finds one of 5,000 members', async ({ openDevice }) => {
  const { admin, orgId } = await createTestOrganization();
  await runSql(
    `WITH new_users AS (
       INSERT INTO users (id, email) SELECT gen_random_uuid(), 'staff' || number || '@' || $1 || '.example'
       FROM generate_series(1, 5000) AS number RETURNING id, email)
     INSERT INTO memberships (id, "orgId", "userId", role, "invitedEmail", "changeSeq")
     SELECT gen_random_uuid(), $1::uuid, id, 'user', email, 1 FROM new_users`,
    [orgId],
  );
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Users');

  await page.getByRole('searchbox').fill('staff4321');

  await expect(getButton(page, /^staff/)).toHaveText([/staff4321@/]);
});

test('an archived type leaves the form and stays on its visits', async ({ openDevice }) => {
  const { admin, createVisit } = await createTestOrganization();
  await createVisit();
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Types & purposes');

  await getButton(page, 'Edit: Guest').click();
  await getButton(page, 'Archive').click();
  await getButton(page, 'Restore: Guest').waitFor();

  await openScreen(page, 'Front desk');
  await expect(page.getByTestId('visits.detailPane')).toContainText('Guest');
  await getButton(page, 'Register visitor').first().click();
  await expect(page.getByRole('radiogroup', { name: 'Visitor type' })).toHaveText(
    'CustomerVendorContractorCandidate',
  );
});

test('a setting reaches an open desk live', async ({ openDevice }) => {
  const { admin, security } = await createTestOrganization();
  const desk = await openDevice();
  await signIn(desk.page, security);
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Settings');

  await page.getByRole('switch', { name: 'Require host approval' }).click();

  await expect(desk.page.getByRole('radio', { name: 'Waiting for host: 0' })).toBeVisible();
});
