import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import createScheduler from '../../src/adapters/scheduler';
import { NOW } from '../fakes/records';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const REMINDER = {
  id: 'id',
  title: 'Title',
  body: '',
  fireAt: NOW,
  weekly: null,
  matterId: 'matter',
  hearingId: 'hearing',
};

let scheduler;

const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => {
  scheduler = createScheduler();
});

test('schedules a time-sensitive dated request with no null in its data', async () => {
  await scheduler.scheduleReminder(REMINDER);

  expect(getLastRequest()).toEqual({
    identifier: 'id',
    content: {
      title: 'Title',
      body: '',
      sound: true,
      interruptionLevel: 'timeSensitive',
      data: { fireAt: NOW, matterId: 'matter', hearingId: 'hearing' },
    },
    trigger: { type: 'date', date: NOW, channelId: 'reminders' },
  });
});

test('rejects a non-finite fireAt', async () => {
  await expect(scheduler.scheduleReminder({ ...REMINDER, fireAt: NaN })).rejects.toThrow(
    'fireAt must be a finite number',
  );
});

test.each([
  [1, 2],
  [6, 7],
  [7, 1],
])('converts ISO weekday %i to %i', async (isoWeekday, weekday) => {
  await scheduler.scheduleReminder({
    ...REMINDER,
    fireAt: null,
    weekly: { weekday: isoWeekday, time: '08:05' },
  });

  expect(getLastRequest().trigger).toEqual({
    type: 'weekly',
    weekday,
    hour: 8,
    minute: 5,
    channelId: 'reminders',
  });
});

test('reads a reminder back from a request that has lost its date and empty body', async () => {
  await scheduler.scheduleReminder(REMINDER);
  const { identifier, content } = getLastRequest();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier, content: { ...content, body: null }, trigger: { type: 'timeInterval' } },
  ]);

  expect(await scheduler.listPendingReminders()).toEqual([REMINDER]);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await scheduler.getPermissionStatus()).toBe(expected);
});

test('reports a blocked channel on Android', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await scheduler.getPermissionStatus()).toBe(IS_ANDROID ? 'channelBlocked' : 'granted');
});

test('creates a HIGH channel on Android when it prompts', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);

  await scheduler.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    IS_ANDROID ? [['reminders', { name: 'Reminders', importance: 6 }]] : [],
  );
});

test('shows a notification that arrives in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('clears a tap as it is consumed', () => {
  const request = { identifier: 'id', content: { data: { matterId: 'matter' } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

  expect(scheduler.consumeTappedReminder().matterId).toBe('matter');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelReminders', Notifications.cancelScheduledNotificationAsync],
  ['dismissReminders', Notifications.dismissNotificationAsync],
])('%s passes each id to the library', async (methodName, nativeMethod) => {
  await scheduler[methodName](['a', 'b']);

  expect(nativeMethod.mock.calls).toEqual([['a'], ['b']]);
});

test('clearReminders removes pending and delivered notifications', async () => {
  await scheduler.clearReminders();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
