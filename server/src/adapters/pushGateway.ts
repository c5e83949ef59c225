import { z } from 'zod';
import type { Config } from '../config.ts';
import type { PushPayload, PushRecipient, PushService } from '../modules/push/pushService.ts';
import { PUSH_CHANNEL_ID } from '../rules/notificationRules.ts';

const REQUEST_TIMEOUT_MS = 15_000;
const GORUSH_PLATFORM_IDS = { ios: 1, android: 2 };

/** Gorush passes on APNs' `reason` and FCM's error message. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

/** `logs` lists failures, and only while Gorush runs with `core.sync: true`. */
const responseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

/** Logs keep an error's `code` and drop its message. */
function createGatewayError(reason: string): Error {
  return Object.assign(new Error(`POST /api/push failed: ${reason}`), { code: `PUSH: ${reason}` });
}

function buildGorushNotification(
  { token, platform }: PushRecipient,
  { title, body, badge, target }: PushPayload,
  iosTopic: string | undefined,
) {
  return {
    tokens: [token],
    platform: GORUSH_PLATFORM_IDS[platform],
    title,
    message: body,
    priority: 'high',
    sound: 'default',
    // expo-notifications exposes only the custom key `body` as `content.data`.
    data: { body: target },
    // On Android, `topic` would broadcast to an FCM topic.
    ...(platform === 'ios'
      ? { topic: iosTopic, push_type: 'alert', badge }
      : { android: { notification: { channel_id: PUSH_CHANNEL_ID } } }),
  };
}

/** Each request names one token, because Gorush masks the tokens in `logs` by default. */
export function createPushGateway(
  config: Pick<Config, 'PUSH_GATEWAY_URL' | 'PUSH_IOS_TOPIC'>,
): PushService | null {
  if (!config.PUSH_GATEWAY_URL) return null;
  const pushUrl = `${config.PUSH_GATEWAY_URL.replace(/\/+$/, '')}/api/push`;
  return {
    async send(recipient, payload) {
      const notification = buildGorushNotification(recipient, payload, config.PUSH_IOS_TOPIC);
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (!response.ok) throw createGatewayError(`status ${response.status}`);

      const { counts, logs } = responseSchema.parse(JSON.parse(responseText));
      const failure = logs?.find(({ type }) => type === 'failed-push');
      if (!failure) return counts > 0 ? 'sent' : 'platform_disabled';
      if (INVALID_TOKEN_PATTERN.test(failure.error)) return 'invalid_token';
      // A network error quotes the APNs URL, which ends in the token.
      throw createGatewayError(failure.error.replaceAll(recipient.token, '<token>'));
    },
  };
}
