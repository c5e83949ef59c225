import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { createDeviceDocuments } from '../../src/shared/platform/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function listCsvFileNames(): string[] {
  return new Directory(Paths.cache, 'shared-csv').list().map(({ name }) => name);
}

test('resolves to null when the user cancels the picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceDocuments().pickSpreadsheet()).toBeNull();
});

test('a new CSV file deletes the previous one', () => {
  const documents = createDeviceDocuments();
  documents.createCsvFile('first.csv').write('name');

  documents.createCsvFile('second.csv').write('name');

  expect(listCsvFileNames()).toEqual(['second.csv']);
});

test('dispose deletes the CSV file', () => {
  const file = createDeviceDocuments().createCsvFile('visits.csv');
  file.write('name');

  file.dispose();

  expect(listCsvFileNames()).toEqual([]);
});
