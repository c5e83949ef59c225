import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

async function openFollowUpDialog({ securityCanApprove }: { securityCanApprove: boolean }) {
  const organization = await createTestOrganization({
    settings: { requireHostApproval: true, securityCanApprove },
  });
  const { security, host, createVisit } = organization;
  const visit = await createVisit({ hostUserId: host.userId });
  await renderAppAs(organization, security);
  await pressControl('radio', /^Waiting/);
  await pressControl('button', 'Follow up: Tomás Herrera');
  return { security, visit };
}

test('an approval by the desk stores its actor and its reason', async () => {
  const { security, visit } = await openFollowUpDialog({ securityCanApprove: true });
  await pressControl('button', 'Approve');

  await userEvent.paste(screen.getByLabelText('Reason'), 'Confirmed by phone');
  await pressControl('button', 'Approve');

  await findText('Tomás Herrera is approved');
  const { items: events } = await security.request('GET', `visits/${visit.id}/events`);
  expect(events.at(-1)).toMatchObject({
    action: 'approve',
    actorId: security.userId,
    reason: 'Confirmed by phone',
  });
});

test('an approval by the desk requires a reason', async () => {
  await openFollowUpDialog({ securityCanApprove: true });
  await pressControl('button', 'Approve');

  await pressControl('button', 'Approve');

  expect(await findText('Fill this in.')).toBeOnTheScreen();
});

test('the desk has no Approve button while securityCanApprove is off', async () => {
  await openFollowUpDialog({ securityCanApprove: false });

  await findText('Decline');

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
