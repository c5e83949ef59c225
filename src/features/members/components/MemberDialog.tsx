import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../shared/api/types';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useWorkspace } from '../../../store/workspace';
import { useSaveMember } from '../hooks/useSaveMember';
import { useResendInvitationMutation } from '../services/membersApi';
import EndAccessButton from './EndAccessButton';
import MemberFields, { type MemberAssignment } from './MemberFields';

interface MemberDialogProps {
  member: Member;
  onClose(): void;
}

export default function MemberDialog({ member, onClose }: MemberDialogProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { actor, isReadOnly } = useWorkspace();
  const { id, displayName, invitedEmail: email, role, departmentId } = member;
  const [assignment, setAssignment] = useState<MemberAssignment>({ role, departmentId });
  const [resendInvitation] = useResendInvitationMutation();
  const save = useSaveMember(member, onClose);
  const resend = useAsyncAction(async () => {
    await resendInvitation(id).unwrap();
    showToast({ icon: 'email', title: t('members.invitationSent', { email }) });
    onClose();
  });
  const isDemotingSelf = member.userId === actor.userId && assignment.role !== 'admin';

  return (
    <Dialog
      title={displayName}
      message={displayName === email ? undefined : email}
      confirm={
        isReadOnly
          ? undefined
          : {
              label: t('common.save'),
              isLoading: save.isRunning,
              onPress: () => save.run(assignment),
            }
      }
      failure={save.failure ?? resend.failure}
      onClose={onClose}
    >
      {isReadOnly ? (
        <Banner tone="warning" icon="locked" message={t('members.readOnly')} />
      ) : (
        <MemberFields assignment={assignment} onChange={setAssignment} />
      )}
      {isDemotingSelf && (
        <Banner tone="warning" icon="warning" message={t('members.ownMembership.demotion')} />
      )}
      <Stack gap="sm">
        {!member.accepted && !isReadOnly && (
          <Button
            variant="secondary"
            icon="email"
            label={t('members.resend')}
            isLoading={resend.isRunning}
            onPress={resend.run}
          />
        )}
        <EndAccessButton member={member} onEnded={onClose} />
      </Stack>
    </Dialog>
  );
}
