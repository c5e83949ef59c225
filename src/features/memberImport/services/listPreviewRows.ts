import { t } from 'i18next';
import type { Schemas } from '../../../shared/api/types';
import { joinParts } from '../../../shared/i18n/formatting';
import type { ImportResult } from './memberImportApi';

export type PreviewSection = 'newMembers' | 'changedMembers' | 'problems';

export interface PreviewRow {
  key: string;
  title: string;
  subtitle: string;
}

type MemberValues = Schemas['ImportedMemberValues'];

function formatValues({ name, role, departmentName }: MemberValues) {
  return {
    name: name ?? t('memberImport.noName'),
    role: t(`common.roles.${role}`),
    departmentName: departmentName ?? t('members.noDepartment'),
  };
}

function describeChanges(before: MemberValues, after: MemberValues): string {
  return (['name', 'role', 'departmentName'] as const)
    .filter((field) => before[field] !== after[field])
    .map((field) =>
      t('memberImport.change', {
        before: formatValues(before)[field],
        after: formatValues(after)[field],
      }),
    )
    .join('\n');
}

export function listPreviewRows(preview: ImportResult, section: PreviewSection): PreviewRow[] {
  switch (section) {
    case 'newMembers':
      return preview.newMembers.map(({ email, after }) => ({
        key: email,
        title: after.name ?? email,
        subtitle: [after.name && email, joinParts(formatValues(after).role, after.departmentName)]
          .filter(Boolean)
          .join('\n'),
      }));
    case 'changedMembers':
      return preview.changedMembers.map(({ email, before, after }) => ({
        key: email,
        title: after.name ?? email,
        subtitle: describeChanges(before, after),
      }));
    case 'problems':
      return preview.problems.map(({ rowNumber, cause, value }) => ({
        key: String(rowNumber),
        title: t('memberImport.problemRow', { rowNumber, value }),
        subtitle: t(`memberImport.rowProblems.${cause}`),
      }));
  }
}
