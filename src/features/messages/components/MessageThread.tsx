import { useTranslation } from 'react-i18next';
import Stack from '../../../shared/components/Stack';
import type { ThreadMessage } from '../services/threadMessages';
import MessageBubble from './MessageBubble';

export default function MessageThread({ messages }: { messages: ThreadMessage[] }) {
  const { t } = useTranslation();
  if (messages.length === 0) return null;
  return (
    <Stack gap="sm" role="log" aria-label={t('messages.title')} aria-live="polite">
      {messages.map((message) => (
        <MessageBubble key={message.id} message={message} />
      ))}
    </Stack>
  );
}
