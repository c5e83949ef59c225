import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import type { Department } from '../../../shared/api/types';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useSaveDepartmentMutation } from '../services/departmentsApi';

interface DepartmentDialogProps {
  /** Absent for a new department. */
  department?: Department;
  onClose(): void;
}

const schema = z.object({ name: createTextSchema(TEXT_RULES.referenceName) });

export default function DepartmentDialog({ department, onClose }: DepartmentDialogProps) {
  const { t } = useTranslation();
  const [saveDepartment] = useSaveDepartmentMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: department?.name ?? '' },
  });
  const save = useAsyncAction(async (changes: { name: string } | { archived: true }) => {
    await saveDepartment({ id: department?.id, ...changes }).unwrap();
    onClose();
  });
  const submitForm = () => handleSubmit((values) => save.run(values))();

  return (
    <Dialog
      title={t(department ? 'departments.edit' : 'departments.new')}
      confirm={{
        label: t(department ? 'common.save' : 'common.create'),
        isLoading: save.isRunning,
        onPress: submitForm,
      }}
      failure={save.failure}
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
        onSubmitEditing={submitForm}
      />
      {department && (
        <Button
          variant="secondary"
          icon="archive"
          label={t('common.archive')}
          isDisabled={save.isRunning}
          onPress={() => save.run({ archived: true })}
        />
      )}
    </Dialog>
  );
}
