import { useEffect, useState } from 'react';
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
  createVisitFormSchema,
  type VisitFormOutput,
} from '../../registration/services/visitFormSchema';
import ModalScreen from '../../shell/components/ModalScreen';
import { describeRejection } from '../services/describeChange';
import { isFieldRejected } from '../services/fixRules';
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
  const { getValues, setValue, setError } = form;
  const { isDirty } = form.formState;
  const [expectedAt, setExpectedAt] = useState(visit.expectedAt);

  useEffect(() => {
    for (const field of createVisitFormSchema().keyof().options) {
      if (!isFieldRejected(queued, field)) continue;
      // A touched field is validated on each change, which clears this error.
      setValue(field, getValues(field), { shouldTouch: true });
      setError(field, { message: t('sync.fix.fieldRejected') });
    }
  }, [queued, getValues, setValue, setError, t]);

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
