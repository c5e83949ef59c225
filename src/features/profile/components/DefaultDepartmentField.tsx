import { useTranslation } from 'react-i18next';
import SelectField from '../../../shared/components/SelectField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useWorkspace } from '../../../store/workspace';
import { useSetDefaultDepartmentMutation } from '../services/profileApi';

export default function DefaultDepartmentField() {
  const { t } = useTranslation();
  const { actor, departments } = useWorkspace();
  const [setDefaultDepartment, { originalArgs: requestedId }] = useSetDefaultDepartmentMutation();
  const save = useAsyncAction((departmentId: string) =>
    setDefaultDepartment(departmentId || null).unwrap(),
  );
  const options = departments
    .filter(({ id, archived }) => !archived || id === actor.departmentId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      label={t('profile.defaultDepartment')}
      options={[{ value: '', label: t('profile.noDepartment') }, ...options]}
      value={(save.isRunning ? requestedId : actor.departmentId) ?? ''}
      onChange={save.run}
      error={save.failure ? t(`errors.${save.failure.code}`) : undefined}
      testID="profile.department"
    />
  );
}
