import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withMainActivity,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { insertCode, SWIFT_LAUNCH_END } from './insert-code.ts';

/** Enough for a request, a token refresh and the request again. iOS allows about 30. */
const SECONDS = 25;

const SWIFT_OBSERVER = `\
    NotificationCenter.default.addObserver(
      self, selector: #selector(finishSending),
      name: UIApplication.willResignActiveNotification, object: nil)`;

const SWIFT_TASK = `\
  @objc private func finishSending() {
    var task = UIBackgroundTaskIdentifier.invalid
    let end: @MainActor () -> Void = {
      guard task != .invalid else { return }
      UIApplication.shared.endBackgroundTask(task)
      task = .invalid
    }
    task = UIApplication.shared.beginBackgroundTask(withName: "finish-sending") { end() }
    DispatchQueue.main.asyncAfter(deadline: .now() + ${SECONDS}) { end() }
  }`;

// The task's JavaScript half is src/platform/finish-sending.ts.
const KOTLIN_SERVICE = `\
class FinishSendingService : com.facebook.react.HeadlessJsTaskService() {
  override fun onStartCommand(intent: android.content.Intent?, flags: Int, startId: Int): Int {
    val data = com.facebook.react.bridge.Arguments.createMap()
    startTask(com.facebook.react.jstasks.HeadlessJsTaskConfig("finish-sending", data, ${SECONDS * 1000}L, true))
    return android.app.Service.START_NOT_STICKY
  }
}`;

const KOTLIN_ON_PAUSE = `\
  override fun onPause() {
    // Android refuses the service if the screen never came on, and nothing was tapped then.
    runCatching { startService(android.content.Intent(this, FinishSendingService::class.java)) }
    super.onPause()
  }`;

const withBackgroundTask: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const file = mod.modResults;
    insertCode(file, { tag: 'lock-observer', before: SWIFT_LAUNCH_END, code: SWIFT_OBSERVER });
    insertCode(file, { tag: 'finish-sending', before: /var window: UIWindow\?/, code: SWIFT_TASK });
    return mod;
  });

const withService: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const file = mod.modResults;
    insertCode(file, { tag: 'lock-observer', before: /fun onCreate\(/, code: KOTLIN_ON_PAUSE });
    insertCode(file, {
      tag: 'finish-sending',
      before: /^class MainActivity/,
      code: KOTLIN_SERVICE,
    });
    return mod;
  });

const withServiceDeclared: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = '.FinishSendingService';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== name) ?? [];
    application.service = [...others, { $: { 'android:name': name, 'android:exported': 'false' } }];
    AndroidConfig.Permissions.ensurePermission(mod.modResults, 'android.permission.WAKE_LOCK');
    return mod;
  });

/**
 * Locking the phone sends a pending tap, and a phone that is not recording is put to sleep within
 * moments. This keeps the app, its timers and its network running a little longer.
 */
const withFinishSending: ConfigPlugin = (config) =>
  withPlugins(config, [withBackgroundTask, withService, withServiceDeclared]);

export default withFinishSending;
