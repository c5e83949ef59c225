import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Member } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import EmptyState from '../../../shared/components/EmptyState';
import ListCardRow from '../../../shared/components/ListCardRow';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { spacing } from '../../../shared/theme/tokens';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import { useMemberRows, type MemberListRow } from '../hooks/useMemberRows';
import MemberRow from './MemberRow';

interface MemberListProps {
  search: string;
  footer: ReactElement | null;
  onSelect(member: Member): void;
}

export default function MemberList({ search, footer, onSelect }: MemberListProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const rows = useMemberRows(search);
  const refreshControl = useRefreshControl();

  function renderRow({ item, index }: { item: MemberListRow; index: number }) {
    if (item.type === 'member') {
      return (
        <ListCardRow index={item.indexInGroup} rowCount={item.groupSize}>
          <MemberRow member={item.member} onPress={() => onSelect(item.member)} />
        </ListCardRow>
      );
    }
    return (
      <AppText
        variant="label"
        color="textSecondary"
        role="heading"
        style={[styles.heading, index > 0 && styles.laterHeading]}
      >
        {t('members.groupHeading', { name: item.name, memberCount: item.groupSize })}
      </AppText>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('members.empty.title')}
          message={t('members.empty.message')}
        />
      }
      refreshControl={refreshControl}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.lg },
});
