import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import { useLayout } from '../../../shared/hooks/useLayout';
import type { LocalVisit } from '../../../store/database/visitQueries';
import VisitorSummary from '../../visits/components/VisitorSummary';
import DecisionButtons from './DecisionButtons';
import HostFollowUpActions from './HostFollowUpActions';

interface WaitingRowActionsProps {
  visit: LocalVisit;
  isSelected: boolean;
}

/** One button for a desk row, which opens every action for a waiting visitor. */
export default function WaitingRowActions({ visit, isSelected }: WaitingRowActionsProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  // An id and not a flag, because the list recycles this component for other visits.
  const [openVisitId, setOpenVisitId] = useState<string | null>(null);
  return (
    <>
      <Button
        variant={isSelected ? 'raised' : 'secondary'}
        size="small"
        icon={isCompact ? 'moreActions' : undefined}
        isIconOnly={isCompact}
        label={t('approvals.followUp')}
        accessibilityLabel={t('approvals.followUpFor', { name: visit.name })}
        onPress={() => setOpenVisitId(visit.id)}
      />
      {openVisitId === visit.id && (
        <Dialog
          title={t('visits.status.pending_approval')}
          cancelLabel={t('common.close')}
          onClose={() => setOpenVisitId(null)}
        >
          <VisitorSummary visit={visit} />
          <HostFollowUpActions key={visit.hostUserId} visit={visit} />
          <DecisionButtons visit={visit} />
        </Dialog>
      )}
    </>
  );
}
