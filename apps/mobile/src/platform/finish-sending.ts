import { AppRegistry, Platform } from 'react-native';

// plugins/finish-sending.ts starts this task when the app leaves the front, and ends it by a
// time-out. It need do nothing: Android runs the app's timers for as long as any task lasts.
if (Platform.OS === 'android') {
  AppRegistry.registerHeadlessTask('finish-sending', () => () => new Promise(() => undefined));
}
