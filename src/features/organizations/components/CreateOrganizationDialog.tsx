import { getCalendars } from 'expo-localization';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import FormDialog from '../../../shared/components/FormDialog';
import TextField from '../../../shared/components/TextField';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useAppDispatch } from '../../../store/hooks';
import { createOrganization } from '../services/organizationThunks';
import TimezoneField from './TimezoneField';

interface CreateOrganizationDialogProps {
  /** Not awaited: if its failure kept the form open, a retry would create a second organization. */
  onCreated(orgId: string): void;
  onClose(): void;
}

const schema = z.object({
  name: createTextSchema(TEXT_RULES.organizationName),
  timezone: z.string(),
});

export default function CreateOrganizationDialog({
  onCreated,
  onClose,
}: CreateOrganizationDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function submitValues(values: z.output<typeof schema>): Promise<void> {
    const { id } = await dispatch(createOrganization(values));
    onCreated(id);
  }

  return (
    <FormDialog
      title={t('organizations.create.title')}
      message={t('organizations.create.message')}
      schema={schema}
      defaultValues={{ name: '', timezone: getCalendars()[0].timeZone ?? 'UTC' }}
      confirm={{ label: t('organizations.create.submit') }}
      onSubmit={submitValues}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <>
          <TextField
            control={control}
            name="name"
            label={t('organizations.name')}
            autoCapitalize="words"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <Controller
            control={control}
            name="timezone"
            render={({ field }) => <TimezoneField value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
    </FormDialog>
  );
}
