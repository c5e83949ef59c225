import { DAY_MS } from '../../src/shared/utils/time';
import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { getButton, getVisitRow, signIn } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

/** A host with a phone number, one waiting visitor, one on site and two expected. */
async function createHostWithVisitors() {
  const organization = await createTestOrganization();
  const { admin, host, createVisit } = organization;
  const hostUserId = host.userId;
  await host.request('PATCH', '/me', { phone: '+12025550112' });
  await createVisit({ hostUserId, company: 'Brightline Freight' });
  await admin.request('PATCH', 'settings', { requireHostApproval: true });
  await createVisit({ hostUserId, name: 'Mei-Ling Zhou', company: 'Corvid Legal' });
  for (const [index, name] of ['Jonas Weber', 'Amara Mensah'].entries()) {
    const expectedAt = new Date(Date.now() + (index + 1) * DAY_MS).toISOString();
    await createVisit({ hostUserId, name, expectedAt, initialStatus: 'expected' });
  }
  return organization;
}

test('host dashboard with the demo data', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Host');
  await page.getByTestId('approvals.card').first().waitFor();
  await captureScreen(page, 'home');
});

test('new request, profile and an offline host', async ({ openDevice, viewport }) => {
  const { host } = await createHostWithVisitors();
  const { page, setOnline } = await openDevice({ viewport });
  await signIn(page, host);
  await getButton(page, 'New request').click();
  await captureScreen(page, 'home-newRequest');
  await getButton(page, 'Close').click();
  await openMenuScreen(page, 'Profile');
  await captureScreen(page, 'profile');
  await openMenuScreen(page, 'Home');
  await setOnline(false);
  await getButton(page, '5 minutes').click();
  await page.getByText('Sends when you’re online').waitFor();
  await captureScreen(page, 'home-offline');
});

test('visitor list and a waiting visitor', async ({ openDevice, viewport }) => {
  const { security } = await createHostWithVisitors();
  const { page, setOnline } = await openDevice({ viewport });
  await signIn(page, security);
  await page
    .getByRole('radio', { name: /^Waiting/ })
    .or(getButton(page, /waiting for (a )?host/i))
    .first()
    .click();
  await getButton(page, /^Follow up:/).click();
  await getButton(page.getByRole('dialog'), 'Remind').click();
  await captureScreen(page, 'approvals-followUp');
  await getButton(page.getByRole('dialog'), 'Reassign').click();
  await captureScreen(page, 'approvals-reassign');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await openMenuScreen(page, 'Visitors');
  await getButton(page, 'Dates: Today').click();
  await captureScreen(page, 'history-dates');
  await page.getByRole('radio', { name: 'All dates' }).click();
  await captureScreen(page, 'history');
  await setOnline(false);
  await getButton(page, 'Status').click();
  await page.getByRole('radio', { name: 'Declined' }).click();
  await captureScreen(page, 'history-offlineEmpty');
  await getButton(page, 'Status: Declined').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Waiting for host' }).click();
  await getVisitRow(page, 'Waiting for host').click();
  await captureScreen(page, 'approvals-detail');
});

test('messages, read-only state and an erased visitor', async ({ openDevice, viewport }) => {
  const { orgId, admin, security, host, createVisit } = await createTestOrganization();
  const visit = await createVisit({ hostUserId: host.userId, company: 'Brightline Freight' });
  await security.request('POST', `visits/${visit.id}/messages`, {
    body: 'He has two pallets for you.',
  });
  await host.request('POST', `visits/${visit.id}/messages`, { body: 'Coming down in 5 minutes.' });
  const erasedVisit = await createVisit({ hostUserId: host.userId, name: 'Clara Vogt' });
  await admin.request('POST', `visits/${erasedVisit.id}/transitions`, { action: 'check_out' });
  await runSql(`UPDATE visits SET name = '', phone = '', "anonymizedAt" = now() WHERE id = $1`, [
    erasedVisit.id,
  ]);
  const { page, setOnline } = await openDevice({ viewport });
  await signIn(page, host);
  await getButton(page, 'New request').waitFor();
  await captureScreen(page, 'home-empty');
  await page.getByRole('radio', { name: 'Past' }).click();
  await getVisitRow(page, 'Erased visitor').click();
  await captureScreen(page, 'visitDetail-erased');
  await page.reload();
  await page.getByRole('radio', { name: 'On site 1' }).click();
  await getVisitRow(page, 'Tomás Herrera').click();
  await setOnline(false);
  await getButton(page, 'Send up').click();
  await page.getByText('Sends when you’re online').waitFor();
  await captureScreen(page, 'messages');
  await runSql(
    `UPDATE subscriptions SET "trialEndsAt" = now() - interval '1 day' WHERE "orgId" = $1`,
    [orgId],
  );
  await setOnline(true);
  await page.getByText('You · Not sent').waitFor();
  await captureScreen(page, 'messages-readOnly');
});
