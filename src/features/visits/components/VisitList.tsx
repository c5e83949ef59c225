import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import Divider from '../../../shared/components/Divider';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import type { LocalVisit } from '../../../store/database/visitQueries';

interface VisitListProps {
  visits: LocalVisit[];
  renderRow(visit: LocalVisit): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
}

export default function VisitList({
  visits,
  renderRow,
  emptyState,
  header,
  footer,
  onEndReached,
}: VisitListProps) {
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      data={visits}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      // A new arrival appears at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
