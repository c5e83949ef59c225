import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import Dialog from '../../../shared/components/Dialog';
import TextField from '../../../shared/components/TextField';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import {
  createEmailSchema,
  createOptionalSchema,
  createTextSchema,
} from '../../../shared/utils/fieldSchemas';
import { useInviteMemberMutation } from '../services/membersApi';
import MemberFields, { type MemberAssignment } from './MemberFields';

export default function InviteDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [inviteMember] = useInviteMemberMutation();
  const [assignment, setAssignment] = useState<MemberAssignment>({
    role: 'user',
    departmentId: null,
  });
  const schema = z.object({
    email: createEmailSchema(),
    name: createOptionalSchema(createTextSchema(TEXT_RULES.personName)),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', name: '' },
  });
  const submit = useAsyncAction(() =>
    handleSubmit(async (values) => {
      await inviteMember({ ...values, ...assignment }).unwrap();
      showToast({ icon: 'email', title: t('members.invitationSent', { email: values.email }) });
      onClose();
    })(),
  );

  return (
    <Dialog
      title={t('members.invite')}
      confirm={{
        label: t('members.sendInvitation'),
        isLoading: submit.isRunning,
        onPress: submit.run,
      }}
      failure={submit.failure}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
      />
      <TextField
        control={control}
        name="name"
        label={t('common.optional', { label: t('visits.fields.name') })}
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <MemberFields assignment={assignment} onChange={setAssignment} />
    </Dialog>
  );
}
