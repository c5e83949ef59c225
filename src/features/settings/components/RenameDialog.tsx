import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import Dialog from '../../../shared/components/Dialog';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useWorkspace } from '../../../store/workspace';
import { useUpdateSettingsMutation } from '../services/settingsApi';

const schema = z.object({ name: createTextSchema(TEXT_RULES.organizationName) });

export default function RenameDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { name } = useWorkspace().organization;
  const [updateSettings] = useUpdateSettingsMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name },
  });
  const submit = useAsyncAction(() =>
    handleSubmit((values) => updateSettings(values).unwrap().then(onClose))(),
  );
  return (
    <Dialog
      title={t('settings.rename')}
      confirm={{ label: t('common.save'), isLoading: submit.isRunning, onPress: submit.run }}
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
    </Dialog>
  );
}
