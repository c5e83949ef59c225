import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import Avatar from '../../../shared/components/Avatar';
import type { ButtonProps } from '../../../shared/components/Button';
import EmptyState from '../../../shared/components/EmptyState';
import PageScrollView from '../../../shared/components/PageScrollView';
import IconTile from '../../../shared/components/IconTile';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import { useListWatchlistEntriesQuery } from '../services/watchlistApi';

export default function WatchlistScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useWorkspace();
  const query = useListWatchlistEntriesQuery();
  const refreshControl = useRefreshControl();
  const addAction: ButtonProps = {
    label: t('watchlist.add'),
    icon: 'add',
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('WatchlistEntry', {}),
  };

  return (
    <Screen
      title={t('watchlist.title')}
      subtitle={t('watchlist.subtitle')}
      actions={[addAction]}
      isNarrow
    >
      <AsyncContent query={query} skeleton={<ListCardSkeleton />}>
        {(entries) => (
          <PageScrollView refreshControl={refreshControl}>
            <ListSection>
              <ListRow
                title={t('watchlist.decisions.title')}
                subtitle={t('watchlist.decisions.subtitle')}
                leading={<IconTile icon="auditLog" />}
                onPress={() => navigation.navigate('WatchlistDecisions')}
              />
            </ListSection>
            <ListSection title={t('watchlist.entryCount', { count: entries.length })}>
              {entries.map((entry) => (
                <ListRow
                  key={entry.id}
                  title={entry.name}
                  subtitle={
                    entry.phone ? `${formatPhoneLabel(entry.phone)}\n${entry.reason}` : entry.reason
                  }
                  leading={
                    <Avatar name={entry.name} size={40} fill="warningContainer" color="warning" />
                  }
                  onPress={() => navigation.navigate('WatchlistEntry', { entry })}
                />
              ))}
            </ListSection>
            {entries.length === 0 && (
              <EmptyState
                icon="watchlist"
                title={t('watchlist.empty.title')}
                message={t('watchlist.empty.message')}
                action={addAction}
              />
            )}
          </PageScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
