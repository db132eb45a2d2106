import type { PushAddress } from '@pickup/core/contract/push';
import type { PushWords } from '@pickup/core/pusher';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

/** `blocked` can be undone only in the system's or the browser's own settings. */
export type NotificationAccess = 'allowed' | 'unasked' | 'blocked' | 'unsupported';

export async function notificationAccess(): Promise<NotificationAccess> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'allowed';
  return canAskAgain ? 'unasked' : 'blocked';
}

/** Call it from a press: Safari ignores any other request. */
export async function askForNotifications(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** An ordinary notification, which takes the place of the last. Alarms have their own way. */
export async function remind(words: PushWords): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: 'reminder',
    content: { ...words, sound: 'default' },
    trigger: null,
  });
}

/** Null where the app cannot open them. */
export const openNotificationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** Where this device takes pushes. Only a browser needs the server's key. */
export const subscribeToPush: (serverKey: string) => Promise<PushAddress> = async () => ({
  service: 'expo',
  token: (await Notifications.getExpoPushTokenAsync()).data,
});
