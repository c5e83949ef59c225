import { text } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ApiError } from '../../errors.ts';
import { MAX_UNPACKED_MEGABYTES } from '../../rules/importRules.ts';
import { MEGABYTE } from '../../uploads.ts';
import { createFileError } from './fileErrors.ts';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const BYTES_PER_CELL = 8;

export function isXlsx(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** The parser allocates every cell between A1 and the farthest reference, such as XFD1048576. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["']/g)) {
    const columnNumber = [...letters].reduce(
      (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
      0,
    );
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, columnNumber, 1);
  }
  return rowCount * columnCount;
}

/** yauzl fails an entry's stream as soon as it exceeds its declared size. */
async function assertUnpackedSize(bytes: Buffer): Promise<void> {
  let remainingByteCount = MAX_UNPACKED_MEGABYTES * MEGABYTE;
  const archive = await yauzl.fromBufferPromise(bytes);
  for await (const entry of archive.eachEntry()) {
    remainingByteCount -= entry.uncompressedSize;
    if (remainingByteCount < 0) throw createFileError('too_large_unpacked');
    const content = await text(await archive.openReadStreamPromise(entry));
    remainingByteCount -= countGridCells(content) * BYTES_PER_CELL;
    if (remainingByteCount < 0) throw createFileError('too_large_unpacked');
  }
}

/** Returns the rows of each sheet. */
export async function readXlsx(bytes: Buffer): Promise<string[][][]> {
  try {
    await assertUnpackedSize(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ data }) => data.map((row) => row.map((cell) => String(cell ?? ''))));
  } catch (error) {
    throw error instanceof ApiError ? error : createFileError('unreadable');
  }
}
