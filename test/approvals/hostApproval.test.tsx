import { act, screen } from '@testing-library/react-native';
import { requestSync } from '../../src/store/sync/syncThunks';
import { createTestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

async function openHomeWithWaitingVisitor() {
  const organization = await createTestOrganization({ settings: { requireHostApproval: true } });
  await organization.createVisit({ hostUserId: organization.host.userId });
  const app = await renderAppAs(organization, organization.host);
  await findText('Approve');
  return app;
}

test('an offline host cannot approve, and is told why', async () => {
  const { network, store } = await openHomeWithWaitingVisitor();

  network.setMode('offline');
  await act(() => store.dispatch(requestSync()));

  await findText(/Approving or declining needs a connection/);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('Home lists the approved visitor when nobody else is expected', async () => {
  await openHomeWithWaitingVisitor();

  await pressControl('button', 'Approve');

  await findText('On site 1');
  expect(screen.getByRole('radio', { name: 'On site 1' })).toBeChecked();
});
