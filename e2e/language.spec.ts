import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { getButton, openScreen, signIn } from './support/steps';

test('an Arabic device starts in Arabic', async ({ openDevice }) => {
  const { page } = await openDevice({ locale: 'ar-AE' });

  await expect(getButton(page, 'إرسال الرمز')).toBeVisible();
});

test('choosing Arabic in Profile puts the sidebar on the right, also after a restart', async ({
  openDevice,
}) => {
  const { security } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, security);
  await openScreen(page, 'Profile');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await getButton(page, 'الملف الشخصي').waitFor();
  await page.reload();

  await expect(getButton(page, 'تسجيل زائر').first()).toBeVisible();
  expect((await page.getByRole('navigation').boundingBox())?.x).toBeGreaterThan(
    VIEWPORTS.ipadLandscape.width / 2,
  );
});
