import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { insertCode, SWIFT_LAUNCH_END } from './insert-code.ts';

// A window that opens later joins the same runtime. A development build's launcher starts its own.
const START_WITHOUT_WINDOW = `\
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil, let factory = self.reactNativeFactory else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif`;

/**
 * iOS relaunches a killed app for a location event, with no window. Expo then restarts the GPS but
 * starts JavaScript only for a window, so nothing would store a point or end the recording.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    insertCode(mod.modResults, {
      tag: 'background-launch',
      before: SWIFT_LAUNCH_END,
      code: START_WITHOUT_WINDOW,
    });
    return mod;
  });

export default withBackgroundLaunch;
