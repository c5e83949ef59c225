import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { createFileError } from './fileErrors.ts';

// On a tie the first wins, and a comma is the likeliest to be part of a name.
const DELIMITERS = ['\t', ';', '|', ','];

/** Only lines with an email address are sampled, because a title line may have no delimiter. */
function guessDelimiter(text: string): string {
  const memberLines = text.split(/[\r\n]+/).filter((line) => line.includes('@'));
  return Papa.parse(memberLines.join('\n'), { delimitersToGuess: DELIMITERS, preview: 1 }).meta
    .delimiter;
}

export function readCsv(bytes: Buffer): { rows: string[][]; isEncodingUncertain: boolean } {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw createFileError('unreadable');
  const text = iconv.decode(bytes, encoding);

  const { data: rows, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: guessDelimiter(text),
  });
  if (errors.length > 0) throw createFileError('unclosed_quote');
  // The legacy code pages assign different letters to the same bytes, and a file names none.
  return { rows, isEncodingUncertain: !/^(UTF|ASCII)/.test(encoding) };
}
