import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../shared/api/types';
import type { ButtonProps } from '../../../shared/components/Button';
import EmptyState from '../../../shared/components/EmptyState';
import SearchField from '../../../shared/components/SearchField';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import InactiveMemberDialog from '../components/InactiveMemberDialog';
import InviteDialog from '../components/InviteDialog';
import MemberDialog from '../components/MemberDialog';
import MemberList from '../components/MemberList';

export default function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { members, isReadOnly } = useWorkspace();
  const [search, setSearch] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  // A snapshot, so that saving `active` does not swap the open dialog for the other one.
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const SelectedMemberDialog = selectedMember?.active ? MemberDialog : InactiveMemberDialog;
  const activeCount = members.filter(({ active }) => active).length;

  const importAction: ButtonProps = {
    label: t('members.import'),
    icon: 'upload',
    variant: 'secondary',
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('MemberImport'),
  };
  const inviteAction: ButtonProps = {
    label: t('members.invite'),
    icon: 'register',
    isDisabled: isReadOnly,
    onPress: () => setIsInviting(true),
  };
  const invitePrompt = (
    <EmptyState
      icon="users"
      title={t('members.onlyMember.title')}
      message={t('members.onlyMember.message')}
      action={{ ...inviteAction, label: t('members.onlyMember.action') }}
    />
  );

  return (
    <Screen
      title={t('members.title')}
      subtitle={t('departments.memberCount', { count: activeCount })}
      actions={[importAction, inviteAction]}
      isNarrow
    >
      <SearchField placeholder={t('members.search')} onSearch={setSearch} />
      <MemberList
        search={search}
        footer={activeCount === 1 && search === '' ? invitePrompt : null}
        onSelect={setSelectedMember}
      />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <SelectedMemberDialog member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
