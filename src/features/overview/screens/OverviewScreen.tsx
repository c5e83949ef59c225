import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PageScrollView from '../../../shared/components/PageScrollView';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { formatInstant } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useRollCallAction } from '../../rollCall/hooks/useRollCallAction';
import Screen from '../../shell/components/Screen';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import AttentionList from '../components/AttentionList';
import LatestArrivals from '../components/LatestArrivals';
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
  const refreshControl = useRefreshControl();
  const { isCompact, isExpanded } = useLayout();

  return (
    <Screen
      title={t('overview.title')}
      subtitle={formatInstant(now, timezone, 'longDate')}
      actions={rollCall.action ? [rollCall.action] : []}
    >
      <PageScrollView refreshControl={refreshControl}>
        {setupSteps && <SetupChecklist steps={setupSteps} />}
        <TodayCounters />
        <Stack isRow={isExpanded} gap="lg" style={styles.columns}>
          <Stack isFlexible={isExpanded} gap="lg">
            <AttentionList />
            <WeekCard />
          </Stack>
          {!isCompact && (
            <Stack isFlexible={isExpanded}>
              <LatestArrivals />
            </Stack>
          )}
        </Stack>
      </PageScrollView>
      {rollCall.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'stretch' } });
