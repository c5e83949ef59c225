import { createTestOrganization, runSql } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { chooseOption, getButton, signIn } from './support/steps';

test('"Save and add another" creates one expected visit for each guest', async ({ openDevice }) => {
  const { host, departmentId } = await createTestOrganization();
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, host);
  await getButton(page, 'New request').click();
  await page.getByRole('radio', { name: 'Meeting' }).click();

  await page.getByLabel('Full name').fill('Jonas Weber');
  await page.getByLabel('Phone', { exact: true }).fill('(202) 555-0150');
  await getButton(page, 'Save and add another').click();
  await expect(page.getByLabel('Full name')).toHaveValue('');
  await page.getByLabel('Full name').fill('Clara Vogt');
  await page.getByLabel('Phone', { exact: true }).fill('(202) 555-0151');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { name: 'Expected 2' })).toBeVisible();
  const expected = {
    status: 'expected',
    hostUserId: host.userId,
    departmentId,
    passToken: expect.any(String),
  };
  await expect
    .poll(async () => (await host.request('GET', 'visits')).items)
    .toMatchObject([expected, expected]);
});

test('the reply to a message appears live', async ({ openDevice }) => {
  const { security, host, createVisit } = await createTestOrganization();
  const visit = await createVisit({ hostUserId: host.userId });
  const { page } = await openDevice();
  await signIn(page, security);
  const input = page.getByLabel('Message Anika Shah');

  await input.fill('He has a laptop to sign in.');
  await getButton(page, 'Send message').click();
  await expect(page.getByTestId('messages.message')).toHaveText(/You · \d\d:\d\d/);
  await host.request('POST', `visits/${visit.id}/messages`, { body: 'That is fine.' });

  await expect(
    page.getByTestId('messages.message').filter({ hasText: 'Anika Shah' }),
  ).toContainText('That is fine.');
  await expect(input).toHaveValue('');
});

test('a rejected message is marked, and "Try again" sends it', async ({ openDevice }) => {
  const { orgId, security, createVisit } = await createTestOrganization();
  const visit = await createVisit();
  const setTrialEnd = (offset: string) =>
    runSql('UPDATE subscriptions SET "trialEndsAt" = now() + $2::interval WHERE "orgId" = $1', [
      orgId,
      offset,
    ]);
  const { page, setOnline } = await openDevice();
  await signIn(page, security);
  const message = page.getByTestId('messages.message');
  await page.getByLabel('Write a message').fill('Parked in bay 4.');
  await setOnline(false);
  await getButton(page, 'Send message').click();
  await expect(message).toContainText('Sends when you’re online');
  await setTrialEnd('-1 day');
  await setOnline(true);
  await expect(message).toContainText('Not sent');
  await setTrialEnd('1 day');

  await getButton(message, 'Try again').click();

  await expect
    .poll(async () => (await security.request('GET', `visits/${visit.id}/messages`)).items)
    .toMatchObject([{ body: 'Parked in bay 4.' }]);
});

test('profile changes reach the server', async ({ openDevice }) => {
  const { security, departmentId } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await getButton(page, /Profile/).click();

  await page.getByLabel('Display name').fill('Vic Reyes');
  await page.getByLabel('Phone (optional)').fill('(202) 555-0120');
  await getButton(page, 'Save').click();
  await page.getByText('Your profile is saved').waitFor();
  await chooseOption(page, 'profile.department', 'Facilities');
  await page.getByRole('switch', { name: 'Push and email alerts' }).click();

  await expect
    .poll(() => security.request('GET', '/me'))
    .toMatchObject({
      displayName: 'Vic Reyes',
      phone: '+12025550120',
      notificationsOn: false,
      memberships: [{ departmentId }],
    });
});
