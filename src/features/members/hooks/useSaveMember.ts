import { useTranslation } from 'react-i18next';
import type { Member, Schemas } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useUpdateMemberMutation } from '../services/membersApi';

export function useSaveMember({ id, displayName: name }: Member, onSaved: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateMember] = useUpdateMemberMutation();
  return useAsyncAction(async (changes: Schemas['MemberChangesInput']) => {
    await updateMember({ id, ...changes }).unwrap();
    showToast({ title: t(changes.active === false ? 'members.ended' : 'members.saved', { name }) });
    onSaved();
  });
}
