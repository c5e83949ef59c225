import type { Message } from '../../../shared/api/types';
import { mergeById } from '../../../shared/utils/collections';
import type { QueuedMutation } from '../../../store/database/mutationTable';

export interface ThreadMessage extends Pick<Message, 'id' | 'authorId' | 'body' | 'at'> {
  /** Present until the server has stored the message. */
  queued?: QueuedMutation;
}

/** Stored and queued messages, oldest first. A message keeps its mutation's id once stored. */
export function buildThread(storedMessages: Message[], queue: QueuedMutation[]): ThreadMessage[] {
  const queuedMessages = queue.flatMap((queued) => {
    const { mutation, actorId } = queued;
    return mutation.type === 'message.create'
      ? [
          {
            id: mutation.id,
            authorId: actorId,
            body: mutation.payload.body,
            at: mutation.timestamp,
            queued,
          },
        ]
      : [];
  });
  return mergeById<ThreadMessage>(queuedMessages, storedMessages).sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
}
