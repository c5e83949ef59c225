import { getButton, signIn } from '../support/steps';
import { test } from './fixtures';
import { captureScreen } from './support';
import { createHostWithVisits, openVisit } from './visitFixtures';

test('the desk follows up on a waiting visitor', async ({ openDevice, viewport }) => {
  const { security } = await createHostWithVisits({ securityCanApprove: true });
  const { page } = await openDevice({ viewport });
  const dialog = page.getByRole('dialog');
  await signIn(page, security);
  await page.getByRole('radio', { name: /^Waiting/ }).click();
  await getButton(page, /^Follow up:/).click();
  await getButton(dialog, 'Remind').click();
  await dialog.getByText('has been reminded').waitFor();
  await captureScreen(page, 'approvals-followUp');
  await getButton(dialog, 'Reassign').click();
  await captureScreen(page, 'approvals-reassign');
  await getButton(dialog, 'Cancel').click();
  await getButton(dialog, 'Approve').click();
  await captureScreen(page, 'approvals-reason');
});

test('the host declines', async ({ openDevice, viewport }) => {
  const { host } = await createHostWithVisits();
  const { page } = await openDevice({ viewport });
  await signIn(page, host);
  await getButton(page.getByTestId('approvals.card'), 'Decline').click();
  await captureScreen(page, 'approvals-decline');
});

test('the detail for a desk that may approve', async ({ openDevice, viewport }) => {
  const { security } = await createHostWithVisits({ securityCanApprove: true });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await page.getByRole('radio', { name: /^Waiting/ }).click();
  await openVisit(page, 'Mei-Ling Zhou');
  await captureScreen(page, 'approvals-detail');
});
