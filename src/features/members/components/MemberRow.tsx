import { useTranslation } from 'react-i18next';
import type { Member } from '../../../shared/api/types';
import Avatar from '../../../shared/components/Avatar';
import ListRow from '../../../shared/components/ListRow';
import Tag from '../../../shared/components/Tag';
import { joinParts } from '../../../shared/i18n/formatting';
import { useWorkspace } from '../../../store/workspace';

interface MemberRowProps {
  member: Member;
  onPress(): void;
}

export default function MemberRow({
  member: { userId, displayName, invitedEmail, role, active, accepted },
  onPress,
}: MemberRowProps) {
  const { t } = useTranslation();
  const isSelf = useWorkspace().actor.userId === userId;
  return (
    <ListRow
      title={isSelf ? t('members.ownName', { name: displayName }) : displayName}
      subtitle={joinParts(t(`common.roles.${role}`), displayName !== invitedEmail && invitedEmail)}
      leading={
        <Avatar
          name={displayName}
          size={40}
          isRound
          fill={active ? 'primaryContainer' : 'neutralContainer'}
          color={active ? 'primary' : 'neutral'}
        />
      }
      tag={active && !accepted && <Tag tone="warning" icon="email" label={t('members.invited')} />}
      onPress={onPress}
    />
  );
}
