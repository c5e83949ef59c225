import { getFoldedWords } from '../../rules/searchRules.ts';
import { createFileError } from './fileErrors.ts';

const MAX_HEADER_ROW_NUMBER = 100;

/** Headings without case, accents, spaces or punctuation. An earlier one is preferred. */
const HEADINGS = {
  email: ['email', 'emailaddress', 'workemail', 'primaryemail', 'businessemail', 'mail'],
  fullName: ['fullname', 'displayname', 'employeename', 'staffname', 'membername'],
  name: ['name'],
  firstName: ['firstname', 'givenname', 'forename', 'first'],
  lastName: ['lastname', 'surname', 'familyname', 'last'],
  role: ['gatebookrole', 'role', 'userrole'],
  department: ['department', 'departmentname', 'dept'],
};

export type ColumnName = keyof typeof HEADINGS;

export interface Header {
  rowIndex: number;
  cellCount: number;
  columnIndexes: Partial<Record<ColumnName, number>>;
}

function foldHeading(cell: string): string {
  return getFoldedWords(cell).join('');
}

function findColumnIndex(headings: string[], acceptedHeadings: string[]): number | undefined {
  const heading = acceptedHeadings.find((accepted) => headings.includes(accepted));
  if (heading === undefined) return undefined;
  if (headings.indexOf(heading) !== headings.lastIndexOf(heading))
    throw createFileError('duplicate_column');
  return headings.indexOf(heading);
}

/** A line such as `Email:,hr@example.com` above the table is not its header. */
function isHeaderRow(cells: string[]): boolean {
  return (
    cells.some((cell) => HEADINGS.email.includes(foldHeading(cell))) &&
    !cells.some((cell) => cell.includes('@'))
  );
}

export function findHeader(rows: string[][]): Header | null {
  const rowIndex = rows.slice(0, MAX_HEADER_ROW_NUMBER).findIndex(isHeaderRow);
  const headings = rows[rowIndex]?.map(foldHeading);
  if (!headings) return null;
  return {
    rowIndex,
    cellCount: headings.length,
    columnIndexes: Object.fromEntries(
      Object.entries(HEADINGS).map(([columnName, acceptedHeadings]) => [
        columnName,
        findColumnIndex(headings, acceptedHeadings),
      ]),
    ),
  };
}
