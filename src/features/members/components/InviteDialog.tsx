import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import FormDialog from '../../../shared/components/FormDialog';
import TextField from '../../../shared/components/TextField';
import { useToast } from '../../../shared/components/ToastProvider';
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

  async function sendInvitation(values: z.output<typeof schema>): Promise<void> {
    await inviteMember({ ...values, ...assignment }).unwrap();
    showToast({ icon: 'email', title: t('members.invitationSent', { email: values.email }) });
  }

  return (
    <FormDialog
      title={t('members.invite')}
      schema={schema}
      defaultValues={{ email: '', name: '' }}
      confirm={{ label: t('members.sendInvitation') }}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      {({ control, setFocus }) => (
        <>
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
        </>
      )}
    </FormDialog>
  );
}
