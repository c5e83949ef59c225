import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import { isReasonRequired } from '../../../shared/api/generated/visitRules';
import Banner from '../../../shared/components/Banner';
import FormDialog from '../../../shared/components/FormDialog';
import TextField from '../../../shared/components/TextField';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useWorkspace } from '../../../store/workspace';
import { useReportedTransition, type ConfirmedAction } from '../hooks/useReportedTransition';
import { useIsBlockedOffline } from '../hooks/useVisitTransition';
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
  const isBlocked = useIsBlockedOffline(visit);
  const hasReason = isReasonRequired(action, useWorkspace().actor, visit);
  return (
    <FormDialog
      title={t(`visits.transition.${action}.title`)}
      schema={z.object({ reason: hasReason ? createTextSchema(TEXT_RULES.reason) : z.string() })}
      defaultValues={{ reason: '' }}
      cancelLabel={t('common.notNow')}
      confirm={{
        label: t(`visits.actions.${action}`),
        variant: action === 'decline' || action === 'cancel' ? 'danger' : 'primary',
        isDisabled: isBlocked,
      }}
      onSubmit={({ reason }) => transitionVisit(visit, action, hasReason ? reason : undefined)}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <>
          <VisitorSummary visit={visit} />
          {hasReason && (
            <TextField
              control={control}
              name="reason"
              label={t('visits.reason')}
              placeholder={t('visits.reasonPlaceholder')}
              autoFocus
              returnKeyType="done"
              onSubmitEditing={submit}
            />
          )}
          {isBlocked && (
            <Banner tone="warning" icon="offline" message={t('visits.connectionRequired')} />
          )}
        </>
      )}
    </FormDialog>
  );
}
