import { createTestOrganization } from '../../test/support/apiFixtures';
import { chooseCsvFile, createFinishedVisit } from '../support/dataSteps';
import { getButton } from '../support/steps';
import { LONG_NAMES, signInAndOpen } from './adminSteps';
import { test } from './fixtures';
import { failRequests, stallRequests } from './serverFaults';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

test('member import', async ({ openDevice, viewport }) => {
  const { admin, host } = await createTestOrganization();
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Users');
  await getButton(page, 'Import').click();
  await chooseCsvFile(page, [
    'Name,Email,Role,Department,Office',
    'Inés Díaz,ines.diaz@northwind.example,,Finance,HQ',
    '王芳,fang.wang@northwind.example,Security,Research,HQ',
    `${LONG_NAMES.person},maximiliana.featherstonehaugh@northwind.example,,Finance,HQ`,
    `Anika Shah,${host.email},Admin,Finance,HQ`,
    'Omar Haddad,omar@,,,',
    'Niamh O’Dea,niamh@northwind.example,Manager,,',
  ]);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'memberImport-preview');
  await page.getByRole('radio', { name: /Changed/ }).click();
  await captureScreen(page, 'memberImport-changed');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'memberImport-confirm');
  await getButton(page.getByRole('dialog'), 'Import').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'memberImport-done');
});

test('files that import nobody', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Admin');
  await openMenuScreen(page, 'Users');
  await getButton(page, 'Import').click();
  await chooseCsvFile(page, ['Name', 'Inés Díaz']);
  await page.getByText('No column is headed Email').waitFor();
  await captureScreen(page, 'memberImport-refused');
  await chooseCsvFile(page, ['Name,Email', 'Omar Haddad,omar@', 'Niamh O’Dea,']);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'memberImport-skipped');
});

test('log export', async ({ openDevice, viewport }) => {
  const { admin, createVisit } = await createTestOrganization();
  await createVisit();
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Visitors');
  const exportButton = getButton(page.getByRole('dialog'), 'Export');
  const downloadUrl = /log-export\?/;
  await getButton(page, 'Export').click();
  await page.getByText('CSV, opens in Excel').waitFor();
  await captureScreen(page, 'logExport');
  await failRequests(page, downloadUrl);
  await exportButton.click();
  await page.getByText('The export did not finish').waitFor();
  await captureScreen(page, 'logExport-failed');
  await page.unroute(downloadUrl);
  await exportButton.click();
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'logExport-ready');
});

for (const [state, url] of Object.entries({ loading: /log-export/, progress: /log-export\?/ })) {
  test(`log export: ${state}`, async ({ openDevice, viewport }) => {
    const { page } = await openDevice({ viewport });
    await signInAsDemo(page, 'Admin');
    await openMenuScreen(page, 'Visitors');
    await stallRequests(page, url);
    await getButton(page, 'Export').click();
    if (state === 'progress') {
      await page.getByText('CSV, opens in Excel').waitFor();
      await getButton(page.getByRole('dialog'), 'Export').click();
    }
    await captureScreen(page, `logExport-${state}`);
  });
}

test('retention', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization({ settings: { retentionDays: 365 } });
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Settings');
  await getButton(page, /^Privacy/).click();
  await captureScreen(page, 'privacy-retentionOn');
  await getButton(page, /Keep details for/).click();
  await page.getByText('No visit is that old yet').waitFor();
  await captureScreen(page, 'privacy-retention');
  await failRequests(page);
  await page.getByRole('radio', { name: '30 days' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'privacy-retentionFailed');
});

test('erasure', async ({ openDevice, viewport }) => {
  const organization = await createTestOrganization();
  await createFinishedVisit(organization, { company: 'Herrera Freight' });
  await createFinishedVisit(organization, { hostUserId: organization.host.userId });
  await createFinishedVisit(organization, { name: 'Lucía Herrera' });
  await organization.createVisit();
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, organization.admin, 'Settings');
  await getButton(page, /^Privacy/).click();
  await getButton(page, /Erase a visitor/).click();
  await captureScreen(page, 'erasure-start');
  await page.getByRole('searchbox', { name: 'Name or phone' }).fill('herrera');
  await getButton(page, /Tomás Herrera/).waitFor();
  await captureScreen(page, 'erasure-search');
  await getButton(page, /Tomás Herrera/).click();
  await getButton(page, 'Erase 2 visits').waitFor();
  await captureScreen(page, 'erasure');
  await getButton(page, 'Erase 2 visits').click();
  await captureScreen(page, 'erasure-confirm');
});

test('erasure of a visitor who is still on site', async ({ openDevice, viewport }) => {
  const { admin, createVisit } = await createTestOrganization();
  await createVisit();
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Settings');
  await getButton(page, /^Privacy/).click();
  await getButton(page, /Erase a visitor/).click();
  await page.getByRole('searchbox', { name: 'Name or phone' }).fill('herrera');
  await getButton(page, /Tomás Herrera/).click();
  await captureScreen(page, 'erasure-openVisit');
});

for (const [state, injectFault] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`erasure: ${state}`, async ({ openDevice, viewport }) => {
    const organization = await createTestOrganization();
    await createFinishedVisit(organization);
    const { page } = await openDevice({ viewport });
    await signInAndOpen(page, organization.admin, 'Settings');
    await getButton(page, /^Privacy/).click();
    await getButton(page, /Erase a visitor/).click();
    await page.getByRole('searchbox', { name: 'Name or phone' }).fill('herrera');
    await injectFault(page, /erasure-candidates/);
    await getButton(page, /Tomás Herrera/).click();
    await captureScreen(page, `erasure-${state}`);
  });
}

test('account deletion by the only admin', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization({ name: LONG_NAMES.organization });
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Profile');
  await getButton(page, 'Delete account').click();
  await page.getByText('Hand over first').waitFor();
  await captureScreen(page, 'deleteAccount-handOver');
});

test('audit log', async ({ openDevice, viewport }) => {
  const { admin } = await createTestOrganization({
    settings: { requireHostApproval: true, autoCheckoutHour: 20 },
  });
  const { page } = await openDevice({ viewport });
  await signInAndOpen(page, admin, 'Settings');
  await getButton(page, /^Audit log/).click();
  await page.getByTestId('auditLog.row').first().waitFor();
  await captureScreen(page, 'auditLog');
  await getButton(page, /^Activity/).click();
  await captureScreen(page, 'auditLog-filter');
  await page.getByRole('radio', { name: 'Exports' }).click();
  await page.getByText('No matching entries').waitFor();
  await captureScreen(page, 'auditLog-noMatches');
});
