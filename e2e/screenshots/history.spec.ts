import { getButton, signIn } from '../support/steps';
import { test } from './fixtures';
import { failRequests } from './serverFaults';
import { captureScreen, openMenuScreen } from './support';
import { createHostWithVisits, openAllVisitors } from './visitFixtures';

test('the filters of the visitor list', async ({ openDevice, viewport }) => {
  const { security } = await createHostWithVisits();
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await openMenuScreen(page, 'Visitors');
  await getButton(page, 'Dates: Today').click();
  await captureScreen(page, 'history-dates');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await getButton(page, 'Department').click();
  await captureScreen(page, 'history-departments');
  await page.getByRole('radio', { name: /^International/ }).click();
  await captureScreen(page, 'history-noMatch');
});

test('older visits that cannot be loaded', async ({ openDevice, viewport }) => {
  const { security } = await createHostWithVisits();
  const { page } = await openDevice({ viewport });
  await failRequests(page);
  await signIn(page, security);
  await openAllVisitors(page);
  await getButton(page, 'Status').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'On site' }).click();
  await page.getByText('Older visits could not be loaded.').waitFor();
  await captureScreen(page, 'history-olderFailed');
});
