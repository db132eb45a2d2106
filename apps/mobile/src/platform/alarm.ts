import { ALARM_CHANNEL, type PushWords } from '@pickup/core/pusher';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Vibration } from 'react-native';

const VIBRATION = [0, 500, 200, 500, 200, 500];
const IN_APP = 'in-app';

// By default the system stays silent while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldPlaySound: true,
      shouldShowList: true,
      shouldShowBanner: false,
      shouldSetBadge: false,
    }),
});

/** Android shows nothing, a push included, on a channel that the app has not made. */
export async function prepareAlarm(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    vibrationPattern: VIBRATION,
    bypassDnd: true,
  });
}

const contentOf = (words: PushWords): Notifications.NotificationContentInput => ({
  ...words,
  sound: 'default',
  interruptionLevel: 'timeSensitive',
});

/** Sounds once, now. */
export function ring(words: PushWords): void {
  Vibration.vibrate(VIBRATION);
  const request = {
    identifier: IN_APP,
    content: contentOf(words),
    trigger: { channelId: ALARM_CHANNEL },
  };
  void Promise.allSettled([Notifications.scheduleNotificationAsync(request)]);
}

const inTurn = pLimit(1);

/** Replaces the moments at which it sounds. The system keeps them, even once the app is killed. */
export const ringAt = (moments: readonly number[], words: PushWords): Promise<void> =>
  inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const date of moments) {
      await Notifications.scheduleNotificationAsync({
        content: contentOf(words),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: ALARM_CHANNEL,
          delivery: 'alarmClock',
        },
      });
    }
  });

/** Puts these words before a browser tab's title. Returns the way to take them off. */
export const markTab: (mark: string) => () => void = () => () => undefined;
