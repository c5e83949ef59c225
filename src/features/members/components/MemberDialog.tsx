import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member, Schemas } from '../../../shared/api/types';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useWorkspace } from '../../../store/workspace';
import { useResendInvitationMutation, useUpdateMemberMutation } from '../services/membersApi';
import MemberFields, { type MemberAssignment } from './MemberFields';

interface MemberDialogProps {
  member: Member;
  onClose(): void;
}

export default function MemberDialog({ member, onClose }: MemberDialogProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isReadOnly } = useWorkspace();
  const [updateMember] = useUpdateMemberMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const [assignment, setAssignment] = useState<MemberAssignment>({
    role: member.role,
    departmentId: member.departmentId,
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, displayName: name, invitedEmail: email } = member;
  const accessKind = member.accepted ? 'membership' : 'invitation';

  const request = useAsyncAction(
    async (sendRequest: () => Promise<unknown>, confirmation: string) => {
      await sendRequest();
      showToast({ title: confirmation });
      onClose();
    },
  );
  const saveChanges = (changes: Schemas['MemberChangesInput']) =>
    request.run(() => updateMember({ id, ...changes }).unwrap(), t('members.saved', { name }));
  const dialogProps = { failure: request.failure, onClose };
  const confirmProps = { isLoading: request.isRunning, isDisabled: isReadOnly };

  if (isConfirming) {
    return (
      <Dialog
        {...dialogProps}
        title={t(`members.${accessKind}.endTitle`, { name })}
        message={t(`members.${accessKind}.endMessage`)}
        confirm={{
          label: t(`members.${accessKind}.end`),
          variant: 'danger',
          isLoading: request.isRunning,
          onPress: () => saveChanges({ active: false }),
        }}
      />
    );
  }
  if (!member.active) {
    return (
      <Dialog
        {...dialogProps}
        title={name}
        message={t(`members.${accessKind}.endedMessage`, { email })}
        confirm={{
          ...confirmProps,
          label: t(`members.${accessKind}.restore`),
          onPress: () => saveChanges({ active: true }),
        }}
      />
    );
  }
  return (
    <Dialog
      {...dialogProps}
      title={name}
      message={name === email ? undefined : email}
      confirm={{ ...confirmProps, label: t('common.save'), onPress: () => saveChanges(assignment) }}
    >
      <MemberFields assignment={assignment} onChange={setAssignment} />
      <Stack gap="sm">
        {!member.accepted && (
          <Button
            variant="secondary"
            icon="email"
            label={t('members.resend')}
            isDisabled={isReadOnly}
            onPress={() =>
              request.run(
                () => resendInvitation(id).unwrap(),
                t('members.invitationSent', { email }),
              )
            }
          />
        )}
        <Button
          variant="danger"
          label={t(`members.${accessKind}.end`)}
          onPress={() => setIsConfirming(true)}
        />
      </Stack>
    </Dialog>
  );
}
