import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { PUSH_CHANNEL_ID } from '../api/generated/notificationRules';
import type { Schemas } from '../api/types';

/** `undetermined` means that the system prompt can be shown; after `denied` only Settings helps. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

const pushTargetSchema = z.object({
  orgId: z.string(),
  userId: z.string(),
  notificationId: z.string(),
  visitId: z.string().nullable(),
});

export type PushTarget = z.output<typeof pushTargetSchema>;

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Returns the APNs or FCM token. Android's settings list the pushes under `channelName`. */
  register(channelName: string): Promise<Schemas['PushDeviceInput']>;
  /** Invalidates the token, and removes the delivered pushes and the icon badge. */
  unregister(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** While the app is in the foreground, pushes of `orgId` show no system banner. */
  muteOrganization(orgId: string): () => void;
  /** Also reports the latest tap that `clearTap` has not cleared, such as the one at launch. */
  subscribeToTaps(listener: (target: PushTarget) => void): () => void;
  clearTap(): void;
}

function parseTarget({ request }: Notifications.Notification): PushTarget | undefined {
  return pushTargetSchema.safeParse(request.content.data).data;
}

export function createDevicePush(): PushService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    async register(channelName) {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      if (platform === 'android') {
        await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return { platform, token: (await Notifications.getDevicePushTokenAsync()).data };
    },
    async unregister() {
      await Promise.all([
        Notifications.setBadgeCountAsync(0),
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
    muteOrganization(orgId) {
      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const isShown = parseTarget(notification)?.orgId !== orgId;
          return {
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          };
        },
      });
      return () => Notifications.setNotificationHandler(null);
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = response && parseTarget(response.notification);
        if (target) listener(target);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    clearTap: () => Notifications.clearLastNotificationResponse(),
  };
}
