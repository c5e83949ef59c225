import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import { createTestOrganization, runSql } from '../support/apiFixtures';
import { WAIT_OPTIONS } from '../support/renderApp';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

const INITIAL_WINDOW = Dimensions.get('window');

function resizeWindow(width: number): void {
  act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, width } }));
}

afterEach(() => resizeWindow(INITIAL_WINDOW.width));

test('a half-typed form survives a change from the tablet layout to the phone layout', async () => {
  const organization = await createTestOrganization();
  resizeWindow(1180);
  await renderAppAs(organization, organization.host);
  await pressControl('button', 'Profile');
  await userEvent.type(await screen.findByLabelText('Display name', {}, WAIT_OPTIONS), ' Rao');

  resizeWindow(375);

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Anika Shah Rao');
});

test('pulling a list down syncs a change that no event announced', async () => {
  const organization = await createTestOrganization();
  await organization.createVisit();
  await renderAppAs(organization, organization.security);
  await screen.findAllByText('Tomás Herrera', {}, WAIT_OPTIONS);
  await runSql(
    `WITH counter AS (
       UPDATE organizations SET "changeSeq" = "changeSeq" + 1 WHERE id = $1 RETURNING "changeSeq")
     UPDATE visits SET name = 'Ravi Kapoor', "changeSeq" = counter."changeSeq"
     FROM counter WHERE "orgId" = $1`,
    [organization.orgId],
  );

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await findText('Ravi Kapoor')).toBeOnTheScreen();
});
