import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import FieldRow from '../../../shared/components/FieldRow';
import SelectField from '../../../shared/components/SelectField';
import { useWorkspace } from '../../../store/workspace';
import type { VisitForm } from '../hooks/useVisitForm';

/** Host and department. Choosing a host fills in their department. */
export default function DestinationFields({ form: { control } }: { form: VisitForm }) {
  const { t } = useTranslation();
  const { members, departments, namesById, actor } = useWorkspace();
  const department = useController({ control, name: 'departmentId' });
  const host = useController({ control, name: 'hostUserId' });
  const hostUserId = host.field.value;

  const departmentOptions = departments
    .filter(({ id, archived }) => !archived || id === department.field.value)
    .map(({ id, name }) => ({ value: id, label: name }));
  const hostOptions = useMemo(
    () => [
      { value: '', label: t('registration.noHost') },
      ...members
        .filter(({ userId, active }) => active || userId === hostUserId)
        .map(({ userId, displayName, departmentId }) => ({
          value: userId,
          label: displayName,
          description: namesById[departmentId ?? ''],
        })),
    ],
    [members, namesById, hostUserId, t],
  );

  function changeHost(nextUserId: string) {
    host.field.onChange(nextUserId);
    const departmentId = members.find(({ userId }) => userId === nextUserId)?.departmentId;
    if (departmentOptions.some(({ value }) => value === departmentId))
      department.field.onChange(departmentId);
  }

  return (
    <FieldRow>
      {isDeskRole(actor.role) && (
        <SelectField
          label={t('common.optional', { label: t('visits.fields.hostUserId') })}
          options={hostOptions}
          value={hostUserId}
          onChange={changeHost}
          testID="registration.host"
        />
      )}
      <SelectField
        label={t('visits.fields.departmentId')}
        options={departmentOptions}
        value={department.field.value}
        onChange={department.field.onChange}
        error={department.fieldState.error?.message}
        testID="registration.department"
      />
    </FieldRow>
  );
}
