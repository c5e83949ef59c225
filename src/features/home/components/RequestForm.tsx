import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import Card from '../../../shared/components/Card';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FormScrollView from '../../../shared/components/FormScrollView';
import ExpectedTimeField from '../../registration/components/ExpectedTimeField';
import VisitFormFields from '../../registration/components/VisitFormFields';
import ModalScreen from '../../shell/components/ModalScreen';
import { useRequestForm } from '../hooks/useRequestForm';

export default function RequestForm({ previousVisit }: { previousVisit?: Visit }) {
  const { t } = useTranslation();
  const { form, expectedAt, setExpectedAt, save, isSaveDisabled, hasUnsavedChanges } =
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
          isDisabled: isSaveDisabled,
          onPress: () => save.run(true),
        },
        {
          label: t('common.save'),
          icon: 'check',
          isDisabled: isSaveDisabled,
          isLoading: save.isRunning,
          onPress: () => save.run(false),
        },
      ]}
    >
      <FormScrollView>
        <Card>
          <ExpectedTimeField value={expectedAt} onChange={setExpectedAt} />
        </Card>
        <VisitFormFields form={form} hasSuggestions />
      </FormScrollView>
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </ModalScreen>
  );
}
