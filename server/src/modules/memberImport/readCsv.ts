import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { MAX_IMPORT_MEGABYTES } from '../../rules/importRules.ts';
import { MEGABYTE } from '../../uploads.ts';
import { createFileError } from './fileErrors.ts';

const LEGACY_ENCODING = 'Windows-1252';
const DETECTION_OPTIONS = {
  // Names are too short to tell the Windows code pages apart, so only one of them is a candidate.
  includeEncodings: ['UTF-8', 'UTF-16LE', 'UTF-16BE', LEGACY_ENCODING],
  // The first accented letter can be in the last row.
  maxBytes: MAX_IMPORT_MEGABYTES * MEGABYTE,
};

// On a tie the first wins, and a comma is the likeliest to be part of a name.
const DELIMITERS = ['\t', ';', '|', ','];

/** Samples the lines with an email address, if any, because a title line may have no delimiter. */
function guessDelimiter(text: string): string {
  const memberLines = text.split(/[\r\n]+/).filter((line) => line.includes('@'));
  const sample = memberLines.length > 0 ? memberLines.join('\n') : text.trim();
  return Papa.parse(sample, { delimitersToGuess: DELIMITERS, preview: 1 }).meta.delimiter;
}

export function readCsv(bytes: Buffer): { rows: string[][]; isLegacyEncoding: boolean } {
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  if (!encoding) throw createFileError('unreadable');
  const text = iconv.decode(bytes, encoding);

  const { data: rows, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: guessDelimiter(text),
  });
  if (errors.length > 0) throw createFileError('unclosed_quote');
  return { rows, isLegacyEncoding: encoding === LEGACY_ENCODING };
}
