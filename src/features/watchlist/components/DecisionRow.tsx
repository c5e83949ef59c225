import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import { formatDayAndTime, joinParts } from '../../../shared/i18n/formatting';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useListWatchlistEntriesQuery, type WatchlistDecision } from '../services/watchlistApi';

export default function DecisionRow({ item }: { item: WatchlistDecision }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  const { visitId, visitorName, entryIds, decision, actorId, at } = item;
  const entries =
    useListWatchlistEntriesQuery().data?.filter(({ id }) => entryIds.includes(id)) ?? [];
  const entryNames = joinParts(...entries.map(({ name }) => name));

  const outcome = t(`watchlist.decisions.${decision}`, {
    name: namesById[actorId] ?? t('common.formerMember'),
  });
  const time = formatDayAndTime(at, organization.timezone, now);
  const match = entryNames
    ? t('watchlist.decisions.match', { name: entryNames })
    : t('watchlist.decisions.removedMatch');
  const isRefused = decision === 'refused';
  return (
    <ListRow
      title={visitorName ?? match}
      subtitle={(visitorName ? [match, outcome, time] : [outcome, time]).join('\n')}
      leading={
        <IconTile
          icon={isRefused ? 'declined' : 'checkIn'}
          tone={isRefused ? 'danger' : 'warning'}
        />
      }
      onPress={visitorName ? () => navigation.navigate('VisitDetail', { visitId }) : undefined}
    />
  );
}
