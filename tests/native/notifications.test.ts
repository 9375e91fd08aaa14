import { askToNotify, notificationPermission, notify } from '@/services/device/notifications';
import { android, native } from './support/native-modules';

const setChannel = globalThis.expo.modules.ExpoNotificationChannelManager.setNotificationChannelAsync;
const permissions = native.ExpoNotificationPermissionsModule;
const schedule = native.ExpoNotificationScheduler.scheduleNotificationAsync;
const granted = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  // On iOS the library remarks that it has no channels.
  jest.spyOn(console, 'debug').mockImplementation(() => {});
});

test.each([
  [granted, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'unasked'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the system answer %j reads as %s', async (answer, expected) => {
  permissions.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notificationPermission()).toBe(expected);
});

test('Android has its channel before the question is asked', async () => {
  permissions.requestPermissionsAsync.mockImplementation(async () => {
    expect(setChannel).toHaveBeenCalledTimes(android ? 1 : 0);
    return granted;
  });
  expect(await askToNotify()).toBe('granted');
});

test('an alert is shown at once', async () => {
  permissions.getPermissionsAsync.mockResolvedValue(granted);
  expect(await notify('Low stock', 'Soap: 5 left')).toBe(true);
  expect(schedule.mock.lastCall.slice(1)).toEqual([
    { title: 'Low stock', body: 'Soap: 5 left' },
    android ? { type: 'channel', channelId: 'alerts' } : null,
  ]);
});

test.each([
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ["switched off in Android's settings", { status: 'denied', granted: true, canAskAgain: true }],
])('when notifications are %s, the caller is told to use the badge', async (_name, answer) => {
  permissions.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notify('Low stock', 'Soap: 5 left')).toBe(false);
  expect(schedule).not.toHaveBeenCalled();
});
