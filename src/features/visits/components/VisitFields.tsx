import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import DetailGrid from '../../../shared/components/DetailGrid';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

export default function VisitFields({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  return (
    <DetailGrid
      details={[
        {
          label: t('visits.fields.hostUserId'),
          value: visit.hostUserId && namesById[visit.hostUserId],
        },
        { label: t('visits.fields.departmentId'), value: namesById[visit.departmentId] },
        { label: t('visits.fields.purposeId'), value: namesById[visit.purposeId] },
        { label: t('visits.fields.phone'), value: formatPhoneLabel(visit.phone) },
        { label: t('visits.fields.typeId'), value: namesById[visit.typeId] },
        {
          label: t('visits.fields.expectedAt'),
          value: visit.expectedAt && formatDayAndTime(visit.expectedAt, organization.timezone, now),
        },
        { label: t('visits.fields.visitorEmail'), value: visit.visitorEmail, isFullWidth: true },
        { label: t('visits.fields.note'), value: visit.note, isFullWidth: true },
      ]}
    />
  );
}
