import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import DateTimeInput from '../../src/shared/platform/DateTimeInput';
import { createTestOrganization, runSql, type TestOrganization } from '../support/apiFixtures';
import { WAIT_OPTIONS } from '../support/renderApp';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

let organization: TestOrganization;

/** A finished visit that only the server holds. */
async function createOldVisit(visitAt: string, fields: object): Promise<void> {
  const { id } = await organization.createVisit(fields);
  await runSql(
    `UPDATE visits SET status = 'checked_out', "checkedInAt" = $2, "visitAt" = $2, "checkedOutAt" = $2
     WHERE id = $1`,
    [id, visitAt],
  );
}

beforeEach(async () => {
  organization = await createTestOrganization();
  const finance = await organization.admin.request('POST', 'departments', { name: 'Finance' });
  await organization.createVisit({ name: 'Priya Raman', departmentId: finance.id });
  await organization.createVisit({ name: 'Yusuf Karim', phone: '+12025550143' });
  // 23:30 on 10 March in the organization's time zone.
  await createOldVisit('2025-03-11T03:30:00Z', { name: 'Priya Nair' });
  await createOldVisit('2025-03-11T16:00:00Z', { name: 'Clara Vogt', departmentId: finance.id });
});

/** Lists all dates, so that a test may run across midnight. */
async function openAllVisitors(): Promise<void> {
  await renderAppAs(organization, organization.security, { DateTimeInput });
  await pressControl('button', /^Visitors/);
  await pressControl('button', 'Dates: Today');
  await pressControl('radio', 'All dates');
  await findText('Clara Vogt');
}

function expectVisitors(expectedNames: string[]): Promise<void> {
  return waitFor(() => {
    const rows = screen.queryAllByTestId('visits.row');
    const names = rows.map((row) => within(row).getAllByText(/./)[0]?.props.children);
    expect(names.sort()).toEqual(expectedNames);
  }, WAIT_OPTIONS);
}

function chooseDate(label: 'From' | 'To', date: string): void {
  fireEvent(screen.getByLabelText(label), 'valueChange', {}, new Date(`${date}T16:00:00Z`));
}

test('custom dates include both days, in the time zone of the organization', async () => {
  await openAllVisitors();
  await pressControl('button', 'Dates: All dates');

  chooseDate('From', '2025-03-01');
  chooseDate('To', '2025-03-10');
  await pressControl('button', 'Apply');

  await expectVisitors(['Priya Nair']);
});

test('a last date before the first date moves the first date to it', async () => {
  await openAllVisitors();
  await pressControl('button', 'Dates: All dates');

  chooseDate('To', '2025-03-11');
  await pressControl('button', 'Apply');

  await expectVisitors(['Clara Vogt']);
});

test.each([
  ['priya', ['Priya Nair', 'Priya Raman']],
  ['555-0143', ['Yusuf Karim']],
])('the search "%s" lists the matches of device and server', async (search, expectedNames) => {
  await openAllVisitors();

  await userEvent.paste(screen.getByLabelText('Name, phone or badge number'), search);

  await expectVisitors(expectedNames);
});

test('the department filter applies to the visits of device and server', async () => {
  await openAllVisitors();

  await pressControl('button', 'Department');
  await pressControl('radio', 'Finance');

  await expectVisitors(['Clara Vogt', 'Priya Raman']);
});

test('"Clear filters" on an empty result lists every visit again', async () => {
  await openAllVisitors();
  await pressControl('button', 'Status');
  await pressControl('radio', 'Declined');

  await pressControl('button', 'Clear filters');

  await expectVisitors(['Clara Vogt', 'Priya Nair', 'Priya Raman', 'Yusuf Karim']);
});
