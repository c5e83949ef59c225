import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import {
  createRollCallBuilder,
  createRollCallFixture,
  getInstant,
} from './createRollCallFixture.ts';

const testApp = await createTestApp();

test('two offline starts become one roll call with both marks and the earlier start', async () => {
  const { security, admin, visit, createVisit, rollCall, listRollCalls } =
    await createRollCallFixture(testApp);
  const secondVisit = await createVisit();
  const other = createRollCallBuilder();

  await security.sync(rollCall.start(5), rollCall.mark(6, visit.id));
  await admin.sync(other.start(3), other.mark(4, secondVisit.id));

  expect(await listRollCalls()).toMatchObject([
    {
      startedAt: getInstant(3),
      marks: { [visit.id]: { isSafe: true }, [secondVisit.id]: { isSafe: true } },
    },
  ]);
});

test('a merged start does not notify a host again', async () => {
  const { security, admin, rollCall, countHostNotifications } =
    await createRollCallFixture(testApp);

  await security.sync(rollCall.start(1));
  await admin.sync(createRollCallBuilder().start(2));

  expect(await countHostNotifications()).toBe(1);
});

test.each([
  { safeMinute: 2, undoMinute: 3, expected: false },
  { safeMinute: 3, undoMinute: 2, expected: true },
  { safeMinute: 2, undoMinute: 2, expected: false },
])(
  'a mark at minute $safeMinute and an undo at minute $undoMinute give isSafe $expected',
  async ({ safeMinute, undoMinute, expected }) => {
    const { security, admin, visit, rollCall } = await createRollCallFixture(testApp);
    await security.sync(rollCall.start(1), rollCall.mark(undoMinute, visit.id, false));

    const { rollCalls } = await admin.sync(rollCall.mark(safeMinute, visit.id));

    expect(rollCalls[0].marks[visit.id].isSafe).toBe(expected);
  },
);

test('marks that arrive after the end join the report', async () => {
  const { security, admin, visit, rollCall, listRollCalls } = await createRollCallFixture(testApp);
  const other = createRollCallBuilder();
  await security.sync(rollCall.start(1), rollCall.end(20));

  await admin.sync(other.start(2), other.mark(5, visit.id));

  expect(await listRollCalls()).toMatchObject([
    { endedAt: getInstant(20), marks: { [visit.id]: { isSafe: true } } },
  ]);
});

test('a start after the end begins a new roll call', async () => {
  const { security, rollCall, listRollCalls } = await createRollCallFixture(testApp);

  await security.sync(rollCall.start(1), rollCall.end(5), createRollCallBuilder().start(6));

  expect(await listRollCalls()).toMatchObject([{ endedAt: null }, { endedAt: getInstant(5) }]);
});

test('an earlier offline roll call neither marks nor ends the active one', async () => {
  const { security, admin, visit, rollCall, listRollCalls } = await createRollCallFixture(testApp);
  const drill = createRollCallBuilder();
  await security.sync(rollCall.start(30));

  await admin.sync(drill.start(1), drill.mark(2, visit.id), drill.end(10));

  const [{ endedAt, marks }] = await listRollCalls();
  expect({ endedAt, marks }).toEqual({ endedAt: null, marks: {} });
});

test('a start hours later does not inherit the marks of a roll call left active', async () => {
  const { security, admin, visit, rollCall, listRollCalls } = await createRollCallFixture(testApp);
  await security.sync(rollCall.start(1), rollCall.mark(2, visit.id));

  await admin.sync(createRollCallBuilder().start(290));

  expect((await listRollCalls())[0].marks).toEqual({});
});
