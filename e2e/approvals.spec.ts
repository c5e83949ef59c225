import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import {
  chooseOption,
  fillRegistration,
  getButton,
  getVisitRow,
  openScreen,
  signIn,
} from './support/steps';

const settings = { requireHostApproval: true };

test('the host approves with one tap, and the desk sees both steps on the timeline', async ({
  openDevice,
}) => {
  const { security, host } = await createTestOrganization({ settings });
  const hostPhone = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(hostPhone.page, host);
  const { page } = await openDevice();
  await signIn(page, security);
  await fillRegistration(page);
  await chooseOption(page, 'registration.host', 'Anika Shah');
  await getButton(page, 'Check in now').click();
  await expect(page.getByRole('radio', { name: 'Waiting for host: 1' })).toBeVisible();

  await getButton(hostPhone.page.getByTestId('approvals.card'), 'Approve').click();

  await expect(getVisitRow(page, 'Tomás Herrera')).toContainText('#1');
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /Registered by Victor Reyes/,
    /Waiting for host/,
    /Approved by Anika Shah/,
  ]);
  await expect(hostPhone.page.getByTestId('approvals.card')).toHaveCount(0);
});

test('a host whose approval loses a race is told who decided', async ({ openDevice }) => {
  const { security, host, createVisit } = await createTestOrganization({ settings });
  const visit = await createVisit({ hostUserId: host.userId });
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, host);
  await page.route('**/transitions', async (route) => {
    await security.request('POST', `visits/${visit.id}/transitions`, {
      action: 'decline',
      reason: 'Left',
    });
    await route.continue();
  });

  await getButton(page, 'Approve').click();

  await expect(page.getByText('Victor Reyes decided first')).toBeVisible();
});

test('the desk reassigns a waiting visitor, and the new host approves from the detail', async ({
  openDevice,
}) => {
  const { admin, security, host, createVisit } = await createTestOrganization({ settings });
  await createVisit({ hostUserId: host.userId });
  const adminTablet = await openDevice();
  await signIn(adminTablet.page, admin);
  await openScreen(adminTablet.page, 'Visitors');
  const { page } = await openDevice();
  await signIn(page, security);
  await page.getByRole('radio', { name: 'Waiting for host: 1' }).click();

  await getButton(page, 'Follow up: Tomás Herrera').click();
  await getButton(page.getByRole('dialog'), 'Reassign').click();
  await chooseOption(page, 'approvals.newHost', 'Dana Okafor');
  await getButton(page, 'Ask host').click();
  await getButton(adminTablet.page, 'Approve').click();

  await expect(page.getByRole('radio', { name: 'On site: 1' })).toBeVisible();
});

test('a quick reply that is sent offline reaches the desk after reconnecting', async ({
  openDevice,
}) => {
  const { security, host, createVisit } = await createTestOrganization({ settings });
  await createVisit({ hostUserId: host.userId });
  const desk = await openDevice();
  await signIn(desk.page, security);
  await desk.page.getByRole('radio', { name: 'Waiting for host: 1' }).click();
  const { page, setOnline } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, host);
  await page.getByTestId('approvals.card').waitFor();

  await setOnline(false);
  await getButton(page, 'On my way').click();
  await expect(page.getByTestId('messages.message')).toContainText('Sends when you’re online');
  await setOnline(true);

  await expect(desk.page.getByTestId('messages.message')).toHaveText(/Anika Shah.*I’m on my way\./);
});
