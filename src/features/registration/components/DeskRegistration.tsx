import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Visit } from '../../../shared/api/types';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FormScrollView from '../../../shared/components/FormScrollView';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import VisitorSuggestions from '../../returningVisitors/components/VisitorSuggestions';
import ModalScreen from '../../shell/components/ModalScreen';
import { useRegistration } from '../hooks/useRegistration';
import ArrivalHint from './ArrivalHint';
import CameraColumn from './CameraColumn';
import ExpectedTimeDialog from './ExpectedTimeDialog';
import RegistrationCamera, { type RegistrationCameraHandle } from './RegistrationCamera';
import VisitFormFields from './VisitFormFields';

export default function DeskRegistration({ previousVisit }: { previousVisit?: Visit }) {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const {
    form,
    photoBase64,
    setPhotoBase64,
    save,
    failure,
    isSaveDisabled,
    hasUnsavedChanges,
    watchlistDialog,
    openVisit,
  } = useRegistration(previousVisit);
  const [hostUserId, departmentId] = useWatch({
    control: form.control,
    name: ['hostUserId', 'departmentId'],
  });
  const [isTimeDialogOpen, setIsTimeDialogOpen] = useState(false);

  function saveAsExpected(expectedAt: string) {
    setIsTimeDialogOpen(false);
    void save.run(expectedAt);
  }

  const cameraRef = useRef<RegistrationCameraHandle>(null);
  const isPhotoMissing = failure?.code === 'PHOTO_REQUIRED';
  useEffect(() => {
    if (isPhotoMissing) cameraRef.current?.scrollIntoView();
  }, [isPhotoMissing]);

  const camera = (
    <RegistrationCamera ref={cameraRef} photoBase64={photoBase64} onChange={setPhotoBase64} />
  );
  return (
    <ModalScreen
      title={t('registration.title')}
      isNarrow={!isExpanded}
      failure={failure}
      actions={[
        {
          label: t('registration.saveAsExpected'),
          variant: 'secondary',
          isDisabled: isSaveDisabled,
          onPress: () => form.handleSubmit(() => setIsTimeDialogOpen(true))(),
        },
        {
          label: t('registration.checkInNow'),
          icon: 'check',
          isDisabled: isSaveDisabled,
          isLoading: save.isRunning,
          onPress: () => save.run(null),
        },
      ]}
    >
      <Stack isRow isFlexible gap="lg" style={styles.columns}>
        {isExpanded && (
          <CameraColumn>
            {camera}
            <VisitorSuggestions form={form} onOpenVisit={openVisit} />
          </CameraColumn>
        )}
        <Stack isFlexible>
          <FormScrollView>
            {!isExpanded && camera}
            <VisitFormFields
              form={form}
              hasSuggestions={!isExpanded}
              onOpenVisit={openVisit}
              // A returning visitor needs only a new photo.
              onApplySuggestion={() => cameraRef.current?.scrollIntoView()}
            >
              <ArrivalHint hostUserId={hostUserId} departmentId={departmentId} />
            </VisitFormFields>
          </FormScrollView>
        </Stack>
      </Stack>
      {isTimeDialogOpen && (
        <ExpectedTimeDialog onConfirm={saveAsExpected} onClose={() => setIsTimeDialogOpen(false)} />
      )}
      {watchlistDialog}
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'stretch' } });
