import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureError } from '../../../shared/api/failures';
import type { Schemas, Visit } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import { useServices } from '../../../shared/platform/services';
import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useWatchlistCheck } from '../../watchlist/hooks/useWatchlistCheck';
import { getNewVisitInput } from '../services/getNewVisitInput';
import type { VisitFormOutput } from '../services/visitFormSchema';
import { useCheckInConfirmation } from './useCheckInConfirmation';
import { useVisitForm } from './useVisitForm';

/** The state and the actions of the desk's registration form. */
export function useRegistration(previousVisit: Visit | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmCheckIn = useCheckInConfirmation();
  const workspace = useWorkspace();
  const { isClosing, closeScreen } = useCloseScreen();
  const { checkWatchlist, watchlistDialog } = useWatchlistCheck();
  const now = useCurrentTime();
  const { createId } = useServices();
  const [visitId] = useState(createId);
  const [photoBase64, setPhotoBase64] = useState<string | null>(null);
  const form = useVisitForm(getNewVisitInput(workspace, previousVisit));
  const { isDirty, errors } = form.formState;
  const hasPhoto = photoBase64 !== null;

  // Leaves one render after `openVisit`, by when the `DiscardGuard` has been released.
  const [existingVisit, setExistingVisit] = useState<Visit | null>(null);
  useEffect(() => {
    if (existingVisit?.status === 'expected') {
      const params = { visitId: existingVisit.id, photoBase64 };
      navigation.dispatch(StackActions.replace('CheckInVisitor', params));
    } else if (existingVisit) {
      navigation.dispatch(StackActions.replace('VisitDetail', { visitId: existingVisit.id }));
    }
  }, [existingVisit, navigation, photoBase64]);

  function createVisit(payload: Schemas['NewVisitInput']): Promise<void> {
    return dispatch(
      submitMutation(
        { type: 'visit.create', visitId, payload: { ...payload, hasPhoto } },
        photoBase64,
      ),
    );
  }

  async function checkIn(fields: VisitFormOutput): Promise<void> {
    if (workspace.organization.photoRequired && !hasPhoto) {
      throw new FailureError({
        code: 'PHOTO_REQUIRED',
        message: 'photoRequired is on and no photo was taken',
      });
    }
    const visitor = { ...fields, id: visitId };
    const outcome = await checkWatchlist(visitor);
    if (outcome === 'dismissed') return;
    if (outcome === 'admitted') {
      await createVisit({ ...fields, initialStatus: 'checked_in' });
      confirmCheckIn(visitor, photoBase64);
    }
    closeScreen();
  }

  async function saveAsExpected(fields: VisitFormOutput, expectedAt: string): Promise<void> {
    await createVisit({ ...fields, initialStatus: 'expected', expectedAt, passToken: createId() });
    showToast({
      icon: 'calendar',
      title: t('registration.savedAsExpected', { name: fields.name }),
      message: formatDayAndTime(expectedAt, workspace.organization.timezone, now),
    });
    closeScreen();
  }

  /** With `expectedAt` null, the visitor is checked in now. */
  const save = useAsyncAction((expectedAt: string | null) =>
    form.handleSubmit((fields) =>
      expectedAt === null ? checkIn(fields) : saveAsExpected(fields, expectedAt),
    )(),
  );
  return {
    form,
    watchlistDialog,
    photoBase64,
    setPhotoBase64,
    save,
    openVisit: setExistingVisit,
    failure: save.failure?.code === 'PHOTO_REQUIRED' && hasPhoto ? null : save.failure,
    // Another error can be out of view, so saving stays enabled and scrolls to it.
    isSaveDisabled: errors.phone !== undefined,
    hasUnsavedChanges: (isDirty || hasPhoto) && !isClosing && !existingVisit,
  };
}
