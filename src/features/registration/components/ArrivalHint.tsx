import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import Stack from '../../../shared/components/Stack';
import { useWorkspace } from '../../../store/workspace';
import type { VisitForm } from '../hooks/useVisitForm';

/** Says who will hear of the check-in. */
export default function ArrivalHint({ form: { control } }: { form: VisitForm }) {
  const { t } = useTranslation();
  const { namesById, organization } = useWorkspace();
  const [host, department] = useWatch({ control, name: ['hostUserId', 'departmentId'] }).map(
    (id) => namesById[id],
  );
  if (!department) return null;
  const hintName = !host ? 'department' : organization.requireHostApproval ? 'approval' : 'host';
  return (
    <Stack isRow gap="sm">
      <Icon name="notifications" size={16} />
      <AppText variant="caption" color="textSecondary" style={{ flex: 1 }}>
        {t(`registration.hint.${hintName}`, { host, department })}
      </AppText>
    </Stack>
  );
}
