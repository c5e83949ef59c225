import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import IconTile from '../../../shared/components/IconTile';
import Stack from '../../../shared/components/Stack';
import { formatDayAndTime, joinParts } from '../../../shared/i18n/formatting';
import { spacing } from '../../../shared/theme/tokens';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { describeEntry } from '../services/describeEntry';

export default function AuditEntryRow({ entry }: { entry: Schemas['AuditEntry'] }) {
  const workspace = useWorkspace();
  const time = formatDayAndTime(entry.at, workspace.organization.timezone, useCurrentTime());
  const { icon, title, actorName, targetName, values } = describeEntry(entry, workspace);
  return (
    <Stack isRow gap="md" accessible testID="auditLog.row" style={styles.row}>
      <IconTile icon={icon} />
      <Stack isFlexible gap="xxs">
        <AppText variant="rowTitle">{joinParts(title, targetName)}</AppText>
        {values.length > 0 && <AppText>{values.join('\n')}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {joinParts(actorName, time)}
        </AppText>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
