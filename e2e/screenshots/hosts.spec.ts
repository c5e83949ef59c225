import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { test } from '../support/fixtures';
import { getButton, getVisitRow, signIn } from '../support/steps';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

test('host dashboard, new request and profile', async ({ openDevice, viewport }) => {
  const { page, setOnline } = await openDevice({ viewport });
  await signInAsDemo(page, 'Host');
  await page.getByTestId('approvals.card').first().waitFor();
  await captureScreen(page, 'home');
  await getButton(page, 'New request').click();
  await captureScreen(page, 'home-newRequest');
  await getButton(page, 'Close').click();
  await openMenuScreen(page, 'Profile');
  await captureScreen(page, 'profile');
  await openMenuScreen(page, 'Home');
  await setOnline(false);
  await getButton(page, '5 minutes').first().click();
  await captureScreen(page, 'home-offline');
});

test('waiting visitor at the desk', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await openMenuScreen(page, 'Visitors');
  await getButton(page, 'Status').click();
  await captureScreen(page, 'history-status');
  await page.getByRole('dialog').getByRole('radio', { name: 'Waiting for host' }).click();
  await getVisitRow(page, 'Waiting for host').first().click();
  await getButton(page, 'Remind').click();
  await captureScreen(page, 'approvals-detail');
  await page.reload();
  await page
    .getByRole('radio', { name: /^Waiting/ })
    .or(getButton(page, /waiting for host/i))
    .first()
    .click();
  await getButton(page, /^Follow up:/)
    .first()
    .click();
  await captureScreen(page, 'approvals-followUp');
  await getButton(page.getByRole('dialog'), 'Reassign').click();
  await captureScreen(page, 'approvals-reassign');
});

test('visitor list', async ({ openDevice, viewport }) => {
  const { page, setOnline } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await openMenuScreen(page, 'Visitors');
  await captureScreen(page, 'history');
  await getButton(page, 'Dates: Today').click();
  await captureScreen(page, 'history-dates');
  await getButton(page, 'Apply').click();
  await setOnline(false);
  await page.getByLabel('Name, phone or badge number', { exact: true }).last().fill('Nobody');
  await captureScreen(page, 'history-offlineEmpty');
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
  await captureScreen(page, 'messages');
  await runSql(
    `UPDATE subscriptions SET "trialEndsAt" = now() - interval '1 day' WHERE "orgId" = $1`,
    [orgId],
  );
  await setOnline(true);
  await page.getByText('You · Not sent').waitFor();
  await captureScreen(page, 'messages-readOnly');
});
