export interface Fix {
  /** On the device's clock. */
  timestamp: number;
  lat: number;
  lng: number;
  accuracy: number | null;
}

/**
 * `askable`: the system would show its prompt. `denied`: it says that it would not, which Android
 * also says of a prompt that was only dismissed. `hidden`: an iPhone has location switched off.
 */
export type Permission = 'granted' | 'askable' | 'denied' | 'hidden';

export interface LocationAccess {
  foreground: Permission;
  background: Permission;
  /** False when the person chose an approximate location. */
  precise: boolean;
  /** The device's own location switch. */
  switchedOn: boolean;
}

export interface DeviceLocation {
  access: () => Promise<LocationAccess>;
  askForeground: () => Promise<void>;
  askBackground: () => Promise<void>;
  /** null in a browser, which lets no page open its settings. */
  openSettings: (() => Promise<void>) | null;
  /** The page with the device's own location switch, which only Android lets an app open. */
  openSwitch: (() => Promise<void>) | null;
  /** Call once, while the entry file loads: the system may wake the app with no screen. */
  onFixes: (receive: (fixes: Fix[]) => Promise<void>) => void;
  /** Both can be repeated. Android shows the notification for as long as updates run. */
  start: (notification: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
  /** Asks for a fix every so many milliseconds, or with null for no more than the path needs. */
  quicken: (interval: number | null) => Promise<void>;
}
