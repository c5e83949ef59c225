import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import Banner from '../../../shared/components/Banner';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FormScrollView from '../../../shared/components/FormScrollView';
import ExpectedTimeField from '../../registration/components/ExpectedTimeField';
import VisitFormFields from '../../registration/components/VisitFormFields';
import ModalScreen from '../../shell/components/ModalScreen';
import { useRequestForm } from '../hooks/useRequestForm';

export default function RequestForm({ previousVisit }: { previousVisit?: Visit }) {
  const { t } = useTranslation();
  const { form, expectedAt, setExpectedAt, save, lastSavedName, hasErrors, hasUnsavedChanges } =
    useRequestForm(previousVisit);
  return (
    <ModalScreen
      title={t('home.request.title')}
      isNarrow
      failure={save.failure}
      actions={[
        {
          label: t('home.request.saveAndAdd'),
          variant: 'secondary',
          isDisabled: hasErrors,
          onPress: () => save.run(true),
        },
        {
          label: t('common.save'),
          icon: 'check',
          isDisabled: hasErrors,
          isLoading: save.isRunning,
          onPress: () => save.run(false),
        },
      ]}
    >
      {lastSavedName && (
        <Banner
          tone="success"
          icon="check"
          message={t('home.request.saved', { name: lastSavedName })}
        />
      )}
      <FormScrollView>
        <VisitFormFields form={form} hasSuggestions>
          <ExpectedTimeField value={expectedAt} onChange={setExpectedAt} />
        </VisitFormFields>
      </FormScrollView>
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </ModalScreen>
  );
}
