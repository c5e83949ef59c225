import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import { useServices } from '../../../shared/platform/services';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';
import { useCurrentTime, useWorkspace, type Workspace } from '../../../store/workspace';
import {
  getDefaultExpectedTime,
  isExpectedTimeValid,
} from '../../registration/components/ExpectedTimeField';
import { useVisitForm } from '../../registration/hooks/useVisitForm';
import { getNewVisitInput } from '../../registration/services/getNewVisitInput';
import type { VisitFormInput, VisitFormOutput } from '../../registration/services/visitFormSchema';

const PASS_OFFER_DURATION_MS = 8000;

function getRequestInput(workspace: Workspace, previousVisit: Visit | undefined): VisitFormInput {
  const { actor, departments } = workspace;
  const input = getNewVisitInput(workspace, previousVisit);
  const defaultDepartment = departments.find(
    ({ id, archived }) => id === actor.departmentId && !archived,
  );
  return {
    ...input,
    hostUserId: actor.userId,
    departmentId: input.departmentId || (defaultDepartment?.id ?? ''),
  };
}

/** The state and the actions of a host's request for an expected visitor. */
export function useRequestForm(previousVisit: Visit | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { createId } = useServices();
  const now = useCurrentTime();
  const { isClosing, closeScreen } = useCloseScreen();
  const form = useVisitForm(getRequestInput(useWorkspace(), previousVisit));
  const { isDirty, errors } = form.formState;
  const [visitId, setVisitId] = useState(createId);
  const [expectedAt, setExpectedAt] = useState(getDefaultExpectedTime(now));

  /** A group shares everything but name and phone. */
  function startNextRequest(savedName: string): void {
    showToast({
      icon: 'calendar',
      title: t('home.request.saved', { name: savedName }),
      message: t('home.request.addNext'),
    });
    setVisitId(createId());
    form.reset({ ...form.getValues(), name: '', phone: '' }, { keepFieldsRef: true });
    form.setFocus('name');
  }

  async function saveRequest(fields: VisitFormOutput, isAddingAnother: boolean): Promise<void> {
    const payload = {
      ...fields,
      expectedAt,
      initialStatus: 'expected' as const,
      passToken: createId(),
    };
    await dispatch(submitMutation({ type: 'visit.create', visitId, payload }));
    playSuccessHaptic();
    if (isAddingAnother) return startNextRequest(fields.name);
    showToast({
      icon: 'calendar',
      title: t('home.request.saved', { name: fields.name }),
      message: t('home.request.sharePass'),
      durationMs: PASS_OFFER_DURATION_MS,
      onPress: () => navigation.navigate('VisitorPass', { visitId }),
    });
    closeScreen();
  }

  const save = useAsyncAction((isAddingAnother: boolean) =>
    form.handleSubmit((fields) => saveRequest(fields, isAddingAnother))(),
  );
  return {
    form,
    expectedAt,
    setExpectedAt,
    save,
    // Any other error can be off screen, so Save stays enabled and scrolls to it.
    isSaveDisabled: errors.phone !== undefined || !isExpectedTimeValid(expectedAt, now),
    hasUnsavedChanges: isDirty && !isClosing,
  };
}
