import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import Card from '../../../shared/components/Card';
import Dialog from '../../../shared/components/Dialog';
import SwitchRow from '../../../shared/components/SwitchRow';
import type { useMemberImport } from '../hooks/useMemberImport';
import type { ImportResult } from '../services/memberImportApi';

interface ConfirmImportDialogProps {
  preview: ImportResult;
  confirm: ReturnType<typeof useMemberImport>['confirm'];
  onClose(): void;
}

export default function ConfirmImportDialog({
  preview: { newMembers, changedMembers, problems, uncertainNames },
  confirm,
  onClose,
}: ConfirmImportDialogProps) {
  const { t } = useTranslation();
  const [sendInvitations, setSendInvitations] = useState(false);
  return (
    <Dialog
      title={t('memberImport.confirm.title', { count: newMembers.length + changedMembers.length })}
      message={t('memberImport.summary', {
        newCount: newMembers.length,
        changedCount: changedMembers.length,
        skippedCount: problems.length,
      })}
      confirm={{
        label: t('memberImport.confirm.action'),
        isLoading: confirm.isRunning,
        onPress: () => confirm.run(sendInvitations),
      }}
      failure={confirm.failure}
      onClose={onClose}
    >
      {uncertainNames.length > 0 && (
        <Banner tone="warning" icon="warning" message={t('memberImport.confirm.uncertainNames')} />
      )}
      {newMembers.length > 0 && (
        <Card isFlush>
          <SwitchRow
            title={t('memberImport.confirm.invitations')}
            subtitle={t('memberImport.confirm.invitationsHint', { count: newMembers.length })}
            value={sendInvitations}
            onChange={setSendInvitations}
          />
        </Card>
      )}
    </Dialog>
  );
}
