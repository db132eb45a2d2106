import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const YELLOW = '#FFC400';

const settings = process.env as Record<string, string | undefined>;
const appId = settings.APP_ID ?? 'org.example.pickupnotifier';

// The app refuses such an address too, but only once it is on somebody's phone.
const isRelease = ['preview', 'production'].includes(settings.EAS_BUILD_PROFILE ?? '');
if (isRelease && !settings.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL, starting with https://');
}

const en = {
  name: 'Pickup Notifier',
  whileInUse:
    'During a trip, the van’s position is recorded for your academy and shown to the guardians of the children riding.',
  always:
    'Keeps recording the van’s position while the screen is off. Nothing is recorded outside a trip.',
};

const ko: typeof en = {
  name: '승하차 알림',
  whileInUse: '운행 중 차량 위치를 기록하여 학원과 탑승 학생의 보호자에게 보여 줍니다.',
  always: '화면이 꺼져 있어도 차량 위치를 계속 기록합니다. 운행 중이 아닐 때는 기록하지 않습니다.',
};

const systemTexts = ({ name, whileInUse, always }: typeof en) => ({
  android: { app_name: name },
  ios: {
    CFBundleDisplayName: name,
    NSLocationWhenInUseUsageDescription: whileInUse,
    NSLocationAlwaysAndWhenInUseUsageDescription: always,
    NSLocationAlwaysUsageDescription: always,
  },
});

export default {
  name: en.name,
  slug: 'pickup-notifier',
  scheme: 'pickup-notifier',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: systemTexts(en), ko: systemTexts(ko) },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    // Lets an alert through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // TLS and the store's AES both come from the system.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    googleServicesFile: settings.GOOGLE_SERVICES_JSON,
    // Without it, Android may delay the phone's own alarm by minutes.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: YELLOW,
    },
    // The store's key never leaves the phone, so a restored copy could not be read.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { name: ko.name, lang: 'ko', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Screens that loaded lazily would fail to open without a signal.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.whileInUse,
        locationAlwaysAndWhenInUsePermission: en.always,
        locationAlwaysPermission: en.always,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/status-icon.png',
      },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-notifications', { icon: './assets/status-icon.png', color: YELLOW }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: YELLOW },
    ],
    './plugins/background-launch.ts',
    './plugins/connection-pings.ts',
    './plugins/finish-sending.ts',
    './plugins/no-background-fetch.ts',
  ],
  extra: { eas: { projectId: settings.EAS_PROJECT_ID } },
} satisfies ExpoConfig;
