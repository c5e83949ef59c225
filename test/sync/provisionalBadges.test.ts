import { createDeskFixture } from '../support/testDevice';

// The 2-second badge timeout must not elapse on a slow machine.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('an online check-in made during a running sync gets no provisional badge', async () => {
  const { device } = await createDeskFixture();
  device.interceptRequests(jest.fn().mockImplementationOnce(() => device.registerVisitor()));

  await device.syncQueues();
  await device.syncQueues();

  expect(await device.listVisits()).toMatchObject([{ badgeNo: 1, provisionalBadge: null }]);
});

test('an online check-in that the server rejects gets a provisional badge', async () => {
  const { device } = await createDeskFixture();

  await device.registerVisitor({ phone: '+112' });
  await device.syncQueues();

  expect(await device.listVisits()).toMatchObject([{ badgeNo: null, provisionalBadge: 'T1-1' }]);
});
