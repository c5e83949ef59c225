import { findTextViolation, normalizeText, TEXT_RULES } from '../../rules/textRules.ts';
import type { Role } from '../../rules/visitRules.ts';
import { emailSchema } from '../../schemas.ts';
import type { ColumnName, Header } from './findHeader.ts';
import { isGarbled } from './isGarbled.ts';
import type { RowProblem } from './schemas.ts';

/** Null stands for an empty cell or a missing column. */
export interface MemberRow {
  rowNumber: number;
  email: string;
  name: string | null;
  role: Role | null;
  departmentName: string | null;
}

const MAX_QUOTED_LENGTH = 100;

const ROLES_BY_LABEL = new Map<string, Role>([
  ['admin', 'admin'],
  ['administrator', 'admin'],
  ['security', 'security'],
  ['user', 'user'],
  ['host', 'user'],
]);

export function createRowProblem(
  rowNumber: number,
  cause: RowProblem['cause'],
  value: string,
): RowProblem {
  return { rowNumber, cause, value: Array.from(value).slice(0, MAX_QUOTED_LENGTH).join('') };
}

/** Collapses whitespace, and drops the invisible marks that copied text carries. */
function cleanCell(cell: string): string {
  return normalizeText(cell.replace(/[\u200B\u202A-\u202E\uFEFF]/g, '').replace(/\s+/g, ' '));
}

function getPersonName(getCell: (columnName: ColumnName) => string): string {
  const [name, firstName, lastName] = [getCell('name'), getCell('firstName'), getCell('lastName')];
  // Beside only one of the other two columns, `Name` may hold the other part of the name.
  if (name && lastName && !firstName && !name.includes(lastName)) return `${name} ${lastName}`;
  if (name && firstName && !name.includes(firstName) && !lastName) return `${firstName} ${name}`;
  return getCell('fullName') || name || `${firstName} ${lastName}`.trim();
}

export function parseRow(
  cells: string[],
  rowNumber: number,
  { columnIndexes, cellCount }: Header,
  isLegacyEncoding: boolean,
): MemberRow | RowProblem {
  const getCell = (columnName: ColumnName) =>
    cleanCell(cells[columnIndexes[columnName] ?? -1] ?? '');
  const createProblem = (cause: RowProblem['cause'], value: string) =>
    createRowProblem(rowNumber, cause, value);
  const name = getPersonName(getCell);
  const departmentName = getCell('department');
  const email = emailSchema.safeParse(getCell('email'));
  const role = ROLES_BY_LABEL.get(getCell('role').toLowerCase());

  // An unquoted delimiter has shifted the cells, so none of them can be trusted.
  if (cells.slice(cellCount).some((cell) => cell.trim() !== ''))
    return createProblem('extra_cells', cleanCell(cells.join(', ')));
  if (getCell('email') === '')
    return createProblem('email_missing', name || cleanCell(cells.join(' ')));
  if (!email.success) return createProblem('email_invalid', getCell('email'));
  const garbledText = [name, departmentName].find((text) => isGarbled(text, isLegacyEncoding));
  if (garbledText) return createProblem('text_garbled', garbledText);
  if (name && findTextViolation(name, TEXT_RULES.personName))
    return createProblem('name_invalid', name);
  if (getCell('role') && !role) return createProblem('role_unknown', getCell('role'));
  if (departmentName && findTextViolation(departmentName, TEXT_RULES.referenceName))
    return createProblem('department_invalid', departmentName);

  return {
    rowNumber,
    email: email.data,
    name: name || null,
    role: role ?? null,
    departmentName: departmentName || null,
  };
}
