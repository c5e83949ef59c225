import { useTranslation } from 'react-i18next';
import type { Member } from '../../../shared/api/types';
import Banner from '../../../shared/components/Banner';
import Dialog from '../../../shared/components/Dialog';
import { useWorkspace } from '../../../store/workspace';
import { useSaveMember } from '../hooks/useSaveMember';

interface InactiveMemberDialogProps {
  member: Member;
  onClose(): void;
}

/** Reactivates a member, or reopens an invitation that was declined or withdrawn. */
export default function InactiveMemberDialog({ member, onClose }: InactiveMemberDialogProps) {
  const { t } = useTranslation();
  const { isReadOnly } = useWorkspace();
  const save = useSaveMember(member, onClose);
  const accessKind = member.accepted ? 'membership' : 'invitation';
  return (
    <Dialog
      title={member.displayName}
      message={t(`members.${accessKind}.endedMessage`, { email: member.invitedEmail })}
      confirm={{
        label: t(`members.${accessKind}.restore`),
        isDisabled: isReadOnly,
        isLoading: save.isRunning,
        onPress: () => save.run({ active: true }),
      }}
      failure={save.failure}
      onClose={onClose}
    >
      {isReadOnly && <Banner tone="warning" icon="locked" message={t('members.readOnly')} />}
    </Dialog>
  );
}
