import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import AsyncContent from '../../../shared/components/AsyncContent';
import Banner from '../../../shared/components/Banner';
import DetailGrid from '../../../shared/components/DetailGrid';
import Divider from '../../../shared/components/Divider';
import EmptyState from '../../../shared/components/EmptyState';
import Stack from '../../../shared/components/Stack';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import { spacing } from '../../../shared/theme/tokens';
import { formatPhone } from '../../../shared/utils/phone';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { getVisitorName } from '../services/getVisitorName';
import { useGetLocalVisitQuery, type VisitWithEvents } from '../services/visitsApi';
import BadgeTag from './BadgeTag';
import StatusTag from './StatusTag';
import SyncMark from './SyncMark';
import Timeline from './Timeline';
import VisitActions from './VisitActions';
import VisitorPhoto from './VisitorPhoto';

function VisitContent({ visit, events }: VisitWithEvents) {
  const { t } = useTranslation();
  const { namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Stack isRow gap="lg">
        <VisitorPhoto visit={visit} size={120} />
        <Stack isFlexible gap="sm">
          <Stack>
            <AppText variant="heading" role="heading">
              {getVisitorName(visit)}
            </AppText>
            {visit.company && <AppText color="textSecondary">{visit.company}</AppText>}
          </Stack>
          <Stack isRow isWrapping gap="xs">
            <StatusTag visit={visit} hasDuration />
            <BadgeTag visit={visit} />
          </Stack>
          <SyncMark visit={visit} />
        </Stack>
      </Stack>
      {visit.anonymizedAt ? (
        <Banner tone="neutral" icon="privacy" message={t('visits.erased.message')} />
      ) : (
        <VisitActions visit={visit} />
      )}
      <DetailGrid
        details={[
          {
            label: t('visits.fields.hostUserId'),
            value: visit.hostUserId && namesById[visit.hostUserId],
          },
          { label: t('visits.fields.departmentId'), value: namesById[visit.departmentId] },
          { label: t('visits.fields.purposeId'), value: namesById[visit.purposeId] },
          { label: t('visits.fields.phone'), value: formatPhone(visit.phone) },
          { label: t('visits.fields.typeId'), value: namesById[visit.typeId] },
          {
            label: t('visits.fields.expectedAt'),
            value:
              visit.expectedAt && formatDayAndTime(visit.expectedAt, organization.timezone, now),
          },
          { label: t('visits.fields.note'), value: visit.note, isFullWidth: true },
        ]}
      />
      <Divider />
      <Timeline events={events} />
    </ScrollView>
  );
}

/** One component for the tablet's pane and the phone's screen. */
export default function VisitDetail({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const query = useGetLocalVisitQuery(visitId);
  return (
    <AsyncContent query={query}>
      {(data) =>
        data ? (
          <VisitContent {...data} />
        ) : (
          <EmptyState
            icon="locked"
            tone="neutral"
            title={t('visits.unavailable.title')}
            message={t('visits.unavailable.message')}
          />
        )
      }
    </AsyncContent>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
