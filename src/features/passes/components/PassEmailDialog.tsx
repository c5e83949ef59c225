import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormDialog from '../../../shared/components/FormDialog';
import TextField from '../../../shared/components/TextField';
import { useToast } from '../../../shared/components/ToastProvider';
import { createEmailSchema } from '../../../shared/utils/fieldSchemas';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useAppDispatch } from '../../../store/hooks';
import { requestSync } from '../../../store/sync/syncThunks';
import { useSendPassEmailMutation } from '../services/passesApi';

interface PassEmailDialogProps {
  visit: LocalVisit;
  onClose(): void;
}

export default function PassEmailDialog({ visit, onClose }: PassEmailDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [sendPassEmail] = useSendPassEmailMutation();

  async function sendPass({ email }: { email: string }): Promise<void> {
    // The server writes the email from its own copy of the visit.
    if (visit.syncState !== 'synced') await dispatch(requestSync());
    await sendPassEmail({ visitId: visit.id, email }).unwrap();
    showToast({ icon: 'email', title: t('passes.email.sent'), message: email });
  }

  return (
    <FormDialog
      title={t('passes.email.title')}
      message={t('passes.email.message', { name: visit.name })}
      schema={z.object({ email: createEmailSchema() })}
      defaultValues={{ email: visit.visitorEmail ?? '' }}
      confirm={{ label: t('passes.email.send') }}
      onSubmit={sendPass}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <TextField
          control={control}
          name="email"
          label={t('passes.email.label')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}
