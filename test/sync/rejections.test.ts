import { discardMutation, retryMutation } from '../../src/features/sync/services/queueThunks';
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

  test('takes its dependents and its photo with it when it is discarded', async () => {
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
