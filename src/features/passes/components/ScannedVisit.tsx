import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScanCode } from '../../../shared/api/generated/passRules';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import type { Tone } from '../../../shared/theme/colors';
import type { IconName } from '../../../shared/theme/icons';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import VisitorSummary from '../../visits/components/VisitorSummary';
import { useReportedTransition } from '../../visits/hooks/useReportedTransition';
import { getScanOutcome, type VisitOutcome } from '../services/getScanOutcome';
import ScanResultCard from './ScanResultCard';

interface ScannedVisitProps {
  kind: ScanCode['kind'];
  visit: LocalVisit;
  onScanAgain(): void;
}

const OUTCOME_APPEARANCE: Record<VisitOutcome | 'readOnly', { tone: Tone; icon: IconName }> = {
  ready: { tone: 'success', icon: 'checkIn' },
  readOnly: { tone: 'warning', icon: 'locked' },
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
export default function ScannedVisit({ kind, visit, onScanAgain }: ScannedVisitProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const transitionVisit = useReportedTransition();
  const { organization, isReadOnly } = useWorkspace();
  const now = useCurrentTime();
  const checkOut = useAsyncAction(async () => {
    await transitionVisit(visit, 'check_out');
    navigation.goBack();
  });

  function getNextAction(): ButtonProps | null {
    const visitId = visit.id;
    if (visit.status === 'checked_in')
      return {
        icon: 'checkOut',
        label: t('visits.actions.check_out'),
        isLoading: checkOut.isRunning,
        onPress: checkOut.run,
      };
    if (visit.status === 'pending_approval')
      return {
        label: t('passes.scan.openVisit'),
        onPress: () => navigation.dispatch(StackActions.replace('VisitDetail', { visitId })),
      };
    if (isReadOnly) return null;
    if (visit.status === 'expected')
      return {
        icon: 'checkIn',
        label: t('passes.scan.checkInAnyway'),
        onPress: () => navigation.dispatch(StackActions.replace('CheckInVisitor', { visitId })),
      };
    return {
      variant: 'secondary',
      size: 'medium',
      icon: 'register',
      label: t('visits.actions.registerAgain'),
      onPress: () =>
        navigation.dispatch(StackActions.replace('RegisterVisitor', { previousVisit: visit })),
    };
  }

  const outcome =
    isReadOnly && visit.status === 'expected'
      ? 'readOnly'
      : getScanOutcome(kind, visit, organization.timezone, now);
  const time = formatDayAndTime(
    visit.checkedOutAt ?? getVisitAt(visit),
    organization.timezone,
    now,
  );
  const nextAction = getNextAction();
  return (
    <ScanResultCard
      {...OUTCOME_APPEARANCE[outcome]}
      title={t(`passes.outcomes.${outcome}.title`)}
      message={t(`passes.outcomes.${outcome}.message`, { time })}
      onScanAgain={onScanAgain}
    >
      <View style={styles.visitor}>
        <VisitorSummary visit={visit} />
      </View>
      <FailureBanner failure={checkOut.failure} />
      {nextAction && <Button size="large" {...nextAction} />}
    </ScanResultCard>
  );
}

const useStyles = createStyles((colors) => ({
  visitor: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
