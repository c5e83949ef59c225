import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createDevicePrinting } from '../../src/shared/platform/printing';

jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PAGE = { html: '<p>Badge</p>', width: 288, height: 176 };

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

test('prints a wide page in landscape', async () => {
  await createDevicePrinting().printPage(PAGE);

  expect(printAsync).toHaveBeenLastCalledWith({ ...PAGE, orientation: 'landscape' });
});

test('resolves when the user cancels the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(createDevicePrinting().printPage(PAGE)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createNativeError('ERR_PRINTING_JOB_FAILED'));

  await expect(createDevicePrinting().printPage(PAGE)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

describe('sharePdf', () => {
  const anchor = { x: 10, y: 20, width: 120, height: 44 };

  beforeEach(() => {
    jest.useFakeTimers();
    const file = new File(Paths.cache, 'rendered.pdf');
    file.create();
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  });
  afterEach(() => jest.useRealTimers());

  test('shares the file under fileName, at the anchor', async () => {
    await createDevicePrinting().sharePdf(PAGE, { fileName: 'pass.pdf', anchor });

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/pass\.pdf$/),
      expect.objectContaining({ anchor }),
    );
  });

  test('deletes the file only after a delay', async () => {
    const directory = new Directory(Paths.cache, 'shared-pdf');
    await createDevicePrinting().sharePdf(PAGE, { fileName: 'pass.pdf' });
    expect(directory.list()).toHaveLength(1);

    jest.runOnlyPendingTimers();

    expect(directory.exists).toBe(false);
  });
});
