import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Dialog from '../../../shared/components/Dialog';
import SwitchRow from '../../../shared/components/SwitchRow';
import { spacing } from '../../../shared/theme/tokens';
import type { useMemberImport } from '../hooks/useMemberImport';
import { countImportedMembers, formatImportSummary } from '../services/importSummary';
import type { ImportResult } from '../services/memberImportApi';

interface ConfirmImportDialogProps {
  preview: ImportResult;
  confirm: ReturnType<typeof useMemberImport>['confirm'];
  onClose(): void;
}

export default function ConfirmImportDialog({
  preview,
  confirm,
  onClose,
}: ConfirmImportDialogProps) {
  const { t } = useTranslation();
  const { newMembers } = preview;
  const [sendInvitations, setSendInvitations] = useState(false);
  return (
    <Dialog
      title={t('memberImport.confirm.title', { count: countImportedMembers(preview) })}
      message={formatImportSummary(preview)}
      confirm={{
        label: t('memberImport.confirm.action'),
        isLoading: confirm.isRunning,
        onPress: () => confirm.run(sendInvitations),
      }}
      failure={confirm.failure}
      onClose={onClose}
    >
      {newMembers.length > 0 && (
        <View style={styles.switchRow}>
          <SwitchRow
            title={t('memberImport.confirm.invitations')}
            subtitle={t('memberImport.confirm.invitationsHint', { count: newMembers.length })}
            value={sendInvitations}
            onChange={setSendInvitations}
          />
        </View>
      )}
    </Dialog>
  );
}

// Cancels the row's own padding, so that its text aligns with the dialog's.
const styles = StyleSheet.create({ switchRow: { marginHorizontal: -spacing.lg } });
