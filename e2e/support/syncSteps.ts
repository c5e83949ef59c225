import type { Locator, Page } from '@playwright/test';
import type { Device } from './fixtures';
import { getButton, signIn } from './steps';

export function getBanner(page: Page, text: string): Locator {
  return page.getByRole('alert').filter({ hasText: text, visible: true });
}

export async function openSyncedDesk(
  openDevice: () => Promise<Device>,
  account: { email: string },
): Promise<Device> {
  const device = await openDevice();
  await signIn(device.page, account);
  await getButton(device.page, 'Register visitor').first().waitFor();
  return device;
}

export async function goOffline({ page, setOnline }: Device): Promise<void> {
  await setOnline(false);
  await getBanner(page, 'You’re offline').waitFor();
}

/** Makes the next batch's phone numbers invalid in transit, which the form itself would refuse. */
export async function rejectNextRegistration(page: Page): Promise<void> {
  await page.route(
    '**/sync',
    (route) =>
      route.continue({
        postData: route
          .request()
          .postData()
          ?.replace(/"\+1\d{10}"/g, '"+112"'),
      }),
    { times: 1 },
  );
}
