import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import Divider from '../../../shared/components/Divider';
import ListCardRow from '../../../shared/components/ListCardRow';
import { useAnimatedRows } from '../../../shared/hooks/useAnimatedRows';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';

interface VisitListProps {
  visits: LocalVisit[];
  renderRow(visit: LocalVisit): ReactElement;
  emptyState: ReactElement;
  /** Draws the rows as a card, for a list that is not inside one. */
  isCard?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
}

export default function VisitList({
  visits,
  renderRow,
  emptyState,
  isCard,
  header,
  footer,
  onEndReached,
}: VisitListProps) {
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl();
  const { ref, data } = useAnimatedRows(visits);
  return (
    <FlashList
      ref={ref}
      data={data}
      refreshControl={refreshControl}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) =>
        isCard ? (
          <ListCardRow index={index} rowCount={data.length}>
            {renderRow(item)}
          </ListCardRow>
        ) : (
          renderRow(item)
        )
      }
      ItemSeparatorComponent={isCard ? undefined : Divider}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      // A new arrival appears at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // An empty state is centered in the enclosing card.
      contentContainerStyle={{ paddingBottom, flexGrow: data.length === 0 && !isCard ? 1 : 0 }}
    />
  );
}
