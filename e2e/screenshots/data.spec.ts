import { createTestOrganization } from '../../test/support/apiFixtures';
import { chooseCsvFile, createFinishedVisit } from '../support/dataSteps';
import { getButton, signIn } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

test('member import', async ({ openDevice, viewport }) => {
  const { admin, host } = await createTestOrganization();
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Users');
  await getButton(page, 'Import').click();
  await chooseCsvFile(page, ['Name', 'Inés Díaz']);
  await page.getByText('No column is headed Email').waitFor();
  await captureScreen(page, 'memberImport-refused');
  await chooseCsvFile(page, [
    'Name,Email,Role,Department,Office',
    'Inés Díaz,ines.diaz@northwind.example,,Finance,HQ',
    '王芳,fang.wang@northwind.example,Security,Research,HQ',
    `Anika Shah,${host.email},Admin,Finance,HQ`,
    'Omar Haddad,omar@,,,',
    'Niamh O’Dea,niamh@northwind.example,Manager,,',
  ]);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'memberImport-preview');
  await page.getByRole('radio', { name: /Skipped/ }).click();
  await captureScreen(page, 'memberImport-skipped');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'memberImport-confirm');
  await getButton(page.getByRole('dialog'), 'Import').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'memberImport-done');
});

test('log export', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Admin');
  await openMenuScreen(page, 'Visitors');
  await getButton(page, 'Export').click();
  await page.getByText('CSV, opens in Excel').waitFor();
  await captureScreen(page, 'logExport');
  await page.route('**/log-export?*', () => {});
  await getButton(page.getByRole('dialog'), 'Export').click();
  await captureScreen(page, 'logExport-progress');
});

test('privacy and erasure', async ({ openDevice, viewport }) => {
  const organization = await createTestOrganization();
  await createFinishedVisit(organization, { company: 'Herrera Freight' });
  await createFinishedVisit(organization, { hostUserId: organization.host.userId });
  await createFinishedVisit(organization, { name: 'Lucía Herrera' });
  await organization.createVisit();
  const { page } = await openDevice({ viewport });
  await signIn(page, organization.admin);
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await page.getByRole('switch', { name: 'Anonymize old visits' }).click();
  await captureScreen(page, 'privacy-retention');
  await getButton(page, 'Cancel').click();
  await getButton(page, /Erase a visitor/).click();
  await page.getByRole('searchbox', { name: 'Name or phone' }).fill('herrera');
  await getButton(page, /Tomás Herrera/).waitFor();
  await captureScreen(page, 'privacy-search');
  await getButton(page, /Tomás Herrera/).click();
  await getButton(page, 'Erase 2 visits').waitFor();
  await captureScreen(page, 'privacy-erasure');
});

test('audit log', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization({
    settings: { requireHostApproval: true, autoCheckoutHour: 20 },
  });
  const { page, setOnline } = await openDevice({ viewport });
  await signIn(page, admin);
  await getButton(page, /switch organization/).waitFor();
  await openMenuScreen(page, 'Audit log');
  await page.getByTestId('auditLog.row').first().waitFor();
  await captureScreen(page, 'auditLog');
  await setOnline(false);
  await getButton(page, /^Activity/).click();
  await page.getByRole('radio', { name: 'Exports' }).click();
  await page.getByText('This could not be loaded').waitFor();
  await captureScreen(page, 'auditLog-offline');
});
