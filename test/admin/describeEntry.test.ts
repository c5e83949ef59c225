import { describeEntry } from '../../src/features/auditLog/services/describeEntry';
import type { Schemas } from '../../src/shared/api/types';
import '../../src/shared/i18n/i18n';

function describeChange(fields: Partial<Schemas['AuditEntry']>) {
  const entry = {
    id: 'entry',
    action: 'settings.update',
    actorId: 'admin',
    targetId: null,
    at: '2027-01-11T12:00:00Z',
    before: {},
    after: {},
    ...fields,
  };
  return describeEntry(entry, { members: [], namesById: { sales: 'Sales' } });
}

test('lists the start of an exported range before its end', () => {
  const { values } = describeChange({ after: { to: '2027-01-11', from: '2027-01-01' } });

  expect(values).toEqual(['From: 1 Jan 2027', 'To: 11 Jan 2027']);
});

test('shows autoCheckoutHour null as Off and 0 as midnight', () => {
  const { values } = describeChange({
    before: { autoCheckoutHour: null },
    after: { autoCheckoutHour: 0 },
  });

  expect(values).toEqual(['Automatic check-out: Off → 00:00']);
});

test('does not repeat the name of a new item', () => {
  const { values } = describeChange({ targetId: 'sales', after: { name: 'Sales' } });

  expect(values).toEqual([]);
});

test('keeps the original name of an item that was renamed later', () => {
  const { values } = describeChange({ targetId: 'sales', after: { name: 'Retail' } });

  expect(values).toEqual(['Name: Retail']);
});

test('describes an unknown action without its identifier', () => {
  expect(describeChange({ action: 'kiosk.create' }).title).toBe('Other change');
});
