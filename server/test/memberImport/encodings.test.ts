import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { parseMemberFile } from '../../src/modules/memberImport/parseMemberFile.ts';

/** English text around one name, which is what misleads a statistical detector. */
function parseName(name: string, encoding: string) {
  const lines = [
    'The list of the staff in the new office and their departments',
    'Name,Email',
    `${name},member@the-international-station.example`,
  ];
  return parseMemberFile(iconv.encode(lines.join('\r\n'), encoding));
}

test.each([
  ['René Roy', 'utf-8'],
  ['Ana Babić', 'utf-8'],
  ['Łukasz Nowak', 'utf-8'],
  ['Łukasz Nowak', 'utf-16le'],
  ['Inés Díaz', 'windows-1252'],
  ['Siobhán O’Neill', 'windows-1252'],
  ['Jürgen Weiß', 'windows-1252'],
  ['Ana Muñoz', 'windows-1252'],
  ['Begoña Ibáñez', 'windows-1252'],
  ['François Lefèvre', 'windows-1252'],
  ['Conceição Simões', 'windows-1252'],
  ['Søren Sæther', 'windows-1252'],
  ['Väinö Määttä', 'windows-1252'],
  ['Zoltán Kovács', 'windows-1250'],
  ['Özge Demir', 'windows-1254'],
  ['Ivan Petrov', 'windows-1251'],
])('reads %s from %s', async (name, encoding) => {
  expect((await parseName(name, encoding)).rows).toMatchObject([{ name }]);
});

test.each([
  ['Łukasz Nowak', 'windows-1250'],
  ['Jiří Dvořák', 'windows-1250'],
  ['Anna Kamińska', 'windows-1250'],
  ['Peter Šťastný', 'windows-1250'],
  ['Иван Петров', 'windows-1251'],
  ['Ян', 'windows-1251'],
  ['Ayşe Yılmaz', 'windows-1254'],
  ['عمر حداد', 'windows-1256'],
  ['王芳', 'gbk'],
  ['René Roy', 'macintosh'],
])('reports %s in %s as text_garbled and does not import it', async (name, encoding) => {
  expect(await parseName(name, encoding)).toMatchObject({
    rows: [],
    problems: [{ rowNumber: 3, cause: 'text_garbled' }],
  });
});

test('lists an accented name from a Windows code page as uncertain', async () => {
  expect((await parseName('Hélène Roy', 'windows-1252')).uncertainNames).toEqual(['Hélène Roy']);
});

test('lists no name from UTF-8 as uncertain', async () => {
  expect((await parseName('Hélène Roy', 'utf-8')).uncertainNames).toEqual([]);
});

test.each(['utf-8', 'windows-1252'])(
  'reads %s whose only accent is in row 10,000',
  async (encoding) => {
    const lines = Array.from(
      { length: 9999 },
      (_, index) => `John Smith,member${index}@test.example`,
    );
    const text = ['Name,Email', ...lines, 'René Roy,rene@test.example'].join('\n');

    const { rows } = await parseMemberFile(iconv.encode(text, encoding));

    expect(rows.at(-1)?.name).toBe('René Roy');
  },
);
