import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import { isReasonRequired } from '../../../shared/api/generated/visitRules';
import Dialog from '../../../shared/components/Dialog';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useWorkspace } from '../../../store/workspace';
import { useReportedTransition, type ConfirmedAction } from '../hooks/useReportedTransition';
import VisitorSummary from './VisitorSummary';

interface TransitionDialogProps {
  visit: LocalVisit;
  action: ConfirmedAction;
  onClose(): void;
}

/** Asks once, with name and photo, because no transition can be undone. */
export default function TransitionDialog({ visit, action, onClose }: TransitionDialogProps) {
  const { t } = useTranslation();
  const transitionVisit = useReportedTransition();
  const hasReason = isReasonRequired(action, useWorkspace().actor, visit);
  const schema = z.object({ reason: hasReason ? createTextSchema(TEXT_RULES.reason) : z.string() });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  });
  const submit = useAsyncAction(() =>
    handleSubmit(async ({ reason }) => {
      await transitionVisit(visit, action, hasReason ? reason : undefined);
      onClose();
    })(),
  );

  const variant = action === 'decline' || action === 'cancel' ? 'danger' : 'primary';
  return (
    <Dialog
      title={t(`visits.transition.${action}.title`)}
      cancelLabel={t('common.notNow')}
      confirm={{
        label: t(`visits.actions.${action}`),
        variant,
        isLoading: submit.isRunning,
        onPress: submit.run,
      }}
      failure={submit.failure}
      onClose={onClose}
    >
      <VisitorSummary visit={visit} />
      {hasReason && (
        <TextField
          control={control}
          name="reason"
          label={t('visits.reason')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submit.run}
        />
      )}
    </Dialog>
  );
}
