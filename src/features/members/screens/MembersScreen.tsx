import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import Divider from '../../../shared/components/Divider';
import EmptyState from '../../../shared/components/EmptyState';
import SearchField from '../../../shared/components/SearchField';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import InviteDialog from '../components/InviteDialog';
import MemberDialog from '../components/MemberDialog';
import MemberRow from '../components/MemberRow';
import { useMemberRows, type MemberListRow } from '../hooks/useMemberRows';

export default function MembersScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const { members, isReadOnly } = useWorkspace();
  const [search, setSearch] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const [editedMember, setEditedMember] = useState<Member | null>(null);
  const rows = useMemberRows(search);

  function renderRow({ item }: { item: MemberListRow }) {
    if (!('heading' in item))
      return <MemberRow member={item} onPress={() => setEditedMember(item)} />;
    return (
      <AppText variant="label" color="textSecondary" role="heading" style={styles.heading}>
        {joinParts(item.heading, String(item.memberCount))}
      </AppText>
    );
  }

  return (
    <Screen
      title={t('members.title')}
      subtitle={t('departments.memberCount', {
        count: members.filter(({ active }) => active).length,
      })}
      actions={[
        {
          label: t('members.import'),
          icon: 'upload',
          variant: 'secondary',
          isDisabled: isReadOnly,
          onPress: () => navigation.navigate('MemberImport'),
        },
        {
          label: t('members.invite'),
          icon: 'register',
          isDisabled: isReadOnly,
          onPress: () => setIsInviting(true),
        },
      ]}
      isNarrow
    >
      <SearchField placeholder={t('members.search')} onSearch={setSearch} />
      <Card isFlush isFlexible style={styles.card}>
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          getItemType={(row) => ('heading' in row ? 'heading' : 'member')}
          renderItem={renderRow}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              tone="neutral"
              title={t('members.empty.title')}
              message={t('members.empty.message')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        />
      </Card>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {editedMember && <MemberDialog member={editedMember} onClose={() => setEditedMember(null)} />}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  heading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
