/** A text on the screen, or else a button's name, a field's label or a test id. */
export type Target = string | RegExp | { button: string } | { label: string } | { id: string };

/** What a person can do with the app, in English, on any device. */
export interface Driver {
  /** Starts a fresh install whose permissions are granted. */
  install: (options?: { backgroundLocation: boolean }) => Promise<void>;
  /** Follows a link into the app. */
  open: (path: string) => Promise<unknown>;
  tap: (target: Target) => Promise<void>;
  /** Replaces a field's text. */
  type: (target: Target, text: string) => Promise<void>;
  /** Waits for the target, and for `text` within it. */
  see: (target: Target, text?: string) => Promise<void>;
  seeNo: (target: Target) => Promise<void>;
  read: (target: Target) => Promise<string>;
  /** Lets time pass, for the app and the server alike. */
  pass: (millis: number) => Promise<void>;
  setAirplaneMode: (on: boolean) => Promise<void>;
  /** The last `tel:` address that the app opened. */
  dialled: () => Promise<string | undefined>;
  isUsingLocation: () => Promise<boolean>;
  /** Repeats an assertion until it holds. */
  eventually: (assertion: () => unknown) => Promise<unknown>;
}

export interface PhoneDriver extends Driver {
  lock: () => Promise<void>;
}
