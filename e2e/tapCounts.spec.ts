import type { Page } from '@playwright/test';
import { formatScanCode } from '../src/shared/api/generated/passRules';
import { createTestOrganization, type TestAccount } from '../test/support/apiFixtures';
import { showCodeToCamera } from './support/camera';
import { expect, test, type Device } from './support/fixtures';
import {
  chooseOption,
  fillRegistration,
  getButton,
  getVisitRow,
  signIn,
  takePhoto,
} from './support/steps';

/** Counts the taps that reach the page during `performFlow`. Typing makes none. */
async function countTaps(page: Page, performFlow: () => Promise<void>): Promise<number> {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });
  await performFlow();
  return taps.evaluate(({ count }) => count);
}

for (const isOnline of [true, false]) {
  test.describe(isOnline ? 'online' : 'offline', () => {
    async function openDesk(device: Device, security: TestAccount): Promise<Device> {
      await signIn(device.page, security);
      await device.page.getByRole('radio', { name: /On site: \d/ }).waitFor();
      await device.setOnline(isOnline);
      if (!isOnline)
        await device.page
          .getByText(/offline/i)
          .first()
          .waitFor();
      return device;
    }

    /** Restores the network, and checks the newest visit on the server. */
    async function expectSyncedVisit(
      device: Device,
      security: TestAccount,
      expected: Record<string, unknown>,
    ) {
      await device.setOnline(true);
      await expect
        .poll(async () => (await security.request('GET', 'visits')).items[0])
        .toMatchObject(expected);
    }

    test('a new walk-in with photo and host takes at most 8 taps', async ({ openDevice }) => {
      const { security, host } = await createTestOrganization();
      const device = await openDesk(await openDevice(), security);
      const { page } = device;

      const tapCount = await countTaps(page, async () => {
        await fillRegistration(page);
        await takePhoto(page);
        await chooseOption(page, 'registration.host', 'Anika Shah');
        await getButton(page, 'Check in now').click();
        await expect(getVisitRow(page, 'Tomás Herrera')).toContainText(isOnline ? '#1' : 'T1-1');
      });

      expect(tapCount).toBeLessThanOrEqual(8);
      await expectSyncedVisit(device, security, {
        hostUserId: host.userId,
        photoKey: expect.any(String),
      });
    });

    test('a returning visitor with a new photo takes at most 4 taps', async ({ openDevice }) => {
      const { security, host, createVisit } = await createTestOrganization();
      const details = { company: 'Brightline Freight', hostUserId: host.userId };
      const { id } = await createVisit(details);
      await security.request('POST', `visits/${id}/transitions`, { action: 'check_out' });
      const device = await openDesk(await openDevice(), security);
      const { page } = device;

      const tapCount = await countTaps(page, async () => {
        await getButton(page, 'Register visitor').first().click();
        await page.getByLabel('Full name').fill('tom');
        await getButton(page, 'Use these details: Tomás Herrera').click();
        await takePhoto(page);
        await getButton(page, 'Check in now').click();
        await getButton(page, 'Check out: Tomás Herrera').waitFor();
      });

      expect(tapCount).toBeLessThanOrEqual(4);
      await expectSyncedVisit(device, security, {
        ...details,
        badgeNo: expect.any(Number),
        status: 'checked_in',
        photoKey: expect.any(String),
      });
    });

    test('an expected visitor with a pass and a photo takes at most 3 taps', async ({
      openDevice,
    }) => {
      const { orgId, security, createVisit } = await createTestOrganization();
      const { id, passToken } = await createVisit({ initialStatus: 'expected' });
      const device = await openDesk(await openDevice(), security);
      const { page } = device;
      await showCodeToCamera(page, formatScanCode({ kind: 'pass', orgId, token: passToken }));

      const tapCount = await countTaps(page, async () => {
        await getButton(page, 'Scan pass').click();
        await getButton(page, 'Take photo').waitFor();
        await takePhoto(page);
        await getButton(page, 'Check in now').click();
        await getButton(page, 'Check out: Tomás Herrera').waitFor();
      });

      expect(tapCount).toBeLessThanOrEqual(3);
      await expectSyncedVisit(device, security, {
        id,
        status: 'checked_in',
        photoKey: expect.any(String),
      });
    });

    test('starting a roll call takes at most 2 taps', async ({ openDevice }) => {
      const { security } = await createTestOrganization();
      const { page } = await openDesk(await openDevice(), security);

      const tapCount = await countTaps(page, async () => {
        await getButton(page, 'Roll call').last().click();
        await getButton(page.getByRole('dialog'), 'Start roll call').click();
        await getButton(page, 'End').waitFor();
      });

      expect(tapCount).toBeLessThanOrEqual(2);
    });

    for (const method of ['row', 'scan']) {
      test(`a check-out by ${method} takes at most 2 taps`, async ({ openDevice }) => {
        const { orgId, security, createVisit } = await createTestOrganization();
        const { id } = await createVisit();
        const device = await openDesk(await openDevice(), security);
        const { page } = device;
        await showCodeToCamera(page, formatScanCode({ kind: 'badge', orgId, token: id }));
        const confirmation = page.getByRole('dialog').or(page.getByTestId('passes.scanResult'));

        const tapCount = await countTaps(page, async () => {
          await getButton(
            page,
            method === 'row' ? 'Check out: Tomás Herrera' : 'Scan pass',
          ).click();
          await getButton(confirmation, 'Check out').click();
          await page.getByRole('radio', { name: 'Checked out today: 1' }).waitFor();
        });

        expect(tapCount).toBeLessThanOrEqual(2);
        await expectSyncedVisit(device, security, { status: 'checked_out' });
      });
    }
  });
}
