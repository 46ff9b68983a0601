import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const buildTrigger = ({ fireAt, weekly }) => {
  if (weekly) {
    const [hour, minute] = weekly.time.split(':').map(Number);
    // expo-notifications numbers weekdays from Sunday, and ISO from Monday.
    return {
      type: 'weekly',
      weekday: (weekly.weekday % 7) + 1,
      hour,
      minute,
      channelId: CHANNEL_ID,
    };
  }
  if (!Number.isFinite(fireAt)) {
    throw new TypeError(`fireAt must be a finite number, received ${fireAt}`);
  }
  return { type: 'date', date: fireAt, channelId: CHANNEL_ID };
};

// iOS lists a dated trigger without its date, so the reminder's fields travel in content.data.
// Null fields are omitted, because an iOS userInfo property list cannot hold null.
const buildRequest = ({ id, title, body, ...fields }) => ({
  identifier: id,
  content: {
    title,
    body,
    sound: true,
    interruptionLevel: 'timeSensitive',
    data: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
  },
  trigger: buildTrigger(fields),
});

const parseRequest = ({ identifier, content }) => ({
  hearingId: null,
  fireAt: null,
  weekly: null,
  ...content.data,
  id: identifier,
  title: content.title ?? '',
  body: content.body ?? '',
});

/** Creates the Android channel if it is absent, and resolves to it with the user's own settings. */
const ensureChannel = async () => {
  if (Platform.OS !== 'android') return null;
  return (
    (await Notifications.getNotificationChannelAsync(CHANNEL_ID)) ??
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    })
  );
};

const scheduler = {
  /** Resolves to 'granted', 'channelBlocked', 'undetermined' (a prompt is possible) or 'denied'. */
  async getPermissionStatus() {
    const channel = await ensureChannel();
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') {
      return channel?.importance === Notifications.AndroidImportance.NONE
        ? 'channelBlocked'
        : 'granted';
    }
    // Android reports 'denied' before it has ever asked. It also does when the runtime permission is
    // granted but notifications are switched off, and then a prompt would do nothing.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  /** Resolves to the id. A request with the same id is replaced. */
  scheduleReminder: async (reminder) =>
    Notifications.scheduleNotificationAsync(buildRequest(reminder)),

  async cancelReminders(ids) {
    for (const id of ids) await Notifications.cancelScheduledNotificationAsync(id);
  },

  listPendingReminders: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest),

  listDeliveredReminders: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) =>
      parseRequest(request),
    ),

  async dismissReminders(ids) {
    for (const id of ids) await Notifications.dismissNotificationAsync(id);
  },

  async clearReminders() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Returns the last tapped reminder, or null, and clears it so that it is not replayed. */
  consumeTappedReminder() {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return null;
    Notifications.clearLastNotificationResponse();
    return parseRequest(response.notification.request);
  },

  addTapListener(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};

const createScheduler = () => {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return scheduler;
};

export default createScheduler;
