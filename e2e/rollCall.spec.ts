import type { Locator, Page } from '@playwright/test';
import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { getButton, getVisitRow, signIn } from './support/steps';

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true }).filter({ visible: true });
}

async function startRollCall(page: Page): Promise<void> {
  await getButton(page, 'Roll call').last().click();
  await getButton(page.getByRole('dialog'), 'Start roll call').click();
}

async function createOrganizationWithVisitors() {
  const organization = await createTestOrganization();
  await organization.createVisit({ hostUserId: organization.host.userId });
  await organization.createVisit({ name: 'Mei-Ling Zhou', phone: '+12025550178' });
  return organization;
}

test('a roll call ends with a report that can be shared', async ({ openDevice }) => {
  const { security } = await createOrganizationWithVisitors();
  const { page } = await openDevice({ viewport: VIEWPORTS.phone });
  await signIn(page, security);
  const sharedTexts = await page.evaluateHandle(() => {
    const texts: (string | undefined)[] = [];
    navigator.share = async (data) => void texts.push(data?.text);
    return texts;
  });

  await startRollCall(page);
  await getButton(page, 'Safe: Tomás Herrera').click();
  await getButton(page, 'End').click();
  await getButton(page.getByRole('dialog'), 'End roll call').click();
  await expect(getHeading(page, '1 of 2 visitors safe')).toBeVisible();
  await getButton(page, 'Share').click();

  expect((await sharedTexts.jsonValue())[0]).toMatch(
    /Not found 1\n- Mei-Ling Zhou.*\n\nSafe 1\n- Tomás Herrera/,
  );
});

test('two devices that each start a roll call offline merge their marks', async ({
  openDevice,
}) => {
  const { security, admin } = await createOrganizationWithVisitors();
  const devices = [];
  for (const name of ['Tomás Herrera', 'Mei-Ling Zhou']) {
    const device = await openDevice({ viewport: VIEWPORTS.phone });
    await signIn(device.page, security);
    await getVisitRow(device.page, name).waitFor();
    await device.setOnline(false);
    await startRollCall(device.page);
    await getButton(device.page, `Safe: ${name}`).click();
    await expect(device.page.getByText('List last updated at')).toBeVisible();
    devices.push(device);
  }

  for (const device of devices) await device.setOnline(true);

  for (const { page } of devices) await expect(getHeading(page, 'Everyone is safe')).toBeVisible();
  expect((await admin.request('GET', 'roll-calls')).items).toHaveLength(1);
});
