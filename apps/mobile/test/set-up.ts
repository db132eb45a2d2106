import '@shopify/flash-list/jestSetup';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import * as mockDevice from './device-modules';
import { handset as mockHandset } from './handset';
import { notifications as mockNotifications } from './notification-centre';
import { network as mockNetwork } from './network';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...mockDevice.location,
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (_name: string, task: typeof mockHandset.task) => (mockHandset.task = task),
}));
jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: () => Promise.resolve({ isConnected: !mockNetwork.airplaneMode }),
  addNetworkStateListener: (listener: () => void) => mockNetwork.listeners.add(listener),
}));
jest.mock('expo-secure-store', () => mockDevice.secureStore);
jest.mock('expo-sqlite/kv-store', () => mockDevice.keyValueStore);
jest.mock('expo-crypto', () => mockDevice.crypto);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
// The map runs in a web view, which the browser tests cover.
jest.mock('@/map/hosted-map', () => ({ HostedMap: () => null }));
// The app uses neither, but the router's test tools would load and compile all of both.
jest.mock('react-native-gesture-handler/jestSetup', () => ({}));
jest.mock('react-native-reanimated', () => ({}));
// Tests mount the screens themselves, or leave them unmounted as the system may.
jest.mock('expo-router/entry', () => ({}));

// Babel fills this in, but not in the router, which is not compiled.
Object.assign(process.env, { EXPO_OS: Platform.OS });

Object.defineProperty(AppState, 'currentState', {
  get: () => (mockHandset.inFront ? 'active' : 'background'),
});
Object.assign(AppState, {
  addEventListener(type: string, listener: (state: string) => void) {
    if (type === 'change') mockHandset.appStateListeners.add(listener);
    return { remove: () => mockHandset.appStateListeners.delete(listener) };
  },
});
Object.assign(Linking, { openURL: (url: string) => Promise.resolve(mockHandset.opened.push(url)) });
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
