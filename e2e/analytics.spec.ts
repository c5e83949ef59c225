import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test } from './support/fixtures';
import { getButton, openScreen, signIn } from './support/steps';

test('choosing a department limits the charts to it', async ({ openDevice }) => {
  const { admin, createVisit } = await createTestOrganization();
  const sales = await admin.request('POST', 'departments', { name: 'Sales' });
  for (const fields of [{}, {}, { departmentId: sales.id }]) await createVisit(fields);
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Analytics');
  await expect(page.getByRole('slider', { name: /3 visitors in 30 days/ })).toBeVisible();

  await getButton(page, 'Department: All departments').click();
  await page.getByRole('radio', { name: 'Sales' }).click();

  await expect(page.getByRole('slider', { name: /1 visitor in 30 days/ })).toBeVisible();
});

test('touching the daily chart shows the count of that day', async ({ openDevice }) => {
  const { admin, createVisit } = await createTestOrganization();
  await createVisit();
  const { page } = await openDevice();
  await signIn(page, admin);
  const chart = page.getByRole('slider', { name: /1 visitor in 7 days/ });

  await chart.click({ position: { x: 10, y: 50 } });

  await expect(chart).toHaveAttribute('aria-valuetext', /0 visitors/);
});
