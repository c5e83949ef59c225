import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { formatScanCode, type ScanCode } from '../../src/shared/api/generated/passRules';
import { createTestOrganization } from '../../test/support/apiFixtures';
import { expireSubscription } from '../../test/support/expireSubscription';
import { showCodeToCamera } from '../support/camera';
import { openPrintedPage } from '../support/printing';
import { getButton, getVisitRow, signIn } from '../support/steps';
import { openSyncedDesk } from '../support/syncSteps';
import { LONG_VISITOR_NAME, openFirstVisit } from './deskSteps';
import { test } from './fixtures';
import { failRequests } from './serverFaults';
import { captureScreen } from './support';

const FUTURE_INSTANT = '2077-01-15T19:00:00.000Z';

/** Scans `code` from the front desk, captures the result, and returns to the front desk. */
async function captureScanResult(page: Page, state: string, code: ScanCode): Promise<void> {
  await showCodeToCamera(page, formatScanCode(code));
  await getButton(page, 'Scan pass').click();
  await page.getByTestId('passes.scanResult').waitFor();
  await captureScreen(page, `scan-${state}`);
  await getButton(page, 'Close').click();
}

test('visitor pass', async ({ openDevice, viewport }) => {
  const { admin, security, host, createVisit } = await createTestOrganization();
  const { id } = await createVisit({
    initialStatus: 'expected',
    name: 'Jonas Weber',
    company: 'Weber & Sohn',
    hostUserId: host.userId,
    expectedAt: FUTURE_INSTANT,
  });
  const { page, setOnline } = await openDevice({ viewport });
  await signIn(page, security);
  await page.getByRole('searchbox').fill('Weber');
  await getVisitRow(page, 'Jonas Weber').waitFor();
  await openFirstVisit(page);
  await getButton(page, 'Visitor pass').click();
  await captureScreen(page, 'pass');
  await getButton(page, 'Send by email').click();
  await captureScreen(page, 'pass-email');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Share pass').click();
  const printedPage = await openPrintedPage(page);
  await printedPage.pdf({ path: 'screenshots/pass.pdf', preferCSSPageSize: true });
  await printedPage.close();

  await admin.request('PATCH', `visits/${id}`, { name: LONG_VISITOR_NAME });
  await page.getByRole('heading', { name: LONG_VISITOR_NAME }).waitFor();
  await setOnline(false);
  await captureScreen(page, 'pass-offline');
  await admin.request('POST', `visits/${id}/transitions`, { action: 'cancel' });
  await setOnline(true);
  await page.getByText('no longer valid').waitFor();
  await captureScreen(page, 'pass-invalid');
});

test('scanning the codes of visits', async ({ openDevice, viewport }) => {
  const { orgId, admin, security, createVisit } = await createTestOrganization();
  const onSiteVisit = await createVisit({ company: 'Brightline Freight' });
  const futureVisit = await createVisit({
    initialStatus: 'expected',
    name: LONG_VISITOR_NAME,
    expectedAt: FUTURE_INSTANT,
  });
  const cancelledVisit = await createVisit({ initialStatus: 'expected', name: 'Jonas Weber' });
  await admin.request('POST', `visits/${cancelledVisit.id}/transitions`, { action: 'cancel' });
  const { page } = await openSyncedDesk(() => openDevice({ viewport }), security);

  await getButton(page, 'Scan pass').click();
  await captureScreen(page, 'scan');
  await getButton(page, 'Close').click();
  await captureScanResult(page, 'badge', { kind: 'badge', orgId, token: onSiteVisit.id });
  await captureScanResult(page, 'otherDay', { kind: 'pass', orgId, token: futureVisit.passToken });
  await captureScanResult(page, 'cancelled', {
    kind: 'pass',
    orgId,
    token: cancelledVisit.passToken,
  });
});

test('scanning codes that allow no check-in', async ({ openDevice, viewport }) => {
  const { orgId, security, createVisit } = await createTestOrganization();
  const { passToken } = await createVisit({ initialStatus: 'expected' });
  const { page, setOnline } = await openSyncedDesk(() => openDevice({ viewport }), security);
  const unknownCode: ScanCode = { kind: 'pass', orgId, token: randomUUID() };

  await captureScanResult(page, 'otherOrganization', { ...unknownCode, orgId: randomUUID() });
  await failRequests(page);
  await captureScanResult(page, 'error', unknownCode);
  await setOnline(false);
  await captureScanResult(page, 'offline', unknownCode);
  await expireSubscription(orgId);
  await setOnline(true);
  await page
    .getByText(/subscription has ended|trial has ended/i)
    .first()
    .waitFor();
  await captureScanResult(page, 'readOnly', { kind: 'pass', orgId, token: passToken });
});
