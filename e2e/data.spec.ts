import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createTestOrganization, runSql } from '../test/support/apiFixtures';
import { chooseCsvFile, createFinishedVisit } from './support/dataSteps';
import { expect, test } from './support/fixtures';
import { getButton, openScreen, signIn } from './support/steps';

const getDialogButton = (page: Page, name: string) => getButton(page.getByRole('dialog'), name);

test('an admin previews an import, skips its bad row and finds the new user', async ({
  openDevice,
}) => {
  const { admin } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Users');
  await getButton(page, 'Import').click();

  await chooseCsvFile(page, ['Name;Email', 'Inés Díaz;ines@test.example', 'Omar Haddad;omar@']);
  await page.getByRole('radio', { name: 'Skipped: 1' }).click();
  await expect(page.getByText('Row 3: omar@')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getDialogButton(page, 'Import').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText('Inés Díaz')).toBeVisible();
});

test('an admin exports the visits that match the search', async ({ openDevice }) => {
  const { admin, createVisit } = await createTestOrganization();
  await createVisit({ name: '王芳' });
  await createVisit({ name: 'Omar Haddad' });
  const { page } = await openDevice();
  await signIn(page, admin);
  await openScreen(page, 'Visitors');
  await page.getByRole('searchbox').filter({ visible: true }).fill('王');
  await getButton(page, 'Export').click();
  await page.getByText('1 visit', { exact: true }).waitFor();

  const download = page.waitForEvent('download');
  await getDialogButton(page, 'Export').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trimEnd().split('\r\n').slice(1)).toEqual([expect.stringMatching(/^王芳,/)]);
});

test('an admin erases one of two people who share a phone', async ({ openDevice }) => {
  const organization = await createTestOrganization();
  await createFinishedVisit(organization, { name: 'Tomás Herrera' });
  await createFinishedVisit(organization, { name: 'Lucía Herrera' });
  const { page } = await openDevice();
  await signIn(page, organization.admin);
  await openScreen(page, 'Settings');
  await getButton(page, /^Privacy/).click();
  await getButton(page, /Erase a visitor/).click();
  await page.getByRole('searchbox', { name: 'Name or phone' }).fill('herrera');
  await getButton(page, /Tomás Herrera/).click();

  await getButton(page, 'Erase 1 visit').click();
  await getButton(page, 'Erase for good').click();

  await expect(page.getByTestId('toast')).toHaveText(/1 visit erased/);
  await expect(getButton(page, /Lucía Herrera/)).toBeVisible();
  await expect(getButton(page, /Tomás Herrera/)).toBeHidden();
});

test('retention says how many visits it affects, and turning it on is audited', async ({
  openDevice,
}) => {
  const organization = await createTestOrganization();
  await runSql(
    `UPDATE visits SET "visitAt" = now() - interval '40 days', "checkedInAt" = now() - interval '40 days',
       "checkedOutAt" = now() - interval '40 days' WHERE id = $1`,
    [await createFinishedVisit(organization)],
  );
  const { page } = await openDevice();
  await signIn(page, organization.admin);
  await openScreen(page, 'Settings');
  await getButton(page, /^Privacy/).click();

  await page.getByRole('switch', { name: 'Anonymize old visits' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByText('1 visit will be anonymized')).toBeVisible();
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Audit log/).click();

  await expect(page.getByTestId('auditLog.row').first()).toHaveText(
    /Retention: None → 30 days.*Dana Okafor/,
  );
});

test('a host deletes their account and is signed out', async ({ openDevice }) => {
  const { host } = await createTestOrganization();
  const { page } = await openDevice();
  await signIn(page, host);
  await getButton(page, /Profile|Anika Shah/)
    .first()
    .click();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  expect(await runSql('SELECT id FROM users WHERE email = $1', [host.email])).toEqual([]);
});
