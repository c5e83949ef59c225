import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { joinParts } from '../../../shared/i18n/formatting';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useWorkspace } from '../../../store/workspace';
import BadgeTag from './BadgeTag';
import VisitorPhoto from './VisitorPhoto';

/** Identifies the visitor before an action is confirmed. */
export default function VisitorSummary({ visit }: { visit: LocalVisit }) {
  const { namesById } = useWorkspace();
  return (
    <Stack isRow gap="lg">
      <VisitorPhoto visit={visit} size={80} />
      <Stack isFlexible gap="xs">
        <AppText variant="rowTitle">{visit.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinParts(visit.company, namesById[visit.hostUserId ?? visit.departmentId])}
        </AppText>
        <Stack isRow>
          <BadgeTag visit={visit} />
        </Stack>
      </Stack>
    </Stack>
  );
}
