import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHostChangeAllowed } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import Dialog from '../../../shared/components/Dialog';
import SelectField from '../../../shared/components/SelectField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';
import { useWorkspace } from '../../../store/workspace';

interface ReassignDialogProps {
  visit: Visit;
  onClose(): void;
}

export default function ReassignDialog({ visit, onClose }: ReassignDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { members, namesById, actor } = useWorkspace();
  const [hostUserId, setHostUserId] = useState('');
  const options = members
    .filter(
      ({ userId, active }) =>
        active && userId !== visit.hostUserId && isHostChangeAllowed(actor, visit, userId),
    )
    .map(({ userId, displayName, departmentId }) => ({
      value: userId,
      label: displayName,
      description: namesById[departmentId ?? ''],
    }));
  const reassign = useAsyncAction(async () => {
    await dispatch(
      submitMutation({ type: 'visit.update', visitId: visit.id, payload: { hostUserId } }),
    );
    onClose();
  });

  return (
    <Dialog
      title={t('approvals.reassignTitle')}
      message={t('approvals.reassignMessage', { name: visit.name })}
      confirm={{
        label: t('approvals.askNewHost'),
        isDisabled: hostUserId === '',
        isLoading: reassign.isRunning,
        onPress: reassign.run,
      }}
      failure={reassign.failure}
      onClose={onClose}
    >
      <SelectField
        label={t('approvals.newHost')}
        options={options}
        value={hostUserId}
        onChange={setHostUserId}
        testID="approvals.newHost"
      />
    </Dialog>
  );
}
