import type {
  PushPayload,
  PushRecipient,
  PushResult,
  PushService,
} from '../src/modules/push/pushService.ts';

/** Records the accepted pushes in memory. */
export function createFakePush() {
  const sentPushes: (PushRecipient & PushPayload)[] = [];
  /** By token. A token without an entry is accepted. */
  const results = new Map<string, PushResult | Error>();

  const send: PushService['send'] = async (recipient, payload) => {
    const result = results.get(recipient.token) ?? 'sent';
    if (result instanceof Error) throw result;
    if (result === 'sent') sentPushes.push({ ...recipient, ...payload });
    return result;
  };

  return {
    send,
    /** Oldest first. */
    listPushes: (userId: string) => sentPushes.filter((push) => push.userId === userId),
    setResult: (token: string, result: PushResult | Error) => void results.set(token, result),
  };
}
