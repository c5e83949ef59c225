import { screen, waitFor } from '@testing-library/react-native';
import { createTestOrganization } from '../support/apiFixtures';
import { WAIT_OPTIONS } from '../support/renderApp';
import { pressControl } from '../support/screenSteps';
import { openAdminScreen } from './openAdminScreen';

test('moving the second type up makes it the first', async () => {
  await openAdminScreen('Types & purposes');

  await pressControl('button', 'Move Customer up');

  await waitFor(
    () => expect(screen.getByRole('button', { name: 'Move Customer up' })).toBeDisabled(),
    WAIT_OPTIONS,
  );
});

test('the last active type cannot be archived, and says why', async () => {
  const organization = await createTestOrganization();
  const { types } = await organization.admin.request('GET', '/changes');
  for (const { id, name } of types)
    await organization.admin.request('PATCH', `types/${id}`, { archived: name !== 'Guest' });
  await openAdminScreen('Types & purposes', organization);

  await pressControl('button', 'Edit: Guest');

  expect(screen.getByRole('button', { name: 'Archive' })).toBeDisabled();
  expect(screen.getByText(/The desk needs one type/)).toBeOnTheScreen();
});
