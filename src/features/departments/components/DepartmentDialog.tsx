import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import type { Department } from '../../../shared/api/types';
import ArchiveButton from '../../../shared/components/ArchiveButton';
import FormDialog from '../../../shared/components/FormDialog';
import TextField from '../../../shared/components/TextField';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useWorkspace } from '../../../store/workspace';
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
  const isLastActive = useWorkspace().departments.every(
    ({ id, archived }) => archived || id === department?.id,
  );

  return (
    <FormDialog
      title={t(department ? 'departments.edit' : 'departments.new')}
      schema={schema}
      defaultValues={{ name: department?.name ?? '' }}
      confirm={{ label: t(department ? 'common.save' : 'common.create') }}
      onSubmit={({ name }) => saveDepartment({ id: department?.id, name }).unwrap()}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <>
          <TextField
            control={control}
            name="name"
            label={t('departments.name')}
            placeholder={t('departments.namePlaceholder')}
            autoCapitalize="words"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          {department && (
            <ArchiveButton
              hint={isLastActive ? t('departments.lastActiveHint') : undefined}
              onArchive={() =>
                saveDepartment({ id: department.id, archived: true }).unwrap().then(onClose)
              }
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
