import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PHOTO_BASE64 } from '../support/photoFixture';
import { createDeskFixture } from '../support/testDevice';

test('the database files hold no visitor name and no photo bytes in clear text', async () => {
  const { device } = await createDeskFixture();
  await device.setNetwork('offline');
  await device.registerVisitor({ name: 'Zebulon Quarrington' }, PHOTO_BASE64);

  const { databaseDirectory } = device;
  const bytes = Buffer.concat(
    readdirSync(databaseDirectory).map((name) => readFileSync(path.join(databaseDirectory, name))),
  );

  const clearTexts = [
    'SQLite format 3',
    'Quarrington',
    'quarrington',
    PHOTO_BASE64.slice(0, 40),
    Buffer.from(PHOTO_BASE64, 'base64').subarray(0, 30),
  ];
  expect(bytes.length).toBeGreaterThan(0);
  expect(clearTexts.filter((text) => bytes.includes(text))).toEqual([]);
});

test('a wrong key does not open the database', async () => {
  const { device } = await createDeskFixture();
  await device.stopApp();
  const { databaseDriver, createDatabaseKey } = device.services;
  const [fileName = ''] = readdirSync(device.databaseDirectory);

  await expect(databaseDriver.open(fileName, createDatabaseKey())).rejects.toMatchObject({
    message: expect.stringContaining('file is not a database'),
  });
});
