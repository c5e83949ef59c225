import { useTranslation } from 'react-i18next';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useWorkspace } from '../../../store/workspace';
import { useSendMessage } from '../hooks/useSendMessage';
import type { ThreadMessage } from '../services/threadMessages';

interface QuickRepliesProps {
  visit: Visit;
  /** The reply that equals it is disabled, so that a second tap sends nothing. */
  latestMessage: ThreadMessage | undefined;
}

const HOST_REPLIES = ['onMyWay', 'fiveMinutes', 'sendUp'] as const;
const DESK_REPLIES = ['inLobby', 'sendingUp'] as const;

/** One-tap messages between the host and the desk, while the visitor is in the building. */
export default function QuickReplies({ visit, latestMessage }: QuickRepliesProps) {
  const { t } = useTranslation();
  const { actor, isReadOnly } = useWorkspace();
  const send = useAsyncAction(useSendMessage(visit.id));
  const isHost = visit.hostUserId === actor.userId;
  const isPresent = visit.status === 'pending_approval' || visit.status === 'checked_in';
  const hasRecipient = isHost || (isDeskRole(actor.role) && visit.hostUserId !== null);
  if (isReadOnly || !isPresent || !hasRecipient) return null;

  return (
    <>
      <Stack isRow isWrapping gap="sm" role="group" aria-label={t('messages.quickReplies')}>
        {(isHost ? HOST_REPLIES : DESK_REPLIES).map((reply) => (
          <Button
            key={reply}
            variant="neutral"
            size="small"
            style={{ flexGrow: 1 }}
            label={t(`messages.replies.${reply}.label`)}
            isDisabled={latestMessage?.body === t(`messages.replies.${reply}.body`)}
            onPress={() => send.run(t(`messages.replies.${reply}.body`))}
          />
        ))}
      </Stack>
      <FailureBanner failure={send.failure} />
    </>
  );
}
