import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../shared/components/EmptyState';
import { useWorkspace } from '../../../store/workspace';
import DepartmentDialog from '../../departments/components/DepartmentDialog';

export default function NoDepartmentsPrompt() {
  const { t } = useTranslation();
  const isAdmin = useWorkspace().actor.role === 'admin';
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <EmptyState
        icon="department"
        title={t('registration.noDepartments.title')}
        message={t(
          isAdmin ? 'registration.noDepartments.admin' : 'registration.noDepartments.member',
        )}
        action={
          isAdmin
            ? {
                label: t('registration.noDepartments.create'),
                icon: 'add',
                onPress: () => setIsCreating(true),
              }
            : undefined
        }
      />
      {isCreating && <DepartmentDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
