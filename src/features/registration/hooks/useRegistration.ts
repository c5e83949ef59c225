import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureError } from '../../../shared/api/failures';
import type { Visit } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import { useServices } from '../../../shared/platform/services';
import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';
import { useWorkspace } from '../../../store/workspace';
import { getNewVisitInput } from '../services/getNewVisitInput';
import type { VisitFormOutput } from '../services/visitFormSchema';
import { useCheckInConfirmation } from './useCheckInConfirmation';
import { useVisitForm } from './useVisitForm';

/** The state and the actions of the desk's registration form. */
export function useRegistration(previousVisit: Visit | undefined) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmCheckIn = useCheckInConfirmation();
  const workspace = useWorkspace();
  const { isClosing, closeScreen } = useCloseScreen();
  const [visitId] = useState(useServices().createId);
  const [photoBase64, setPhotoBase64] = useState<string | null>(null);
  const form = useVisitForm(getNewVisitInput(workspace, previousVisit));
  const { isDirty, errors } = form.formState;
  const hasPhoto = photoBase64 !== null;

  /** With `expectedAt` null, the visitor is checked in now. */
  async function saveVisit(fields: VisitFormOutput, expectedAt: string | null): Promise<void> {
    if (expectedAt === null && workspace.organization.photoRequired && !hasPhoto) {
      throw new FailureError({
        code: 'PHOTO_REQUIRED',
        message: 'photoRequired is on and no photo was taken',
      });
    }
    const payload = {
      ...fields,
      expectedAt,
      hasPhoto,
      initialStatus: expectedAt === null ? ('checked_in' as const) : ('expected' as const),
    };
    await dispatch(submitMutation({ type: 'visit.create', visitId, payload }, photoBase64));
    if (expectedAt === null) confirmCheckIn({ ...fields, id: visitId });
    else
      showToast({
        icon: 'calendar',
        title: t('registration.savedAsExpected', { name: fields.name }),
      });
    closeScreen();
  }

  const save = useAsyncAction((expectedAt: string | null) =>
    form.handleSubmit((fields) => saveVisit(fields, expectedAt))(),
  );
  return {
    form,
    photoBase64,
    setPhotoBase64,
    save,
    failure: save.failure?.code === 'PHOTO_REQUIRED' && hasPhoto ? null : save.failure,
    hasErrors: Object.keys(errors).length > 0,
    hasUnsavedChanges: (isDirty || hasPhoto) && !isClosing,
  };
}
