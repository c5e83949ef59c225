import { mergeVisitHistory } from '../../src/features/history/services/mergeVisitHistory';
import type { VisitStatus } from '../../src/shared/api/generated/visitRules';

function createVisit(id: string, day: number, status: VisitStatus = 'checked_out') {
  const createdAt = new Date(Date.UTC(2026, 0, day)).toISOString();
  return { id, status, createdAt, checkedInAt: null, expectedAt: null };
}

function createSource(visits: ReturnType<typeof createVisit>[], hasNextPage = false) {
  return { visits, hasNextPage };
}

test('interleaves both sources, newest first', () => {
  const device = createSource([createVisit('a', 9), createVisit('c', 1, 'expected')]);

  const visits = mergeVisitHistory(device, createSource([createVisit('b', 5)]));

  expect(visits.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('prefers the device version of a visit', () => {
  const deviceVisit = createVisit('a', 5, 'checked_in');

  const visits = mergeVisitHistory(
    createSource([deviceVisit]),
    createSource([createVisit('a', 5, 'cancelled')]),
  );

  expect(visits).toEqual([deviceVisit]);
});

test('drops an open server visit that no longer matches on the device', () => {
  const server = createSource([createVisit('a', 5, 'checked_in')]);

  expect(mergeVisitHistory(createSource([]), server)).toEqual([]);
});

test('holds back rows that the next server page could precede', () => {
  const device = createSource([createVisit('c', 1, 'expected')]);

  const visits = mergeVisitHistory(device, createSource([createVisit('b', 5)], true));

  expect(visits.map(({ id }) => id)).toEqual(['b']);
});
