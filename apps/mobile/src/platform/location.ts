import { POINT_INTERVAL } from '@pickup/core/points';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { DeviceLocation, Fix, Permission } from './location-types';

/** The system keeps this name across updates of the app. */
const TASK = 'record-trip';

function permissionOf({ granted, canAskAgain }: Location.PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

const fixOf = ({ timestamp, coords }: Location.LocationObject): Fix => ({
  timestamp,
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
});

let receiver: ((fixes: Fix[]) => Promise<void>) | undefined;
let quickWatch: Location.LocationSubscription | undefined;

export const deviceLocation: DeviceLocation = {
  async access() {
    const [foreground, background, switchedOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    // With the switch off, an iPhone reports every permission as denied, whatever was granted.
    const hidden = Platform.OS === 'ios' && !switchedOn;
    return {
      foreground: hidden ? 'hidden' : permissionOf(foreground),
      background: hidden ? 'hidden' : permissionOf(background),
      precise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
      switchedOn,
    };
  },

  async askForeground() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    // Refusing this only hides the notification that says a trip is being recorded.
    if (granted && Platform.OS === 'android' && Platform.Version >= 33) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  },

  async askBackground() {
    await Location.requestBackgroundPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),
  openSwitch:
    Platform.OS === 'android'
      ? () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : null,

  onFixes(receive) {
    receiver = receive;
    // An error event carries no data.
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      receive(data?.locations?.map(fixOf) ?? []),
    );
  },

  // Deferred updates stay off: they are held in memory, and lost when updates stop.
  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: POINT_INTERVAL,
      // Both defaults would silence a parked van.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stop() {
    const started = await Location.hasStartedLocationUpdatesAsync(TASK);
    if (started) await Location.stopLocationUpdatesAsync(TASK);
  },

  // An iPhone's task has a fix every second as it is. Android's cannot change its rate unless the app
  // is in front, and each of its fixes counts against a quota, so a watch runs beside it.
  async quicken(interval) {
    quickWatch?.remove();
    quickWatch = undefined;
    if (interval === null || Platform.OS === 'ios') return;
    quickWatch = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: interval,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      (location) => void receiver?.([fixOf(location)]),
    );
  },
};
