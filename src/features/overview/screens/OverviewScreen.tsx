import { useTranslation } from 'react-i18next';
import PageScrollView from '../../../shared/components/PageScrollView';
import { formatInstant } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useRollCallAction } from '../../rollCall/hooks/useRollCallAction';
import Screen from '../../shell/components/Screen';
import AttentionList from '../components/AttentionList';
import SetupChecklist from '../components/SetupChecklist';
import TodayCounters from '../components/TodayCounters';
import WeekCard from '../components/WeekCard';
import { useSetupSteps } from '../hooks/useSetupSteps';

export default function OverviewScreen() {
  const { t } = useTranslation();
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const setupSteps = useSetupSteps();
  const rollCall = useRollCallAction();

  return (
    <Screen
      title={t('overview.title')}
      subtitle={formatInstant(now, timezone, 'longDate')}
      actions={rollCall.action ? [rollCall.action] : []}
    >
      <PageScrollView>
        {setupSteps && <SetupChecklist steps={setupSteps} />}
        <TodayCounters />
        <AttentionList />
        <WeekCard />
      </PageScrollView>
      {rollCall.dialog}
    </Screen>
  );
}
