import { useTranslation } from 'react-i18next';
import type { Role } from '../../../shared/api/generated/visitRules';
import AppText from '../../../shared/components/AppText';
import ChoiceField from '../../../shared/components/ChoiceField';
import SelectField from '../../../shared/components/SelectField';
import Stack from '../../../shared/components/Stack';
import { useWorkspace } from '../../../store/workspace';

export interface MemberAssignment {
  role: Role;
  departmentId: string | null;
}

interface MemberFieldsProps {
  assignment: MemberAssignment;
  onChange(assignment: MemberAssignment): void;
}

const ROLES_BY_FREQUENCY: Role[] = ['user', 'security', 'admin'];

export default function MemberFields({ assignment, onChange }: MemberFieldsProps) {
  const { t } = useTranslation();
  const departments = useWorkspace().departments.filter(
    ({ id, archived }) => !archived || id === assignment.departmentId,
  );
  return (
    <>
      <Stack gap="xs">
        <ChoiceField
          label={t('members.role')}
          options={ROLES_BY_FREQUENCY.map((role) => ({
            value: role,
            label: t(`common.roles.${role}`),
          }))}
          value={assignment.role}
          onChange={(role) => onChange({ ...assignment, role })}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`members.roleHints.${assignment.role}`)}
        </AppText>
      </Stack>
      <SelectField
        label={t('visits.fields.departmentId')}
        options={[
          { value: '', label: t('members.noDepartment') },
          ...departments.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={assignment.departmentId ?? ''}
        onChange={(departmentId) => onChange({ ...assignment, departmentId: departmentId || null })}
        testID="members.department"
      />
    </>
  );
}
