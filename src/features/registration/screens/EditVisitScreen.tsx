import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureError } from '../../../shared/api/failures';
import { isHostChangeAllowed } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import Card from '../../../shared/components/Card';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FormScrollView from '../../../shared/components/FormScrollView';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import ModalScreen from '../../shell/components/ModalScreen';
import ExpectedTimeField, { isExpectedTimeValid } from '../components/ExpectedTimeField';
import VisitFormFields from '../components/VisitFormFields';
import { useVisitForm } from '../hooks/useVisitForm';
import { convertToFormInput, type VisitFormOutput } from '../services/visitFormSchema';

/** `visit` is the version that the user saw, so only the fields that they changed are sent. */
export default function EditVisitScreen({
  route: {
    params: { visit },
  },
}: StaticScreenProps<{ visit: Visit }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { actor } = useWorkspace();
  const now = useCurrentTime();
  const { isClosing, closeScreen } = useCloseScreen();
  const form = useVisitForm(convertToFormInput(visit));
  const { isDirty, errors } = form.formState;
  const [expectedAt, setExpectedAt] = useState(visit.expectedAt);
  const isTimeChanged = expectedAt !== visit.expectedAt;

  async function saveChanges(fields: VisitFormOutput): Promise<void> {
    if (!isHostChangeAllowed(actor, visit, fields.hostUserId)) {
      throw new FailureError({
        code: 'HOST_CHANGE_FORBIDDEN',
        message: 'hostUserId cannot become null or the actor while status is pending_approval',
      });
    }
    const changes = Object.entries({ ...fields, expectedAt }).filter(
      ([field, value]) => value !== visit[field as keyof Visit],
    );
    if (changes.length > 0)
      await dispatch(
        submitMutation({
          type: 'visit.update',
          visitId: visit.id,
          payload: Object.fromEntries(changes),
        }),
      );
    closeScreen();
  }

  const save = useAsyncAction(() => form.handleSubmit(saveChanges)());
  const isSaveDisabled =
    errors.phone !== undefined ||
    (isTimeChanged && expectedAt !== null && !isExpectedTimeValid(expectedAt, now));
  return (
    <ModalScreen
      title={t('registration.editTitle')}
      isNarrow
      failure={save.failure}
      actions={[
        {
          label: t('common.save'),
          icon: 'check',
          isDisabled: isSaveDisabled,
          isLoading: save.isRunning,
          onPress: save.run,
        },
      ]}
    >
      <FormScrollView>
        {visit.status === 'expected' && (
          <Card>
            <ExpectedTimeField
              value={expectedAt ?? new Date(now).toISOString()}
              storedValue={visit.expectedAt}
              onChange={setExpectedAt}
            />
          </Card>
        )}
        <VisitFormFields form={form} />
      </FormScrollView>
      <DiscardGuard hasChanges={(isDirty || isTimeChanged) && !isClosing} />
    </ModalScreen>
  );
}
