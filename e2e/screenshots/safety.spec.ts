import { createTestOrganization } from '../../test/support/apiFixtures';
import { expireSubscription } from '../../test/support/expireSubscription';
import { fillRegistration, getButton, signIn } from '../support/steps';
import { LONG_DEPARTMENT_NAME, LONG_VISITOR_NAME } from './deskSteps';
import { test } from './fixtures';
import { failRequests, stallRequests } from './serverFaults';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

/** Longer than the interval in which the roster ignores a second tap. */
const MARK_INTERVAL_MS = 500;
const ENTRY = {
  name: 'Gareth Locke',
  phone: '+12025550199',
  reason: 'Former contractor whose access was revoked. Call Dana before admitting.',
};

test('roll call', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Security');
  await page.getByTestId('visits.row').locator('img').last().waitFor();
  // The roll call must not reach the server, whose demo data other captures show.
  await stallRequests(page, /\/sync$/);
  await getButton(page, 'Roll call').last().click();
  await captureScreen(page, 'rollCall-start');
  await getButton(page.getByRole('dialog'), 'Start roll call').click();
  for (const safeCount of [1, 2, 3]) {
    await getButton(page, /^Safe:/)
      .first()
      .click();
    await page.getByRole('radio', { name: `Safe ${safeCount}` }).waitFor();
    await page.waitForTimeout(MARK_INTERVAL_MS);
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

test('roll call of one visitor with the longest names', async ({ openDevice, viewport }) => {
  const { admin, security, createVisit } = await createTestOrganization();
  const department = await admin.request('POST', 'departments', { name: LONG_DEPARTMENT_NAME });
  await createVisit({ name: LONG_VISITOR_NAME, departmentId: department.id });
  const { page } = await openDevice({ viewport });
  await signIn(page, security);
  await getButton(page, 'Scan pass').waitFor();
  await getButton(page, 'Roll call').last().click();
  await getButton(page.getByRole('dialog'), 'Start roll call').click();
  await getButton(page, /^Safe:/).waitFor();
  await captureScreen(page, 'rollCall-longNames');
  await getButton(page, /^Safe:/).click();
  await page.getByText('Everyone is safe').last().waitFor();
  await captureScreen(page, 'rollCall-allSafe');
});

test('watchlist warning and its decision', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization();
  await admin.request('POST', 'watchlist', ENTRY);
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await openMenuScreen(page, 'Front desk');
  await fillRegistration(page, { name: 'Locke Gareth' });
  await getButton(page, 'Check in now').click();
  await getButton(page, 'Show note').waitFor();
  await captureScreen(page, 'watchlist-warning');
  await getButton(page, 'Show note').click();
  await captureScreen(page, 'watchlist-warningDetails');
  await getButton(page, 'Admit').click();
  await page.getByTestId('toast').click();
  await openMenuScreen(page, 'Watchlist');
  await getButton(page, /^Decisions/).click();
  await getButton(page, /Admitted by/).waitFor();
  await captureScreen(page, 'watchlistDecisions');
});

test('watchlist decisions without data', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization();
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await openMenuScreen(page, 'Watchlist');
  await getButton(page, /^Decisions/).click();
  await captureScreen(page, 'watchlistDecisions-empty');
  await getButton(page, 'Back').click();
  await failRequests(page);
  await getButton(page, /^Decisions/).click();
  await captureScreen(page, 'watchlistDecisions-error');
  await getButton(page, 'Back').click();
  await stallRequests(page);
  await getButton(page, /^Decisions/).click();
  await captureScreen(page, 'watchlistDecisions-loading');
});

test('watchlist entry', async ({ openDevice, viewport }) => {
  const { orgId, admin } = await createTestOrganization();
  await admin.request('POST', 'watchlist', ENTRY);
  const { page, setOnline } = await openDevice({ viewport });
  await signIn(page, admin);
  await openMenuScreen(page, 'Watchlist');
  await getButton(page, /Former contractor/).click();
  await getButton(page, 'Remove from watchlist').click();
  await captureScreen(page, 'watchlistEntry-remove');
  await getButton(page, 'Cancel').click();
  await setOnline(false);
  await page.getByText('Changing the watchlist needs a connection').waitFor();
  await captureScreen(page, 'watchlistEntry-offline');
  await expireSubscription(orgId);
  await setOnline(true);
  await page.getByText('removed, but not changed').waitFor();
  await captureScreen(page, 'watchlistEntry-readOnly');
});
