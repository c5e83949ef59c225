import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isReasonRequired } from '../../../shared/api/generated/visitRules';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useWorkspace } from '../../../store/workspace';
import TransitionDialog from '../../visits/components/TransitionDialog';
import { useReportedTransition } from '../../visits/hooks/useReportedTransition';
import { useVisitActions } from '../../visits/hooks/useVisitActions';
import { useIsBlockedOffline } from '../../visits/hooks/useVisitTransition';

/** Decline and Approve for a waiting visitor. Only a host's approval needs no confirmation. */
export default function DecisionButtons({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation();
  const { actor } = useWorkspace();
  const { actions } = useVisitActions(visit);
  const transitionVisit = useReportedTransition();
  const [pendingAction, setPendingAction] = useState<'approve' | 'decline' | null>(null);
  const approve = useAsyncAction(() => transitionVisit(visit, 'approve'));
  const isBlocked = useIsBlockedOffline(visit);
  // Whoever may approve may also decline.
  if (!actions.includes('decline')) return null;

  return (
    <Stack gap="sm">
      <Stack isRow isWrapping gap="sm">
        <Button
          variant="danger"
          icon="close"
          label={t('visits.actions.decline')}
          isDisabled={isBlocked || approve.isRunning}
          onPress={() => setPendingAction('decline')}
          style={styles.button}
        />
        {actions.includes('approve') && (
          <Button
            icon="check"
            label={t('visits.actions.approve')}
            isDisabled={isBlocked}
            isLoading={approve.isRunning}
            onPress={
              isReasonRequired('approve', actor, visit)
                ? () => setPendingAction('approve')
                : approve.run
            }
            style={styles.button}
          />
        )}
      </Stack>
      {isBlocked ? (
        <Banner tone="warning" icon="offline" message={t('approvals.connectionRequired')} />
      ) : (
        <FailureBanner failure={approve.failure} />
      )}
      {pendingAction && (
        <TransitionDialog
          visit={visit}
          action={pendingAction}
          onClose={() => setPendingAction(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
