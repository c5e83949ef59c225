import { useState } from 'react';
import type { VisitStatus } from '../../../shared/api/generated/visitRules';
import { getLocalDate } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import type { ExportFilter } from '../../logExport/hooks/useLogExport';
import { getDateBounds, type DateSelection } from '../services/datePresets';

export interface HistorySelection {
  dates: DateSelection;
  status?: VisitStatus;
  departmentId?: string;
}

export function useHistoryFilter() {
  const today = getLocalDate(useCurrentTime(), useWorkspace().organization.timezone);
  const [selection, setSelection] = useState<HistorySelection>({ dates: 'today' });
  const [search, setSearch] = useState('');
  const { dates, status, departmentId } = selection;
  const filter: ExportFilter = {
    ...getDateBounds(dates, today),
    status,
    departmentId,
    search: search || undefined,
  };
  return { filter, selection, setSelection, setSearch };
}
