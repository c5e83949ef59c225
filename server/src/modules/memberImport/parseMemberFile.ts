import { MAX_IMPORT_ROW_COUNT } from '../../rules/importRules.ts';
import { createFileError } from './fileErrors.ts';
import { findHeader, type Header } from './findHeader.ts';
import { createRowProblem, parseRow, type MemberRow } from './parseRow.ts';
import { readCsv } from './readCsv.ts';
import { isXlsx, readXlsx } from './readXlsx.ts';
import type { RowProblem } from './schemas.ts';

export interface MemberFile {
  rows: MemberRow[];
  problems: RowProblem[];
  /** Names that would read differently in another code page than the assumed one. */
  uncertainNames: string[];
  /** Headings of the columns that are not imported. */
  ignoredColumns: string[];
}

async function readSheets(bytes: Buffer) {
  if (isXlsx(bytes)) return { sheets: await readXlsx(bytes), isLegacyEncoding: false };
  const { rows, isLegacyEncoding } = readCsv(bytes);
  return { sheets: [rows], isLegacyEncoding };
}

function findTable(sheets: string[][][]): { sheet: string[][]; header: Header } {
  for (const sheet of sheets) {
    const header = findHeader(sheet);
    if (header) return { sheet, header };
  }
  throw createFileError('header_missing');
}

/** A remark in an ignored column does not make a member, unless it holds an email address. */
function isBlankRow(cells: string[], { columnIndexes }: Header): boolean {
  const usedIndexes = Object.values(columnIndexes);
  return cells.every((cell, index) =>
    usedIndexes.includes(index) ? cell.trim() === '' : !cell.includes('@'),
  );
}

function listIgnoredColumns(sheet: string[][], { rowIndex, columnIndexes }: Header): string[] {
  const usedIndexes = Object.values(columnIndexes);
  return (sheet[rowIndex] ?? [])
    .map((heading) => heading.trim())
    .filter((heading, index) => heading !== '' && !usedIndexes.includes(index));
}

function listNonAsciiNames(rows: MemberRow[]): string[] {
  const names = rows.flatMap(({ name, departmentName }) => [name ?? '', departmentName ?? '']);
  return [...new Set(names.filter((name) => /\P{ASCII}/u.test(name)))];
}

/** Row numbers are those that a spreadsheet shows, so they count title rows and blank rows. */
export async function parseMemberFile(bytes: Buffer): Promise<MemberFile> {
  const { sheets, isLegacyEncoding } = await readSheets(bytes);
  const { sheet, header } = findTable(sheets);

  const rowsByEmail = new Map<string, MemberRow>();
  const problems: RowProblem[] = [];
  for (const [index, cells] of sheet.entries()) {
    if (index <= header.rowIndex || isBlankRow(cells, header)) continue;
    if (rowsByEmail.size + problems.length === MAX_IMPORT_ROW_COUNT)
      throw createFileError('too_many_rows');
    const row = parseRow(cells, index + 1, header, isLegacyEncoding);
    if ('cause' in row) problems.push(row);
    else if (rowsByEmail.has(row.email))
      problems.push(createRowProblem(row.rowNumber, 'email_repeated', row.email));
    else rowsByEmail.set(row.email, row);
  }
  if (rowsByEmail.size + problems.length === 0) throw createFileError('no_rows');

  const rows = [...rowsByEmail.values()];
  return {
    rows,
    problems,
    uncertainNames: isLegacyEncoding ? listNonAsciiNames(rows) : [],
    ignoredColumns: listIgnoredColumns(sheet, header),
  };
}
