// A stand-in for expo-notifications. It contacts no push service.
import type { NotificationRequestInput } from 'expo-notifications';

/** What the system holds for the app. Like the handset, it outlives the app's process. */
export const notificationCentre = {
  allowed: true,
  channels: new Set<string>(),
  /** The moments at which it will sound. */
  alarms: [] as number[],
  /** The titles of the ordinary notifications that it has shown. */
  shown: [] as unknown[],
};

export const notifications = {
  AndroidImportance: { MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  getPermissionsAsync: () =>
    Promise.resolve({ granted: notificationCentre.allowed, canAskAgain: false }),
  setNotificationChannelAsync: (id: string) => Promise.resolve(notificationCentre.channels.add(id)),
  cancelAllScheduledNotificationsAsync: () => Promise.resolve((notificationCentre.alarms = [])),
  scheduleNotificationAsync({ trigger, content }: NotificationRequestInput) {
    if (!trigger) notificationCentre.shown.push(content.title);
    // Android shows nothing on a channel that the app has not made.
    const sounds = notificationCentre.channels.has(trigger?.channelId ?? '');
    if (sounds && trigger && 'date' in trigger)
      notificationCentre.alarms.push(Number(trigger.date));
    return Promise.resolve('');
  },
};
