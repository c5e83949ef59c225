import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import FieldRow from '../../../shared/components/FieldRow';
import SelectField from '../../../shared/components/SelectField';
import { useWorkspace } from '../../../store/workspace';
import { useChoiceField } from '../hooks/useChoiceField';
import type { VisitForm } from '../hooks/useVisitForm';

/** Host and department. Choosing a host fills in their department. */
export default function DestinationFields({ form }: { form: VisitForm }) {
  const { t } = useTranslation();
  const { members, departments, namesById, actor } = useWorkspace();
  const { registerView, ...department } = useChoiceField(form, 'departmentId');
  const host = useController({ control: form.control, name: 'hostUserId' });
  const hostUserId = host.field.value;

  const departmentOptions = departments
    .filter(({ id, archived }) => !archived || id === department.value)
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
      department.onChange(departmentId);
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
      <View ref={registerView}>
        <SelectField
          label={t('visits.fields.departmentId')}
          options={departmentOptions}
          value={department.value}
          onChange={department.onChange}
          error={department.error}
          testID="registration.department"
        />
      </View>
    </FieldRow>
  );
}
