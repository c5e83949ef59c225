import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const getIds = (items: { id: string }[]) => items.map(({ id }) => id);

test.each(['types', 'purposes'])(
  'reordering %s changes the order of the list',
  async (collection) => {
    const { admin } = await createTestOrganization(testApp);
    const reversedIds = getIds(await admin.getItems(collection)).reverse();

    await admin.request('PUT', `${collection}/order`, { ids: reversedIds });

    expect(getIds(await admin.getItems(collection))).toEqual(reversedIds);
  },
);

test('renaming an item to another case of its own name is allowed', async () => {
  const { admin, departmentId } = await createTestOrganization(testApp);

  expect(
    (await admin.request('PATCH', `departments/${departmentId}`, { name: 'FACILITIES' })).json()
      .name,
  ).toBe('FACILITIES');
});

test('renaming an item to the name of another is refused', async () => {
  const { admin, typeId } = await createTestOrganization(testApp);

  expect((await admin.request('PATCH', `types/${typeId}`, { name: 'vendor' })).json().code).toBe(
    'DUPLICATE_NAME',
  );
});

test('a live registration cannot use an archived department', async () => {
  const { admin, security, departmentId, buildVisitFields } = await createTestOrganization(testApp);
  await admin.request('PATCH', `departments/${departmentId}`, { archived: true });

  expect((await security.request('POST', 'visits', buildVisitFields())).json().code).toBe(
    'INVALID_REFERENCE',
  );
});

test.each([
  ['departments', { name: 'FACILITIES' }],
  ['types', { name: 'guest' }],
  ['purposes', { name: 'meeting', category: 'Other' }],
])('refuses a duplicate name in %s whatever its case', async (collection, fields) => {
  const { admin } = await createTestOrganization(testApp);

  expect((await admin.request('POST', collection, fields)).json().code).toBe('DUPLICATE_NAME');
});
