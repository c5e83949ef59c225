import * as fc from 'fast-check';
import type { Visit } from '../../src/shared/api/types';
import type { SqlConnection } from '../../src/shared/platform/sqlConnection';
import { deleteVisitPhotos, insertPhoto } from '../../src/store/database/photoTables';
import { refreshVisitList } from '../../src/store/database/refreshVisitList';
import { listVisits, type VisitListRequest } from '../../src/store/database/visitQueries';
import { removeConfirmedVisits, saveConfirmedVisits } from '../../src/store/database/visitWrites';
import { localQueries } from '../../src/store/localQueries';
import { createDeskFixture, waitUntil } from '../support/testDevice';

const VISIT_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
/** Few distinct instants, so that visits often tie. */
const instantArbitrary = fc.nat(3).map((minute) => `2027-01-11T09:0${minute}:00.000Z`);

const changeArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'save', 'remove', 'addPhoto', 'deletePhoto'),
  id: fc.constantFrom(...VISIT_IDS),
  status: fc.constantFrom('checked_in', 'checked_out'),
  checkedInAt: instantArbitrary,
  checkedOutAt: instantArbitrary,
});
type Change = typeof changeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const requestArbitrary: fc.Arbitrary<VisitListRequest> = fc.record(
  {
    limit: fc.integer({ min: 1, max: 4 }),
    isOldestFirst: fc.boolean(),
    statuses: fc.constant(['checked_in'] as const),
    ids: fc.subarray(VISIT_IDS, { minLength: 4 }),
    checkOutRange: fc.constant({ start: '2027', end: '2028' }),
  },
  { requiredKeys: ['limit'] },
);

function applyChange(sql: SqlConnection, template: Visit, { kind, ...fields }: Change) {
  const { orgId } = template;
  const { id, checkedInAt: capturedAt } = fields;
  switch (kind) {
    case 'save':
      return saveConfirmedVisits(sql, orgId, { visits: [{ ...template, ...fields }] }, 'complete');
    case 'remove':
      return removeConfirmedVisits(sql, orgId, [id]);
    case 'addPhoto':
      return insertPhoto(sql, { id, orgId, visitId: id, visitorName: '', capturedAt }, '');
    case 'deletePhoto':
      return deleteVisitPhotos(sql, orgId, [id]);
  }
}

test('a refreshed list equals a full read after any changes', async () => {
  const { device, orgId, createVisit } = await createDeskFixture();
  const template: Visit = await createVisit();
  const roundsArbitrary = fc.array(fc.array(changeArbitrary, { maxLength: 4 }));

  const property = fc.asyncProperty(requestArbitrary, roundsArbitrary, (request, rounds) =>
    device.getSession().database.write(async (sql) => {
      let list = await refreshVisitList(sql, orgId, request);
      for (const changes of rounds) {
        for (const change of changes) await applyChange(sql, template, change);
        list = await refreshVisitList(sql, orgId, request, list);
        expect(list).toEqual(await listVisits(sql, orgId, request));
      }
    }),
  );

  await fc.assert(property, { seed: 1, numRuns: 200, includeErrorInReport: true });
});

test('a check-in leaves the other rows of a subscribed list identical', async () => {
  const { device } = await createDeskFixture();
  await device.registerVisitor({ name: 'Inés Díaz' });
  await device.syncQueues();
  const { listLocalVisits } = localQueries.endpoints;
  const request = { limit: 50, isOldestFirst: true };
  const selectList = () => listLocalVisits.select(request)(device.store.getState()).data;
  await device.store.dispatch(listLocalVisits.initiate(request));
  const previousRow = selectList()?.[0];

  await device.registerVisitor({ name: 'Łukasz Nowak' });
  await waitUntil(() => selectList()?.length === 2);

  expect(selectList()?.[0]).toBe(previousRow);
});
