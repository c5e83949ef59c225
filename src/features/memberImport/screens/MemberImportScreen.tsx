import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../shared/components/EmptyState';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import ModalScreen from '../../shell/components/ModalScreen';
import ChooseFileStep from '../components/ChooseFileStep';
import ConfirmImportDialog from '../components/ConfirmImportDialog';
import PreviewStep from '../components/PreviewStep';
import { useMemberImport } from '../hooks/useMemberImport';
import { countImportedMembers, formatImportSummary } from '../services/importSummary';

export default function MemberImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileName, preview, result, chooseFile, confirm } = useMemberImport();
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(result ? t('memberImport.done.title') : undefined);

  if (result) {
    return (
      <ModalScreen title={t('memberImport.title')} isNarrow>
        <EmptyState
          icon="check"
          tone="success"
          title={t('memberImport.done.title')}
          message={formatImportSummary(result)}
          action={{ label: t('memberImport.done.action'), onPress: navigation.goBack }}
        />
      </ModalScreen>
    );
  }

  if (!preview) {
    return (
      <ModalScreen title={t('memberImport.title')} isNarrow>
        <ChooseFileStep
          failure={chooseFile.failure}
          action={{
            label: t('memberImport.choose.action'),
            isLoading: chooseFile.isRunning,
            onPress: chooseFile.run,
          }}
        />
      </ModalScreen>
    );
  }

  return (
    <ModalScreen
      title={t('memberImport.previewTitle')}
      isNarrow
      failure={chooseFile.failure}
      actions={[
        { label: t('memberImport.changeFile'), variant: 'secondary', onPress: chooseFile.run },
        {
          label: t('common.continue'),
          isDisabled: countImportedMembers(preview) === 0,
          onPress: () => setIsConfirming(true),
        },
      ]}
    >
      <PreviewStep fileName={fileName} preview={preview} />
      {isConfirming && (
        <ConfirmImportDialog
          preview={preview}
          confirm={confirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ModalScreen>
  );
}
