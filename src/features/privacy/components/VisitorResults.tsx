import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import AsyncContent from '../../../shared/components/AsyncContent';
import Avatar from '../../../shared/components/Avatar';
import EmptyState from '../../../shared/components/EmptyState';
import ListCardRow from '../../../shared/components/ListCardRow';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import ListRow from '../../../shared/components/ListRow';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { joinParts } from '../../../shared/i18n/formatting';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import { useListServerVisitsInfiniteQuery } from '../../history/services/historyApi';

/** One visit for each pair of name and phone. */
function listDistinctVisitors(visits: Visit[]): Visit[] {
  const namedVisits = visits.filter(({ anonymizedAt }) => !anonymizedAt);
  return [...new Map(namedVisits.map((visit) => [visit.name + visit.phone, visit])).values()];
}

export default function VisitorResults({ search }: { search: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const { currentData, error, refetch, fetchNextPage } = useListServerVisitsInfiniteQuery({
    search,
  });
  const data = currentData && listDistinctVisitors(currentData.pages.flatMap(({ items }) => items));

  return (
    <AsyncContent query={{ data, error, refetch }} skeleton={<ListCardSkeleton rowCount={3} />}>
      {(visitors) => (
        <FlashList
          data={visitors}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListCardRow index={index} rowCount={visitors.length}>
              <ListRow
                leading={<Avatar name={item.name} size={40} />}
                title={item.name}
                subtitle={joinParts(formatPhoneLabel(item.phone), item.company)}
                onPress={() => navigation.navigate('EraseVisitor', { visitId: item.id })}
              />
            </ListCardRow>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('privacy.search.empty.title')}
              message={t('privacy.search.empty.message')}
            />
          }
          onEndReached={() => fetchNextPage()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </AsyncContent>
  );
}
