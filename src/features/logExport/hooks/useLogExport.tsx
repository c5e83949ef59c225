import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../shared/components/Button';
import { useWorkspace } from '../../../store/workspace';
import ExportDialog from '../components/ExportDialog';
import type { ExportFilter } from '../services/logExportApi';

export type { ExportFilter };

/** The header action that exports the visits matching `filter`. Only admins get one. */
export function useLogExport(filter: ExportFilter): {
  action: ButtonProps | null;
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const { actor } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  if (actor.role !== 'admin') return { action: null, dialog: null };
  return {
    action: {
      label: t('logExport.action'),
      icon: 'share',
      variant: 'secondary',
      onPress: () => setIsOpen(true),
    },
    dialog: isOpen && <ExportDialog filter={filter} onClose={() => setIsOpen(false)} />,
  };
}
