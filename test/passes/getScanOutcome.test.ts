import { getScanOutcome } from '../../src/features/passes/services/getScanOutcome';

describe('at 22:00 in New York', () => {
  const now = Date.parse('2077-01-12T03:00:00.000Z');

  test.each([
    ['pass', 'expected', '2077-01-11T14:00:00.000Z', 'ready'],
    ['pass', 'expected', '2077-01-12T14:00:00.000Z', 'otherDay'],
    ['pass', 'expected', null, 'ready'],
    ['pass', 'pending_approval', null, 'waiting'],
    ['pass', 'checked_in', null, 'passOnSite'],
    ['pass', 'checked_out', null, 'passUsed'],
    ['pass', 'cancelled', null, 'cancelled'],
    ['pass', 'declined', null, 'declined'],
    ['badge', 'checked_in', null, 'badgeOnSite'],
    ['badge', 'checked_out', null, 'badgeCheckedOut'],
  ] as const)(
    'a %s with status %s and expectedAt %s is %s',
    (kind, status, expectedAt, expected) => {
      expect(getScanOutcome(kind, { status, expectedAt }, 'America/New_York', now)).toBe(expected);
    },
  );
});
