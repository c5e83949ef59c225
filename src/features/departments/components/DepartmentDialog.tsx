import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import Dialog from '../../../shared/components/Dialog';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useCreateDepartmentMutation } from '../services/departmentsApi';

const schema = z.object({ name: createTextSchema(TEXT_RULES.referenceName) });

export default function DepartmentDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [createDepartment] = useCreateDepartmentMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  const submit = useAsyncAction(() =>
    handleSubmit(async (values) => {
      await createDepartment(values).unwrap();
      onClose();
    })(),
  );

  return (
    <Dialog
      title={t('departments.new')}
      confirm={{ label: t('common.create'), isLoading: submit.isRunning, onPress: submit.run }}
      failure={submit.failure}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('departments.name')}
        placeholder={t('departments.namePlaceholder')}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
    </Dialog>
  );
}
