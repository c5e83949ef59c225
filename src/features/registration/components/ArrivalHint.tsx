import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import Stack from '../../../shared/components/Stack';
import { useWorkspace } from '../../../store/workspace';

interface ArrivalHintProps {
  hostUserId: string | null;
  departmentId: string;
}

/** Says who is notified at check-in. Renders nothing until a department is chosen. */
export default function ArrivalHint({ hostUserId, departmentId }: ArrivalHintProps) {
  const { t } = useTranslation();
  const { namesById, organization } = useWorkspace();
  const host = namesById[hostUserId ?? ''];
  const department = namesById[departmentId];
  if (!department) return null;

  const hostHintName = organization.requireHostApproval ? 'approval' : 'host';
  return (
    <Stack isRow gap="sm">
      <Icon name="notifications" size={16} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t(`registration.hint.${host ? hostHintName : 'department'}`, { host, department })}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
