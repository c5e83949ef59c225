import { getButton } from '../support/steps';
import { doubleTextSize } from './doubleTextSize';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

test('admin with text at 200%', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Admin');
  await doubleTextSize(page);
  await captureScreen(page, 'largeText-overview');
  await openMenuScreen(page, 'Front desk');
  await captureScreen(page, 'largeText-frontDesk');
  await getButton(page, 'Register visitor').first().click();
  await captureScreen(page, 'largeText-registration');
  await getButton(page, 'Close').click();
  await openMenuScreen(page, 'Visitors');
  await captureScreen(page, 'largeText-history');
  await page
    .getByTestId('visits.row')
    .filter({ visible: true })
    .last()
    .getByRole('button')
    .first()
    .click();
  await captureScreen(page, 'largeText-visitDetail');
});

test('host with text at 200%', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Host');
  await doubleTextSize(page);
  await captureScreen(page, 'largeText-home');
  await openMenuScreen(page, 'Notifications');
  await captureScreen(page, 'largeText-notifications');
});
