import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_CHANNEL_ID } from '../../src/shared/api/generated/notificationRules';
import { createDevicePush } from '../../src/shared/platform/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { orgId: 'org-1', userId: 'user-1', notificationId: 'n-1', visitId: null };
const notificationsMock = jest.mocked(Notifications);

afterEach(() => jest.restoreAllMocks());

function createNotification(data: object) {
  return { request: { content: { data } } } as Notifications.Notification;
}

function setLaunchTap(data: object): void {
  notificationsMock.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'default',
    notification: createNotification(data),
  });
}

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('maps granted $granted and canAskAgain $canAskAgain to $expected', async (testCase) => {
  const { expected, ...permission } = testCase;
  notificationsMock.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );

  expect(await createDevicePush().getPermission()).toBe(expected);
});

test('on Android, registering creates the channel that the server sends to', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const device = await createDevicePush().register('Visitors');

  expect(device).toEqual({ platform: 'android', token: 'device-token' });
  expect(notificationsMock.setNotificationChannelAsync).toHaveBeenCalledWith(
    PUSH_CHANNEL_ID,
    expect.objectContaining({ name: 'Visitors' }),
  );
});

test('reports the tap that launched the app', () => {
  setLaunchTap(TARGET);
  const listener = jest.fn();

  createDevicePush().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
});

test('ignores a tap whose data is not a push target', () => {
  setLaunchTap({ orgId: 'org-1' });
  const listener = jest.fn();

  createDevicePush().subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['org-1', false],
  ['org-2', true],
])('with org-1 muted, a push of %s has shouldShowBanner %s', async (orgId, shouldShowBanner) => {
  createDevicePush().muteOrganization('org-1');
  const handler = notificationsMock.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(createNotification({ ...TARGET, orgId }));

  expect(behavior).toMatchObject({ shouldShowBanner });
});
