import { discardMutation, retryMutation } from '../../src/features/sync/services/queueThunks';
import { ROLL_CALL_STATUSES } from '../../src/shared/api/generated/rollCallRules';
import { listVisits } from '../../src/store/database/visitQueries';
import { submitMutation } from '../../src/store/sync/syncThunks';
import { runSql } from '../support/apiFixtures';
import { PHOTO_BASE64 } from '../support/photoFixture';
import { createDeskFixture } from '../support/testDevice';

describe('a rejected registration with a photo and an edit', () => {
  async function createRejectionFixture() {
    const fixture = await createDeskFixture();
    const { device } = fixture;
    await device.setNetwork('offline');
    const visitId = await device.registerVisitor({ phone: '+112' }, PHOTO_BASE64);
    await device.store.dispatch(
      submitMutation({ type: 'visit.update', visitId, payload: { company: 'Nordform' } }),
    );
    await device.setNetwork('online');
    const [creation, edit] = await device.listMutations();
    if (!creation || !edit) throw new Error('the queue holds fewer than 2 mutations');
    return { ...fixture, creation, edit };
  }

  test('stays on the on-site list, marked', async () => {
    const { device } = await createRejectionFixture();

    expect(await device.listVisits()).toMatchObject([
      { status: 'checked_in', syncState: 'rejected' },
    ]);
  });

  test('syncs with its dependents and its original time once it is fixed', async () => {
    const { device, creation, listServerVisits } = await createRejectionFixture();

    await device.store.dispatch(retryMutation(creation.position, { phone: '+12025550177' }));
    await device.syncQueues();

    expect(await listServerVisits()).toMatchObject([
      {
        checkedInAt: creation.mutation.timestamp,
        company: 'Nordform',
        photoKey: expect.any(String),
      },
    ]);
  });

  test('is discarded together with its dependents and its photo', async () => {
    const { device, creation } = await createRejectionFixture();

    await device.store.dispatch(discardMutation(creation.position));

    expect([
      await device.listVisits(),
      await device.listMutations(),
      await device.listPhotos(),
    ]).toEqual([[], [], []]);
  });

  test('keeps a dependent that was not rejected itself from being discarded alone', async () => {
    const { device, edit } = await createRejectionFixture();

    await device.store.dispatch(discardMutation(edit.position));

    expect(await device.listMutations()).toHaveLength(2);
  });
});

describe('a rejected check-in of an expected visitor', () => {
  const CHECK_IN = { action: 'check_in', fromStatus: 'expected' } as const;
  const CHECK_OUT = { action: 'check_out', fromStatus: 'checked_in' } as const;

  /** The check-in is queued offline. The server rejects it, because it has no photo. */
  async function createCheckInFixture() {
    const fixture = await createDeskFixture();
    const { device, admin, createVisit } = fixture;
    const { id: visitId } = await createVisit({ initialStatus: 'expected' });
    await admin.request('PATCH', 'settings', { photoRequired: true });
    await device.syncQueues();
    await device.setNetwork('offline');
    const submitTransition = (payload: typeof CHECK_IN | typeof CHECK_OUT) =>
      device.store.dispatch(submitMutation({ type: 'visit.transition', visitId, payload }));
    await submitTransition(CHECK_IN);
    const [checkIn] = await device.listMutations();
    if (!checkIn) throw new Error('the queue is empty');
    return { ...fixture, visitId, checkIn, submitTransition };
  }

  test('keeps the visitor on the on-site list, marked', async () => {
    const { device } = await createCheckInFixture();

    await device.setNetwork('online');

    expect(await device.listVisits()).toMatchObject([
      { status: 'checked_in', provisionalBadge: 'T1-1', syncState: 'rejected' },
    ]);
  });

  test('keeps the visitor on the roll call', async () => {
    const { device, orgId, visitId } = await createCheckInFixture();

    await device.setNetwork('online');

    const roster = await device.readDatabase((sql) =>
      listVisits(sql, orgId, { statuses: ROLL_CALL_STATUSES, limit: 10 }),
    );
    expect(roster).toMatchObject([{ id: visitId }]);
  });

  test('lets the visitor be checked out on the device', async () => {
    const { device, submitTransition } = await createCheckInFixture();
    await device.setNetwork('online');

    await submitTransition(CHECK_OUT);
    await device.syncQueues();

    expect(await device.listVisits()).toMatchObject([{ status: 'checked_out' }]);
  });

  test('syncs with the check-out of its own batch once it is fixed', async () => {
    const { device, checkIn, submitTransition, listServerVisits } = await createCheckInFixture();
    await submitTransition(CHECK_OUT);
    await device.setNetwork('online');

    await device.store.dispatch(retryMutation(checkIn.position, { hasPhoto: true }));
    await device.syncQueues();

    expect(await listServerVisits()).toMatchObject([
      { status: 'checked_out', checkedInAt: checkIn.mutation.timestamp },
    ]);
  });

  test('does not hold back an edit', async () => {
    const { device, visitId, listServerVisits } = await createCheckInFixture();
    await device.setNetwork('online');

    await device.store.dispatch(
      submitMutation({ type: 'visit.update', visitId, payload: { company: 'Nordform' } }),
    );
    await device.syncQueues();

    expect(await listServerVisits()).toMatchObject([{ company: 'Nordform' }]);
  });

  test('returns the visit to expected when it is discarded with its check-out', async () => {
    const { device, checkIn, submitTransition } = await createCheckInFixture();
    await submitTransition(CHECK_OUT);
    await device.setNetwork('online');

    await device.store.dispatch(discardMutation(checkIn.position));

    expect(await device.listVisits()).toMatchObject([{ status: 'expected', syncState: 'synced' }]);
  });
});

describe('the erasure of a visitor', () => {
  const anonymizeVisit = (visitId: string) =>
    runSql('UPDATE visits SET "anonymizedAt" = now() WHERE id = $1', [visitId]);

  test('drops a queued change, with the name and the photo that it holds', async () => {
    const { device } = await createDeskFixture();
    const visitId = await device.registerVisitor();
    await device.syncQueues();
    await device.setNetwork('offline');
    await device.store.dispatch(
      submitMutation({ type: 'visit.update', visitId, payload: { note: 'Van' } }, PHOTO_BASE64),
    );
    await anonymizeVisit(visitId);

    await device.setNetwork('online');

    expect([await device.listMutations(), await device.listPhotos()]).toEqual([[], []]);
  });

  test('drops a photo that had failed earlier', async () => {
    const { device, admin } = await createDeskFixture();
    const visitId = await device.registerVisitor({}, Buffer.from('no JPEG').toString('base64'));
    await device.syncQueues();
    await device.setNetwork('offline');
    // The edit advances the visit's changeSeq, as an erasure does.
    await admin.request('PATCH', `visits/${visitId}`, { note: 'Van' });
    await anonymizeVisit(visitId);

    await device.setNetwork('online');

    expect(await device.listPhotos()).toEqual([]);
  });
});
