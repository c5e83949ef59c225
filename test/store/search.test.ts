import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { listVisits } from '../../src/store/database/visitQueries';
import { requireSession, type UserSession } from '../../src/store/runtime';
import { closeSession } from '../../src/store/session/closeSession';
import { requestSignInCode, signIn } from '../../src/store/session/openSession';
import { createStore, type AppStore } from '../../src/store/store';
import { requestSync, submitMutation } from '../../src/store/sync/syncThunks';
import { createTestOrganization, readSignInCode } from '../support/apiFixtures';
import { createTestServices } from '../support/testServices';

// The server's test reads the same cases.
const searchCases: { visits: object[]; queries: { query: string; expectedNames: string[] }[] } =
  JSON.parse(readFileSync('server/test/fixtures/searchCases.json', 'utf8'));

describe('on the device', () => {
  let store: AppStore;
  let session: UserSession;
  let orgId: string;

  beforeAll(async () => {
    const organization = await createTestOrganization();
    const { email } = organization.security;
    orgId = organization.orgId;
    store = createStore(createTestServices().services);
    await store.dispatch(requestSignInCode(email));
    await store.dispatch(signIn(email, await readSignInCode(email)));
    await store.dispatch(requestSync());
    for (const fields of searchCases.visits) {
      await store.dispatch(
        submitMutation({
          type: 'visit.create',
          visitId: randomUUID(),
          payload: organization.buildVisitFields(fields),
        }),
      );
    }
    await store.dispatch(requestSync());
    session = store.dispatch((_dispatch, _getState, runtime) => requireSession(runtime));
  });

  afterAll(() => store.dispatch(closeSession('requested')));

  test.each(searchCases.queries)(
    'search "$query" finds $expectedNames',
    async ({ query, expectedNames }) => {
      const visits = await session.database.read((sql) =>
        listVisits(sql, orgId, { search: query, limit: 50 }),
      );

      expect(visits.map(({ name }) => name)).toEqual(expectedNames);
    },
  );
});
