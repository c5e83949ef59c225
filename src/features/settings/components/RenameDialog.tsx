import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import FormDialog from '../../../shared/components/FormDialog';
import TextField from '../../../shared/components/TextField';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useWorkspace } from '../../../store/workspace';
import { useUpdateSettingsMutation } from '../services/settingsApi';

const schema = z.object({ name: createTextSchema(TEXT_RULES.organizationName) });

export default function RenameDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { name } = useWorkspace().organization;
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <FormDialog
      title={t('settings.rename')}
      schema={schema}
      defaultValues={{ name }}
      confirm={{ label: t('common.save') }}
      onSubmit={(values) => updateSettings(values).unwrap()}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <TextField
          control={control}
          name="name"
          label={t('organizations.name')}
          autoCapitalize="words"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}
