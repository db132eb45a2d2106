import type { LocationTaskOptions } from 'expo-location';

/** Only Android's prompt can be dismissed. */
type Answer = 'granted' | 'denied' | 'dismissed';

const factorySettings = () => ({
  inFront: true,
  foreground: 'granted' as Answer | 'undetermined',
  /** What the person answers when the system asks for location. */
  answer: 'granted' as Answer,
  prompts: 0,
  background: true,
  precise: true,
  locationOn: true,
  /** The registered location updates, and when they next report. */
  updates: null as { options: LocationTaskOptions; dueAt: number } | null,
  keychainThrows: false,
  opened: [] as string[],
});

/** The state of the phone's hardware and system, which outlives the app's process. */
export const handset = {
  ...factorySettings(),
  keychain: new Map<string, string>(),
  files: new Map<string, string>(),
  appStateListeners: new Set<(state: string) => void>(),
  task: null as ((event: { data: object | null }) => Promise<void>) | null,
};

export const resetHandset = () => void Object.assign(handset, factorySettings());
