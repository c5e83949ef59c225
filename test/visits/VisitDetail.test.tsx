import { act, screen, userEvent } from '@testing-library/react-native';
import { DAY_MS } from '../../src/shared/utils/time';
import { requestSync } from '../../src/store/sync/syncThunks';
import { createTestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

async function openExpectedVisitAsHost() {
  const organization = await createTestOrganization();
  const visit = await organization.createVisit({
    hostUserId: organization.host.userId,
    initialStatus: 'expected',
    expectedAt: new Date(Date.now() + DAY_MS).toISOString(),
  });
  const app = await renderAppAs(organization, organization.host);
  await pressControl('button', /Tomás Herrera/);
  const checkInElsewhere = () =>
    act(async () => {
      await organization.security.request('POST', `visits/${visit.id}/transitions`, {
        action: 'check_in',
      });
      await app.store.dispatch(requestSync());
    });
  return { ...app, checkInElsewhere };
}

test('the cancel dialog closes when the visitor is checked in elsewhere', async () => {
  const { checkInElsewhere } = await openExpectedVisitAsHost();
  await pressControl('button', 'Cancel visit');

  await checkInElsewhere();

  await findText('Checked in by Victor Reyes');
  expect(screen.queryByText('Cancel this visit?')).toBeNull();
});

test('the cancel dialog tells an offline host that it needs a connection', async () => {
  const { network, store } = await openExpectedVisitAsHost();
  network.setMode('offline');
  await act(() => store.dispatch(requestSync()));

  await pressControl('button', 'Cancel visit');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

test('a quick reply is disabled while it is the latest message', async () => {
  const { checkInElsewhere } = await openExpectedVisitAsHost();
  await checkInElsewhere();

  await pressControl('button', 'On my way');

  await findText('I’m on my way.');
  expect(screen.getByRole('button', { name: 'On my way' })).toBeDisabled();
});

test('a message of 501 characters cannot be sent', async () => {
  await openExpectedVisitAsHost();

  await userEvent.paste(await screen.findByLabelText('Message the front desk'), 'x'.repeat(501));

  expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});
