import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import AsyncContent from '../../../shared/components/AsyncContent';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import PageScrollView from '../../../shared/components/PageScrollView';
import { useToast } from '../../../shared/components/ToastProvider';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import RollCallReport from '../components/RollCallReport';
import { useRollCallReport } from '../hooks/useRollCallReport';
import { formatReport } from '../services/formatReport';
import type { RollCallWithVisits } from '../services/rollCallApi';

export default function RollCallReportScreen({ route }: StaticScreenProps<{ rollCallId: string }>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const query = useRollCallReport(route.params.rollCallId);
  const title = t('rollCall.report.title');

  function shareReport() {
    if (!query.data) return;
    Share.share({ title, message: formatReport(query.data, workspace) }, { subject: title }).catch(
      () => showToast({ icon: 'error', tone: 'danger', title: t('rollCall.report.shareFailed') }),
    );
  }

  return (
    <Screen
      title={title}
      isNarrow
      actions={[
        {
          label: t('rollCall.report.share'),
          icon: 'share',
          isDisabled: !query.data,
          onPress: shareReport,
        },
      ]}
    >
      <AsyncContent<RollCallWithVisits> query={query} skeleton={<ListCardSkeleton />}>
        {(report) => (
          <PageScrollView>
            <RollCallReport report={report} />
          </PageScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
