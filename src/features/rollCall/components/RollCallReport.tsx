import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Banner from '../../../shared/components/Banner';
import Card from '../../../shared/components/Card';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Stack from '../../../shared/components/Stack';
import { joinParts } from '../../../shared/i18n/formatting';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import { useWorkspace } from '../../../store/workspace';
import VisitorPhoto from '../../visits/components/VisitorPhoto';
import { getVisitorName } from '../../visits/services/getVisitorName';
import { countUnnamedVisitors, formatReportTimes, formatSafeCount } from '../services/formatReport';
import type { RollCallWithVisits } from '../services/rollCallApi';
import { describeMark, describeVisitor, getRoster } from '../services/roster';
import ReportIcon from './ReportIcon';

export default function RollCallReport({ report }: { report: RollCallWithVisits }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { rollCall } = report;
  const { notFound, safe } = getRoster(report);
  const unnamedCount = countUnnamedVisitors(report);

  const renderRow = (visit: Visit) => (
    <ListRow
      key={visit.id}
      title={getVisitorName(visit)}
      subtitle={
        describeMark(rollCall, visit, workspace) ??
        joinParts(describeVisitor(rollCall, visit, workspace), formatPhoneLabel(visit.phone))
      }
      leading={<VisitorPhoto visit={visit} size={40} />}
    />
  );

  return (
    <>
      <Card gap="md">
        <Stack isRow gap="md">
          <ReportIcon rollCall={rollCall} size={48} />
          <Stack isFlexible>
            <AppText variant="heading" role="heading">
              {formatSafeCount(rollCall)}
            </AppText>
          </Stack>
        </Stack>
        <AppText variant="caption" color="textSecondary">
          {formatReportTimes(rollCall, workspace).join('\n')}
        </AppText>
      </Card>
      {unnamedCount > 0 && (
        <Banner
          tone="warning"
          icon="info"
          message={t('rollCall.report.unnamed', { count: unnamedCount })}
        />
      )}
      <ListSection title={t('rollCall.notFoundCount', { count: notFound.length })}>
        {notFound.map(renderRow)}
      </ListSection>
      <ListSection title={t('rollCall.safeCount', { count: safe.length })}>
        {safe.map(renderRow)}
      </ListSection>
    </>
  );
}
