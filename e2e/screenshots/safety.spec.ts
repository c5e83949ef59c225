import { createTestOrganization } from '../../test/support/apiFixtures';
import { fillRegistration, getButton, signIn } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

// Offline, so that the roll call does not appear in the other screenshots of the demo data.
test('roll call', async ({ openDevice, viewport }) => {
  const { page, setOnline } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').locator('img').last().waitFor();
  await openMenuScreen(page, 'Roll call');
  await getButton(page, /visitors safe/).waitFor();
  await captureScreen(page, 'rollCall-reports');
  await setOnline(false);
  await getButton(page, 'Start roll call').click();
  await captureScreen(page, 'rollCall-start');
  await getButton(page.getByRole('dialog'), 'Start roll call').click();
  for (const safeCount of [1, 2, 3]) {
    await getButton(page, /^Safe:/)
      .first()
      .click();
    await page.getByRole('radio', { name: `Safe ${safeCount}` }).waitFor();
  }
  await captureScreen(page, 'rollCall');
  await page.getByRole('radio', { name: /^Safe/ }).click();
  await captureScreen(page, 'rollCall-safe');
  await getButton(page, 'End').click();
  await captureScreen(page, 'rollCall-end');
  await getButton(page.getByRole('dialog'), 'End roll call').click();
  await page.getByRole('heading', { name: /visitors safe/ }).waitFor();
  await captureScreen(page, 'rollCall-report');
});

test('watchlist', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization();
  await admin.request('POST', 'watchlist', {
    name: 'Gareth Locke',
    phone: '+12025550199',
    reason: 'Former contractor whose access was revoked. Call Dana before admitting.',
  });
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Front desk');
  await fillRegistration(page, { name: 'Locke Gareth' });
  await getButton(page, 'Check in now').click();
  await getButton(page, 'Show note').waitFor();
  await captureScreen(page, 'watchlist-warning');
  await getButton(page, 'Show note').click();
  await captureScreen(page, 'watchlist-warningDetails');
  await getButton(page, 'Admit').click();
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Watchlist');
  await captureScreen(page, 'watchlist');
  await getButton(page, /Former contractor/).click();
  await captureScreen(page, 'watchlist-entry');
  await getButton(page, 'Close').click();
  await getButton(page, /^Decisions/).click();
  await getButton(page, /Admitted by/).waitFor();
  await captureScreen(page, 'watchlist-decisions');
});

test('empty watchlist and roll call', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization();
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Front desk');
  await getButton(page, 'Roll call').last().click();
  await getButton(page.getByRole('dialog'), 'Start roll call').click();
  await getButton(page, 'End').waitFor();
  await captureScreen(page, 'rollCall-empty');
  await getButton(page, 'Back')
    .or(page.getByRole('navigation').getByRole('button', { name: 'Front desk' }))
    .click();
  await openMenuScreen(page, 'Watchlist');
  await captureScreen(page, 'watchlist-empty');
});
