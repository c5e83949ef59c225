export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export interface PushRecipient {
  userId: string;
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
}

export interface PushPayload {
  title: string;
  body: string;
  /** The recipient's unread count in the organization. */
  badge: number;
  /** What the app opens when the push is tapped. */
  target: { orgId: string; userId: string; notificationId: string; visitId: string | null };
}

export type PushResult = 'sent' | 'invalid_token' | 'platform_disabled';

export interface PushService {
  /** Sends to one device. Rejects on a failure that a retry may resolve. */
  send(recipient: PushRecipient, payload: PushPayload): Promise<PushResult>;
}
