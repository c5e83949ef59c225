import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../shared/api/types';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import { useWorkspace } from '../../../store/workspace';
import { useSaveMember } from '../hooks/useSaveMember';

interface EndAccessButtonProps {
  member: Member;
  onEnded(): void;
}

/** Deactivates a member or withdraws an invitation. Both are allowed while read-only. */
export default function EndAccessButton({ member, onEnded }: EndAccessButtonProps) {
  const { t } = useTranslation();
  const isSelf = useWorkspace().actor.userId === member.userId;
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useSaveMember(member, onEnded);
  const accessKind = member.accepted ? 'membership' : 'invitation';
  const confirmationKind = isSelf ? 'ownMembership' : accessKind;
  const label = t(`members.${accessKind}.end`);

  return (
    <>
      <Button variant="danger" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={t(`members.${confirmationKind}.endTitle`, { name: member.displayName })}
          message={t(`members.${confirmationKind}.endMessage`)}
          confirm={{
            label,
            variant: 'danger',
            isLoading: save.isRunning,
            onPress: () => save.run({ active: false }),
          }}
          failure={save.failure}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
