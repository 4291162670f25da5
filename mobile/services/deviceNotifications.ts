import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushMessage, Reminder } from './pushMessage';

const CHANNEL = 'reminders';
const ASKED_KEY = 'askedToNotify';

/** Loaded on first use, and never in Expo Go on Android, where importing it throws. */
function library(): typeof ExpoNotifications | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return Platform.OS === 'android' && isRunningInExpoGo() ? null : require('expo-notifications');
}

function messageOf({ request: { content } }: ExpoNotifications.Notification): PushMessage {
  return { title: content.title ?? '', body: content.body ?? '', path: String(content.data?.path ?? '/') };
}

export function onNotificationArrived(handler: (message: PushMessage) => void): () => void {
  const listening = library()?.addNotificationReceivedListener((arrived) => handler(messageOf(arrived)));
  return () => listening?.remove();
}

/** Hears taps on notifications, starting with the one that launched the app. */
export function onNotificationOpened(handler: (message: PushMessage) => void): () => void {
  const notifications = library();
  if (!notifications) return () => undefined;
  const open = ({ notification }: ExpoNotifications.NotificationResponse): void => {
    notifications.clearLastNotificationResponse();
    handler(messageOf(notification));
  };
  const launch = notifications.getLastNotificationResponse();
  if (launch) open(launch);
  const listening = notifications.addNotificationResponseReceivedListener(open);
  return () => listening.remove();
}

/** The platform's own token, or null where notifications are off or the build has no push entitlement. */
export async function devicePushToken(): Promise<string | null> {
  const notifications = library();
  if (!notifications || !(await notifications.getPermissionsAsync()).granted) return null;
  return notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => null,
  );
}

/** Asks once, at the moment when I first bring something. */
async function mayNotify(notifications: typeof ExpoNotifications, mayAsk: boolean): Promise<boolean> {
  // Android shows its prompt only to an app that has a channel.
  if (Platform.OS === 'android')
    await notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      importance: notifications.AndroidImportance.DEFAULT,
    });
  // From Android 13 the status is "denied" before the first prompt too, so it cannot say whether we have asked.
  const { granted, canAskAgain } = await notifications.getPermissionsAsync();
  if (granted || !mayAsk || !canAskAgain || (await AsyncStorage.getItem(ASKED_KEY))) return granted;
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  return (await notifications.requestPermissionsAsync()).granted;
}

/** Makes these the only notifications that are scheduled. */
export async function replaceScheduled(reminders: Reminder[]): Promise<void> {
  const notifications = library();
  if (!notifications) return;
  await notifications.cancelAllScheduledNotificationsAsync();
  const mayAsk = reminders.some(({ bringing }) => bringing);
  if (reminders.length === 0 || !(await mayNotify(notifications, mayAsk))) return;
  for (const { title, body, path, at } of reminders) {
    await notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: { type: notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}
