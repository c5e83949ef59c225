import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import Banner from '../../../shared/components/Banner';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FormScrollView from '../../../shared/components/FormScrollView';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import type { QueuedMutation } from '../../../store/database/mutationTable';
import { useAppDispatch } from '../../../store/hooks';
import ExpectedTimeField from '../../registration/components/ExpectedTimeField';
import VisitFormFields from '../../registration/components/VisitFormFields';
import { useVisitForm } from '../../registration/hooks/useVisitForm';
import {
  convertToFormInput,
  type VisitFormOutput,
} from '../../registration/services/visitFormSchema';
import ModalScreen from '../../shell/components/ModalScreen';
import { describeRejection } from '../services/describeChange';
import { retryMutation } from '../services/queueThunks';

interface FixFieldsFormProps {
  queued: QueuedMutation;
  /** The visit with the rejected values applied. */
  visit: Visit;
}

export default function FixFieldsForm({ queued, visit }: FixFieldsFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isClosing, closeScreen } = useCloseScreen();
  const form = useVisitForm(convertToFormInput(visit));
  const { isDirty, errors } = form.formState;
  const [expectedAt, setExpectedAt] = useState(visit.expectedAt);

  async function saveCorrections(fields: VisitFormOutput): Promise<void> {
    const corrections = Object.entries({ ...fields, expectedAt }).filter(
      ([field, value]) => value !== visit[field as keyof Visit],
    );
    await dispatch(retryMutation(queued.position, Object.fromEntries(corrections)));
    closeScreen();
  }

  const save = useAsyncAction(() => form.handleSubmit(saveCorrections)());
  const submitAction = {
    label: t('sync.fix.submit'),
    isDisabled: Object.keys(errors).length > 0,
    isLoading: save.isRunning,
    onPress: save.run,
  };
  return (
    <ModalScreen
      title={t('sync.fix.title')}
      isNarrow
      failure={save.failure}
      actions={[submitAction]}
    >
      <FormScrollView>
        <Banner tone="danger" icon="error" message={describeRejection(queued.rejection?.code)} />
        <VisitFormFields form={form}>
          {expectedAt !== null && (
            <ExpectedTimeField
              value={expectedAt}
              storedValue={visit.expectedAt}
              onChange={setExpectedAt}
            />
          )}
        </VisitFormFields>
      </FormScrollView>
      <DiscardGuard hasChanges={(isDirty || expectedAt !== visit.expectedAt) && !isClosing} />
    </ModalScreen>
  );
}
