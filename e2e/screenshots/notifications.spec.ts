import { ar } from '../../src/shared/i18n/ar';
import { getButton, signIn } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo, swipeNotification } from './support';
import { createHostWithVisits } from './visitFixtures';

test('an alert, the dialogs and the swipe actions', async ({ openDevice, viewport }) => {
  const { security, host, waitingVisit, createVisit } = await createHostWithVisits();
  await host.request('POST', 'notifications/mark-all-read');
  await createVisit();
  const { page } = await openDevice({ viewport, hasTouch: true });
  await signIn(page, host);
  await openMenuScreen(page, 'Notifications');
  await page.evaluate(() => void (fakePush.state.promptResult = 'denied'));
  await getButton(page, 'Turn on').click();

  await security.request('POST', `visits/${waitingVisit.id}/messages`, {
    body: 'She has a laptop to sign in.',
  });
  await page.getByTestId('toast').waitFor();
  await captureScreen(page, 'notifications-alert');
  await page.getByTestId('toast').waitFor({ state: 'hidden' });

  await getButton(page, /^Unread: A visitor has arrived for Facilities/).click();
  await captureScreen(page, 'notifications-departmentArrival');
  await getButton(page, 'Close').click();
  await getButton(page, /^Actions for: Victor Reyes wrote/).click();
  await captureScreen(page, 'notifications-actions');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await swipeNotification(page, 2, -200);
  await captureScreen(page, 'notifications-swipe');
});

test('the swipe actions in Arabic', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport, locale: 'ar-AE', hasTouch: true });
  await signInAsDemo(page, 'Host');
  await openMenuScreen(page, ar.notifications.title);
  await page.getByTestId('notifications.row').first().waitFor();
  await swipeNotification(page, 0, 200);
  await captureScreen(page, 'notifications-swipeArabic');
});
