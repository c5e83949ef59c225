import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';

/** Returns the function that queues a message. It resolves without network access. */
export function useSendMessage(visitId: string) {
  const dispatch = useAppDispatch();
  return (body: string) =>
    dispatch(submitMutation({ type: 'message.create', visitId, payload: { body } }));
}
