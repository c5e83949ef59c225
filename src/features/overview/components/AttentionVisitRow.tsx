import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import ListRow from '../../../shared/components/ListRow';
import { formatDuration } from '../../../shared/i18n/formatting';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import VisitorPhoto from '../../visits/components/VisitorPhoto';

interface AttentionVisitRowProps {
  visit: LocalVisit;
  isHostInactive: boolean;
}

export default function AttentionVisitRow({ visit, isHostInactive }: AttentionVisitRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { namesById } = useWorkspace();
  const waitingMs = useCurrentTime() - Date.parse(visit.waitingSince ?? getVisitAt(visit));
  const host = namesById[visit.hostUserId ?? ''] ?? t('common.formerMember');
  return (
    <ListRow
      title={visit.name}
      subtitle={
        isHostInactive
          ? t('overview.attention.inactiveHost', { host })
          : t('overview.attention.waiting', { host, duration: formatDuration(waitingMs) })
      }
      leading={<VisitorPhoto visit={visit} />}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}
