import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization, runSql } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

async function renderWithTrialEndingIn(interval: string): Promise<void> {
  const organization = await createTestOrganization();
  await runSql(`UPDATE subscriptions SET "trialEndsAt" = now() + $2::interval WHERE "orgId" = $1`, [
    organization.orgId,
    interval,
  ]);
  await renderAppAs(organization, organization.admin);
}

describe('the trial-ending row', () => {
  test.each([
    ['7 days', 'Your trial ends in 7 days'],
    ['2 hours', 'Your trial ends in about a day'],
  ])('with %s left reads "%s"', async (interval, expected) => {
    await renderWithTrialEndingIn(interval);

    expect(await findText(expected)).toBeOnTheScreen();
  });

  test.each(['8 days', '-1 hour'])('is absent with %s left', async (interval) => {
    await renderWithTrialEndingIn(interval);

    expect(await findText('No visits to follow up')).toBeOnTheScreen();
    expect(screen.queryByText(/Your trial ends/)).toBeNull();
  });

  test('opens Subscription', async () => {
    await renderWithTrialEndingIn('3 days');

    await pressControl('button', /Your trial ends in 3 days/);

    expect(await findText('Manage plan')).toBeOnTheScreen();
  });
});

test('the set-up checklist creates the first department without leaving Overview', async () => {
  const organization = await createTestOrganization({ hasDepartment: false });
  await renderAppAs(organization, organization.admin);

  await pressControl('button', /Add a department/);
  await userEvent.paste(screen.getByLabelText('Department name'), 'Reception');
  await pressControl('button', 'Create');

  expect(await findText(/2 of 3 done/)).toBeOnTheScreen();
});

test('lists the open visit of a deactivated host', async () => {
  const organization = await createTestOrganization();
  const { admin, host } = organization;
  await organization.createVisit({ hostUserId: host.userId });
  await admin.request('PATCH', `members/${host.membershipId}`, { active: false });

  await renderAppAs(organization, admin);

  expect(await findText(/Their host, Anika Shah, is deactivated/)).toBeOnTheScreen();
});
