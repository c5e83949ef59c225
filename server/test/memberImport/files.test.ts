import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { parseMemberFile } from '../../src/modules/memberImport/parseMemberFile.ts';

const EXPECTED_MEMBERS = [
  ['Inés Díaz', 'ines.diaz@northwind.example', 'user', 'Finance'],
  ["Niamh O'Dea", 'niamh.odea@northwind.example', 'security', 'Facilities'],
  ['王芳', 'fang.wang@northwind.example', 'user', 'Research, Development'],
  ['Omar Haddad', 'omar.haddad@northwind.example', 'admin', null],
];
const TABLE = [['Name', 'Email', 'Role', 'Department'], ...EXPECTED_MEMBERS];
const TAB_SEPARATED = TABLE.map((row) => row.join('\t')).join('\r\n');

const readFixture = (name: string) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
const parseText = (text: string) => parseMemberFile(Buffer.from(text));

function buildEmailColumn(rowCount: number): string {
  const emails = Array.from({ length: rowCount }, (_, index) => `member${index}@test.example`);
  return ['Email', ...emails].join('\n');
}

test.each([
  ['members-clean.csv', readFixture('members-clean.csv')],
  ['members-semicolon-bom.csv', readFixture('members-semicolon-bom.csv')],
  ['members-title-row.csv', readFixture('members-title-row.csv')],
  ['XLSX', await writeXlsxFile(TABLE).toBuffer()],
  [
    'XLSX with a cover sheet',
    await writeXlsxFile([
      { sheet: 'Cover', data: [['Staff list']] },
      { sheet: 'Staff', data: TABLE },
    ]).toBuffer(),
  ],
  ['UTF-16LE with tabs', iconv.encode(TAB_SEPARATED, 'utf-16le', { addBOM: true })],
  ['UTF-16BE with tabs', iconv.encode(TAB_SEPARATED, 'utf-16be', { addBOM: true })],
  ['a title without delimiters', Buffer.from(`Staff, January\n\n${TAB_SEPARATED}`)],
])('reads the four members from %s', async (_name, bytes) => {
  const { rows, problems } = await parseMemberFile(bytes);

  expect(rows.map((row) => [row.name, row.email, row.role, row.departmentName])).toEqual(
    EXPECTED_MEMBERS,
  );
  expect(problems).toEqual([]);
});

test.each([
  ['Name,Surname', 'Inés,Díaz'],
  ['First name,Name', 'Inés,Díaz'],
  ['Name,Last name', 'Inés Díaz,Díaz'],
  ['Given name,Family name', 'Inés,Díaz'],
])('builds the full name from the columns %s', async (headings, cells) => {
  const { rows } = await parseText(`${headings},Email\n${cells},ines@test.example`);

  expect(rows[0]?.name).toBe('Inés Díaz');
});

test('skips a row that has only a remark in an ignored column', async () => {
  const { problems } = await parseText('Email,Remark\nines@test.example,\n,checked');

  expect(problems).toEqual([]);
});

test('names the columns that it ignores', async () => {
  const { ignoredColumns } = await parseMemberFile(readFixture('members-title-row.csv'));

  expect(ignoredColumns).toEqual(['Office']);
});

test.each([
  ['email_missing', 'Ana Cruz,,user,'],
  ['email_invalid', 'Ana Cruz,ana@,user,'],
  ['email_repeated', 'Ana Cruz,OMAR@test.example,user,'],
  ['role_unknown', 'Ana Cruz,ana@test.example,manager,'],
  ['name_invalid', `${'a'.repeat(81)},ana@test.example,user,`],
  ['department_invalid', `Ana Cruz,ana@test.example,user,${'a'.repeat(61)}`],
  ['extra_cells', 'Ana Cruz,ana@test.example,user,Research, Development'],
  ['text_garbled', '??,ana@test.example,user,'],
  ['text_garbled', 'InÃ©s,ana@test.example,user,'],
  ['text_garbled', 'Ana BabiÄ‡,ana@test.example,user,'],
])('reports %s with the spreadsheet row number for %s', async (cause, line) => {
  const { problems } = await parseText(
    `Staff\nName,Email,Role,Department\nOmar Haddad,omar@test.example,,\n\n${line}`,
  );

  expect(problems).toMatchObject([{ rowNumber: 5, cause }]);
});

test('accepts 10,000 rows', async () => {
  expect((await parseText(buildEmailColumn(10_000))).rows).toHaveLength(10_000);
});

const longCells = Array.from({ length: 1100 }, (_, index) => [`${index}${'a'.repeat(30_000)}`]);
const distantCell = [...Array(3000).fill([]), [...Array(3000).fill(null), 'x']];

test.each([
  ['too_many_rows', Buffer.from(buildEmailColumn(10_001))],
  ['too_large_unpacked', await writeXlsxFile(longCells).toBuffer()],
  ['too_large_unpacked', await writeXlsxFile(distantCell).toBuffer()],
  ['unreadable', (await writeXlsxFile(TABLE).toBuffer()).subarray(0, 200)],
  ['unclosed_quote', Buffer.from('Name,Email\n"Ana,ana@test.example\nOmar,omar@test.example')],
  ['header_missing', Buffer.from('Ana Cruz,ana@test.example')],
  ['duplicate_column', Buffer.from('Email,Email\nana@test.example,omar@test.example')],
  ['no_rows', Buffer.from('Name,Email\n,\n')],
  ['no_rows', Buffer.from('Name;Email;Role\r\n')],
])('refuses a file with the problem %s', async (problem, bytes) => {
  await expect(parseMemberFile(bytes)).rejects.toMatchObject({
    details: { fields: { file: problem } },
  });
});
