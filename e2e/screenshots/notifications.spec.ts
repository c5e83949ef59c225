import { createTestOrganization } from '../../test/support/apiFixtures';
import { getButton, signIn } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, swipeNotification } from './support';

test('notifications', async ({ openDevice, viewport }) => {
  const { admin, security, host, createVisit } = await createTestOrganization();
  const hostUserId = host.userId;
  const { page, setOnline } = await openDevice({ viewport, hasTouch: true });
  await signIn(page, host);
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Notifications');
  await captureScreen(page, 'notifications-empty');
  await getButton(page, 'Turn on').click();

  const finishedVisit = await createVisit({ name: 'Ravi Kapoor', company: 'Apex', hostUserId });
  await security.request('POST', `visits/${finishedVisit.id}/transitions`, { action: 'check_out' });
  await createVisit();
  await host.request('POST', 'notifications/mark-all-read');
  await admin.request('PATCH', 'settings', { requireHostApproval: true });
  const waitingVisit = await createVisit({ name: 'Mei-Ling Zhou', hostUserId });
  await security.request('POST', `visits/${waitingVisit.id}/messages`, {
    body: 'She has a laptop to sign in.',
  });
  await captureScreen(page, 'notifications-alert');
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await captureScreen(page, 'notifications');

  await getButton(page, /^A visitor has arrived for Facilities/).click();
  await captureScreen(page, 'notifications-departmentArrival');
  await getButton(page, 'Close').click();
  await setOnline(false);
  await captureScreen(page, 'notifications-offline');
  await setOnline(true);
  await page.getByText('These are the notifications on this device').waitFor({ state: 'hidden' });

  await swipeNotification(page, 3, -200);
  await captureScreen(page, 'notifications-swipe');
});
