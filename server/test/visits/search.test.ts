import { expect, test } from 'vitest';
import searchCases from '../fixtures/searchCases.json' with { type: 'json' };
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { security, buildWalkIn } = await createTestOrganization(testApp);
await security.sync(...searchCases.visits.map((fields) => buildWalkIn(fields)));

test.each(searchCases.queries)(
  'search "$query" finds $expectedNames',
  async ({ query, expectedNames }) => {
    const visits = await security.getItems(`visits?search=${encodeURIComponent(query)}`);

    expect(visits.map(({ name }: { name: string }) => name)).toEqual(expectedNames);
  },
);
