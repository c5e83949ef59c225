import { formatReport } from '../../src/features/rollCall/services/formatReport';
import type { Visit } from '../../src/shared/api/types';
import '../../src/shared/i18n/i18n';
import type { Workspace } from '../../src/store/workspace';

const workspace = {
  organization: { name: 'Northwind Labs', timezone: 'UTC' },
  namesById: { facilities: 'Facilities' } as Workspace['namesById'],
} as Workspace;

const rollCall = {
  id: 'roll-call',
  mergedIds: [],
  startedAt: '2077-01-11T11:00:00.000Z',
  startedBy: 'guard',
  endedAt: '2077-01-11T11:20:00.000Z',
  endedBy: 'guard',
  visitIds: ['visit'],
  marks: {},
};

test.each([
  ['2077-01-11T11:05:00.000Z', '- Inés Díaz · Facilities · Checked out 11:05 · +1 202 555 0177'],
  ['2077-01-11T17:00:00.000Z', '- Inés Díaz · Facilities · +1 202 555 0177'],
])('a report that ends at 11:20 lists checkedOutAt %s as "%s"', (checkedOutAt, expected) => {
  const visit = {
    id: 'visit',
    name: 'Inés Díaz',
    phone: '+12025550177',
    departmentId: 'facilities',
    status: 'checked_out',
    checkedOutAt,
  } as Visit;

  expect(formatReport({ rollCall, visits: [visit] }, workspace).split('\n')).toContain(expected);
});
