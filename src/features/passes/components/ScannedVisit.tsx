import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScanCode } from '../../../shared/api/generated/passRules';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import Button from '../../../shared/components/Button';
import EmptyState from '../../../shared/components/EmptyState';
import FailureBanner from '../../../shared/components/FailureBanner';
import Divider from '../../../shared/components/Divider';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import type { Tone } from '../../../shared/theme/colors';
import type { IconName } from '../../../shared/theme/icons';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import VisitorSummary from '../../visits/components/VisitorSummary';
import { useVisitActions } from '../../visits/hooks/useVisitActions';
import { useVisitTransition } from '../../visits/hooks/useVisitTransition';
import { getScanOutcome, type VisitOutcome } from '../services/getScanOutcome';

const OUTCOME_APPEARANCE: Record<VisitOutcome, { tone: Tone; icon: IconName }> = {
  ready: { tone: 'warning', icon: 'locked' },
  otherDay: { tone: 'warning', icon: 'calendar' },
  waiting: { tone: 'warning', icon: 'waiting' },
  passOnSite: { tone: 'warning', icon: 'warning' },
  passUsed: { tone: 'danger', icon: 'declined' },
  badgeOnSite: { tone: 'primary', icon: 'checkOut' },
  badgeCheckedOut: { tone: 'neutral', icon: 'checkOut' },
  cancelled: { tone: 'danger', icon: 'cancelled' },
  declined: { tone: 'danger', icon: 'declined' },
};

/** What a scanned code means, whose it is, and the guard's next step. */
export default function ScannedVisit({
  kind,
  visit,
}: {
  kind: ScanCode['kind'];
  visit: LocalVisit;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const transitionVisit = useVisitTransition();
  const { actions } = useVisitActions(visit);
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const outcome = getScanOutcome(kind, visit, timezone, now);
  const time = formatDayAndTime(visit.checkedOutAt ?? getVisitAt(visit), timezone, now);
  const checkOut = useAsyncAction(async () => {
    await transitionVisit(visit, 'check_out');
    playSuccessHaptic();
    showToast({ title: t('visits.transition.check_out.done', { name: visit.name }) });
    navigation.goBack();
  });

  return (
    <>
      <EmptyState
        {...OUTCOME_APPEARANCE[outcome]}
        title={t(`passes.outcomes.${outcome}.title`)}
        message={t(`passes.outcomes.${outcome}.message`, { time })}
      />
      <VisitorSummary visit={visit} />
      <Divider />
      <FailureBanner failure={checkOut.failure} />
      {actions.includes('check_out') && (
        <Button
          size="large"
          icon="checkOut"
          label={t('visits.actions.check_out')}
          isLoading={checkOut.isRunning}
          onPress={checkOut.run}
        />
      )}
      {actions.includes('check_in') && (
        <Button
          size="large"
          icon="checkIn"
          label={t('passes.scan.checkInAnyway')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('CheckInVisitor', { visitId: visit.id }))
          }
        />
      )}
    </>
  );
}
