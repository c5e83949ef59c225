import type { ReactNode } from 'react';
import type { ButtonProps } from '../../../shared/components/Button';
import type { paths } from '../../../shared/api/generated/schema';

export type ExportFilter = Omit<
  NonNullable<paths['/orgs/{orgId}/visits']['get']['parameters']['query']>,
  'cursor' | 'limit'
>;

export function useLogExport(_filter: ExportFilter): {
  action: ButtonProps | null;
  dialog: ReactNode;
} {
  return { action: null, dialog: null };
}
