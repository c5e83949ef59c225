import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { beforeEach, expect, test } from 'vitest';
import { API_ROUTES, API_SCHEMAS, type JsonSchema, type Operation } from '../support/openApi.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { generateValue, RUN_COUNT, SEED, type GeneratorContext } from './arbitraries.ts';

const testApp = await createTestApp();
// The route's own schema accepts any element and validates each one later.
const SYNC_BODY_SCHEMA: JsonSchema = {
  type: 'object',
  required: ['deviceId', 'mutations'],
  properties: {
    deviceId: { type: 'string', format: 'uuid' },
    mutations: { type: 'array', items: { $ref: 'MutationInput' } },
  },
};
const UNPARSABLE_BODIES = [
  { contentType: 'application/json', payload: '{"name":' },
  { contentType: 'application/json', payload: '' },
  { contentType: 'text/plain', payload: 'text' },
  { contentType: 'multipart/form-data', payload: 'no boundary' },
  { contentType: 'multipart/form-data; boundary=x', payload: '--x\r\nContent-Disposition: form' },
];

async function createFixture() {
  const { orgId, admin, host, departmentId, typeId, purposeId, createVisit } =
    await createTestOrganization(testApp);
  const visits = [
    await createVisit({ hostUserId: host.userId }),
    await createVisit({ initialStatus: 'expected' }),
  ];
  const context: GeneratorContext = {
    schemas: API_SCHEMAS,
    knownValues: {
      orgId: [orgId],
      departmentId: [departmentId],
      typeId: [typeId],
      purposeId: [purposeId],
      hostUserId: [host.userId, null],
      visitId: visits.map(({ id }) => id),
      itemId: [departmentId, typeId, purposeId, host.membershipId],
      phone: ['+12025550177'],
      timezone: ['Europe/Berlin'],
    },
  };
  return {
    context,
    orgId,
    headers: { authorization: `Bearer ${admin.getAccessToken()}`, 'x-org-id': orgId },
  };
}

let fixture = await createFixture();

// A generated request can delete the account, and later ones would stop at the access guard.
beforeEach(async () => {
  if ((await sendRequest('GET', `/orgs/${fixture.orgId}/members`)).statusCode !== 200)
    fixture = await createFixture();
});

function generateParameters(operation: Operation, location: 'path' | 'query') {
  const parameters = operation.parameters?.filter((parameter) => parameter.in === location) ?? [];
  return fc.record(
    Object.fromEntries(
      parameters.map(({ name, schema }) => [name, generateValue(schema, fixture.context, name)]),
    ),
    { requiredKeys: parameters.filter(({ required }) => required).map(({ name }) => name) },
  );
}

function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // encodeURIComponent throws on a lone surrogate, and inject() on some raw characters.
  return Buffer.from(text).toString('hex').replace(/../g, '%$&');
}

function buildUrl(path: string, params: Record<string, unknown>, query: Record<string, unknown>) {
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeParameter(params[name]))}?${pairs.join('&')}`;
}

function sendRequest(
  method: InjectOptions['method'],
  url: string,
  body?: (typeof UNPARSABLE_BODIES)[number],
) {
  const headers = { ...fixture.headers, ...(body && { 'content-type': body.contentType }) };
  return testApp.app.inject({ method, url, headers, payload: body?.payload });
}

test.each(API_ROUTES)(
  '$method $path answers generated input without a 5xx',
  async ({ method, path, operation }) => {
    const bodySchema =
      path === '/sync'
        ? SYNC_BODY_SCHEMA
        : operation.requestBody?.content['application/json']?.schema;
    const request = fc.record({
      params: generateParameters(operation, 'path'),
      query: generateParameters(operation, 'query'),
      body: bodySchema ? generateValue(bodySchema, fixture.context) : fc.constant(undefined),
    });

    const property = fc.asyncProperty(request, async ({ params, query, body }) => {
      const jsonBody = bodySchema && {
        contentType: 'application/json',
        payload: JSON.stringify(body),
      };
      const response = await sendRequest(method, buildUrl(path, params, query), jsonBody);
      expect(response.statusCode).toBeLessThan(500);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * 1500,
);

test.each(API_ROUTES.filter(({ method }) => method !== 'GET'))(
  '$method $path answers an unparsable body without a 5xx',
  async ({ method, path }) => {
    for (const body of UNPARSABLE_BODIES) {
      const url = path.replace(/\{(\w+)\}/g, (_match, name) =>
        String(fixture.context.knownValues[name]?.[0] ?? fixture.orgId),
      );

      expect((await sendRequest(method, url, body)).statusCode, JSON.stringify(body)).toBeLessThan(
        500,
      );
    }
  },
);

test("a path with an invalid percent escape gets the API's error format", async () => {
  expect((await sendRequest('GET', '/photos/%E0%A4%A')).json().code).toBe('VALIDATION_FAILED');
});
