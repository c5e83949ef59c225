import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import Dialog from '../../../shared/components/Dialog';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useAppDispatch } from '../../../store/hooks';
import { createOrganization } from '../services/organizationThunks';
import TimezoneField from './TimezoneField';

const schema = z.object({
  name: createTextSchema(TEXT_RULES.organizationName),
  timezone: z.string(),
});

export default function CreateOrganizationDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', timezone: getCalendars()[0].timeZone ?? 'UTC' },
  });
  const submit = useAsyncAction(() =>
    handleSubmit((values) => dispatch(createOrganization(values)))(),
  );

  return (
    <Dialog
      title={t('organizations.create.title')}
      message={t('organizations.create.message')}
      confirm={{
        label: t('organizations.create.submit'),
        isLoading: submit.isRunning,
        onPress: submit.run,
      }}
      failure={submit.failure}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('organizations.name')}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field }) => <TimezoneField value={field.value} onChange={field.onChange} />}
      />
    </Dialog>
  );
}
