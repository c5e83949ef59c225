import { unlockDatabase } from '../../src/shared/platform/sqlConnection';

const HEX_KEY = 'ab'.repeat(32);

function createConnection() {
  return {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: jest.fn().mockResolvedValue([{ cipher_version: '4.7.0' }]),
    closeAsync: jest.fn(),
  };
}

test('rejects and closes a connection of a build without SQLCipher', async () => {
  const connection = createConnection();
  connection.getAllAsync.mockResolvedValueOnce([]);

  await expect(unlockDatabase(connection, HEX_KEY)).rejects.toThrow('no SQLCipher');

  expect(connection.closeAsync).toHaveBeenCalled();
});

// expo-sqlite refuses to delete an open database, which recovery needs to do.
test('closes a connection whose key is wrong', async () => {
  const connection = createConnection();
  connection.getAllAsync
    .mockResolvedValueOnce([{ cipher_version: '4.7.0' }])
    .mockRejectedValueOnce(new Error('file is not a database'));

  await expect(unlockDatabase(connection, HEX_KEY)).rejects.toThrow('file is not a database');

  expect(connection.closeAsync).toHaveBeenCalled();
});
