import { submitMutation } from '../../src/store/sync/syncThunks';
import { createTestOrganization } from '../support/apiFixtures';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const PERSON = { name: 'Zelda Quillfeather', phone: '+12025550198' };
const PERSON_PATTERN = /quillfeather|2025550198/i;

function findTablesWithPerson(device: TestDevice): Promise<string[]> {
  return device.getSession().database.read(async (sql) => {
    const tables = await sql.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
      [],
    );
    const tableNames: string[] = [];
    for (const { name } of tables) {
      const rows = await sql.getAllAsync(`SELECT * FROM ${name}`, []);
      if (PERSON_PATTERN.test(JSON.stringify(rows))) tableNames.push(name);
    }
    return tableNames;
  });
}

/** A finished visit with a message and notifications, synced to the device of `role`. */
async function createErasureFixture(role: 'host' | 'security') {
  const organization = await createTestOrganization();
  const { admin, host, createVisit } = organization;
  const { id: visitId } = await createVisit({ ...PERSON, hostUserId: host.userId });
  await admin.request('POST', `visits/${visitId}/messages`, { body: 'Ms Quillfeather is here' });
  await admin.request('POST', `visits/${visitId}/transitions`, { action: 'check_out' });
  const device = await createTestDevice(organization);
  await device.signIn(organization[role]);
  return {
    device,
    visitId: visitId as string,
    eraseVisit: () => admin.request('POST', 'erasures', { visitIds: [visitId] }),
  };
}

test('the next sync removes an erased person from every table of the device', async () => {
  const { device, eraseVisit } = await createErasureFixture('host');
  expect(await findTablesWithPerson(device)).toEqual(['records', 'visits']);

  await eraseVisit();
  await device.syncQueues();

  expect(await findTablesWithPerson(device)).toEqual([]);
});

test('an edit queued offline does not keep an erased person on the device', async () => {
  const { device, visitId, eraseVisit } = await createErasureFixture('security');
  await device.setNetwork('offline');
  await device.store.dispatch(
    submitMutation({ type: 'visit.update', visitId, payload: { name: 'Z. Quillfeather' } }),
  );
  expect(await findTablesWithPerson(device)).toContain('mutations');

  await eraseVisit();
  await device.setNetwork('online');

  expect(await findTablesWithPerson(device)).toEqual([]);
});
