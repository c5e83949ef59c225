import { t } from 'i18next';
import type { ImportResult } from './memberImportApi';

export function countImportedMembers({ newMembers, changedMembers }: ImportResult): number {
  return newMembers.length + changedMembers.length;
}

export function formatImportSummary({
  newMembers,
  changedMembers,
  problems,
}: ImportResult): string {
  return t('memberImport.summary', {
    newCount: newMembers.length,
    changedCount: changedMembers.length,
    skippedCount: problems.length,
  });
}
