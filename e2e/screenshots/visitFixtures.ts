import type { Page } from '@playwright/test';
import { DAY_MS } from '../../src/shared/utils/time';
import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { getButton, getVisitRow } from '../support/steps';
import { openMenuScreen } from './support';

export const LONG_NAME =
  'Maximiliana Alexandrina Wolfeschlegelsteinhausen-Bergerdorff de la Vera Trinidad';
const LONG_DEPARTMENT = 'International Regulatory Affairs and Environmental Assurance';

/** Anika Shah hosts one visit of each status, an overdue one, and one with the longest texts. */
export async function createHostWithVisits(settings: object = {}) {
  const organization = await createTestOrganization();
  const { admin, security, host } = organization;
  const createVisit = (name: string, fields: object = {}) =>
    organization.createVisit({ name, hostUserId: host.userId, ...fields });
  const createExpectedVisit = (name: string, offsetMs: number, fields: object = {}) =>
    createVisit(name, {
      initialStatus: 'expected',
      expectedAt: new Date(Date.now() + offsetMs).toISOString(),
      passToken: crypto.randomUUID(),
      ...fields,
    });
  const transitionVisit = ({ id }: { id: string }, action: string, reason?: string) =>
    security.request('POST', `visits/${id}/transitions`, { action, reason });

  await host.request('PATCH', '/me', { phone: '+12025550112' });
  const department = await admin.request('POST', 'departments', { name: LONG_DEPARTMENT });
  await createExpectedVisit('Jonas Weber', DAY_MS, { company: 'Weber & Sohn' });
  await createExpectedVisit('Amara Mensah', -60_000);
  await transitionVisit(await createExpectedVisit('Ravi Kapoor', DAY_MS), 'cancel');
  await transitionVisit(await createVisit('Yusuf Karim', { company: 'Coolair' }), 'check_out');
  await createVisit('Tomás Herrera', { company: 'Brightline Freight' });
  await createVisit(LONG_NAME, {
    company: 'The Worshipful Company of Scientific Instrument Makers',
    departmentId: department.id,
    note: 'Uses a wheelchair. Please book the room on the ground floor.',
  });
  await admin.request('PATCH', 'settings', { requireHostApproval: true, ...settings });
  await transitionVisit(await createVisit('Greta Lindqvist'), 'decline', 'Left without waiting');
  const waitingVisit = await createVisit('Mei-Ling Zhou', { company: 'Corvid Legal' });
  return { ...organization, waitingVisit };
}

/** Moves the finished visits beyond the days that a device holds. */
export async function ageFinishedVisits(orgId: string): Promise<void> {
  await runSql(
    `UPDATE visits SET "visitAt" = "visitAt" - $2::interval, "createdAt" = "createdAt" - $2::interval,
       "checkedInAt" = "checkedInAt" - $2::interval, "checkedOutAt" = "checkedOutAt" - $2::interval
     WHERE "orgId" = $1 AND status = 'checked_out'`,
    [orgId, '90 days'],
  );
}

/** Opens the row's detail: as a pane in landscape, and as a screen otherwise. */
export async function openVisit(page: Page, visitorName: string): Promise<void> {
  await getVisitRow(page, visitorName).getByRole('button').first().click();
}

/** Does nothing in landscape, where the detail is a pane. */
export async function closeVisit(page: Page): Promise<void> {
  const backButton = getButton(page, 'Back');
  if (await backButton.isVisible()) await backButton.click();
}

export async function openAllVisitors(page: Page): Promise<void> {
  await openMenuScreen(page, 'Visitors');
  await getButton(page, 'Dates: Today').click();
  await page.getByRole('radio', { name: 'All dates' }).click();
}
