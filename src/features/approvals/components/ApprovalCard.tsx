import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import Stack from '../../../shared/components/Stack';
import Tag from '../../../shared/components/Tag';
import Touchable from '../../../shared/components/Touchable';
import { formatDuration, joinParts } from '../../../shared/i18n/formatting';
import { spacing } from '../../../shared/theme/tokens';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import MessageBubble from '../../messages/components/MessageBubble';
import QuickReplies from '../../messages/components/QuickReplies';
import VisitorPhoto from '../../visits/components/VisitorPhoto';
import { useGetLocalVisitQuery } from '../../visits/services/visitsApi';
import DecisionButtons from './DecisionButtons';

interface ApprovalCardProps {
  visit: LocalVisit;
  onPress(): void;
}

/** A waiting visitor, with everything that the host needs to answer, and the latest message. */
export default function ApprovalCard({ visit, onPress }: ApprovalCardProps) {
  const { t } = useTranslation();
  const { actor, namesById } = useWorkspace();
  const waitingMs = useCurrentTime() - Date.parse(visit.waitingSince ?? visit.createdAt);
  const latestMessage = useGetLocalVisitQuery(visit.id).data?.messages.at(-1);
  const hostName = namesById[visit.hostUserId ?? ''];
  return (
    <Card gap="md" testID="approvals.card">
      <Touchable onPress={onPress} style={styles.visitor}>
        <VisitorPhoto visit={visit} size={80} />
        <Stack isFlexible gap="xs">
          <Stack isRow>
            <Tag
              tone="warning"
              icon="waiting"
              label={joinParts(t('approvals.atDesk'), formatDuration(waitingMs))}
            />
          </Stack>
          <Stack>
            <AppText variant="heading" numberOfLines={3}>
              {visit.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {joinParts(visit.company, namesById[visit.purposeId])}
            </AppText>
          </Stack>
        </Stack>
      </Touchable>
      <DecisionButtons visit={visit} />
      {visit.hostUserId !== actor.userId && (
        <AppText color="textSecondary">{t('approvals.waitingFor', { name: hostName })}</AppText>
      )}
      <QuickReplies visit={visit} latestMessage={latestMessage} />
      {latestMessage && <MessageBubble message={latestMessage} maxLineCount={3} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  visitor: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
