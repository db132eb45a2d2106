import { defineConfig } from '@playwright/test';
import { executablePath } from './support/chromium.ts';
import { PHONE } from './support/screens.ts';

const DISABLED_FEATURES = [
  // The address bar's pop-ups cost every new window over a second of CPU, even with no display.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  'InitialWebUI,PreloadTopChromeWebUI,WebUIReloadButton',
  // Chromium reads only the last such list, so this one repeats Playwright's.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding',
  'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,AvoidCorsURLLoaderRestartOnRedirect',
  'ThirdPartyStoragePartitioning,LensOverlay,MediaRouter,AimEnabled',
  'OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch',
];

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  globalSetup: '../apps/server/test/postgres.ts',
  fullyParallel: true,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    locale: 'ko-KR',
    // Far from Seoul, so that a screen which shows the device's own time or day is caught.
    timezoneId: 'America/Los_Angeles',
    viewport: PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 37.4996, longitude: 127.0628, accuracy: 8 },
    // A worker would fetch the whole app again in every test. Those that need one allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        `--disable-features=${DISABLED_FEATURES.join()}`,
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
