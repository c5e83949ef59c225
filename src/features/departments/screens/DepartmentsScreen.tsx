import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Department } from '../../../shared/api/types';
import ArchivedSection from '../../../shared/components/ArchivedSection';
import type { ButtonProps } from '../../../shared/components/Button';
import EmptyState from '../../../shared/components/EmptyState';
import FormScrollView from '../../../shared/components/FormScrollView';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import { groupBy } from '../../../shared/utils/collections';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import DepartmentDialog from '../components/DepartmentDialog';
import { useSaveDepartmentMutation } from '../services/departmentsApi';

export default function DepartmentsScreen() {
  const { t } = useTranslation();
  const { departments, members, isReadOnly } = useWorkspace();
  const [saveDepartment] = useSaveDepartmentMutation();
  const [dialog, setDialog] = useState<{ department?: Department } | null>(null);
  const activeDepartments = departments.filter(({ archived }) => !archived);
  const membersByDepartment = groupBy(
    members.filter(({ active }) => active),
    ({ departmentId }) => departmentId,
  );
  const addAction: ButtonProps = {
    label: t('departments.new'),
    icon: 'add',
    isDisabled: isReadOnly,
    onPress: () => setDialog({}),
  };

  return (
    <Screen title={t('departments.title')} actions={[addAction]} isNarrow>
      <FormScrollView>
        {activeDepartments.length === 0 && (
          <EmptyState
            icon="department"
            title={t('departments.empty.title')}
            message={t('departments.empty.message')}
            action={addAction}
          />
        )}
        <ListSection>
          {activeDepartments.map((department) => (
            <ListRow
              key={department.id}
              title={department.name}
              subtitle={t('departments.memberCount', {
                count: membersByDepartment.get(department.id)?.length ?? 0,
              })}
              leading={<IconTile icon="department" />}
              onPress={isReadOnly ? undefined : () => setDialog({ department })}
            />
          ))}
        </ListSection>
        <ArchivedSection
          items={departments}
          isDisabled={isReadOnly}
          onRestore={(id) => saveDepartment({ id, archived: false }).unwrap()}
        />
      </FormScrollView>
      {dialog && (
        <DepartmentDialog department={dialog.department} onClose={() => setDialog(null)} />
      )}
    </Screen>
  );
}
