import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';
import { SECOND } from '@pickup/core/seoul-time';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import type { PhoneDriver, Target } from '../../../e2e/acceptance/driver';
import { spawnStage } from '../../../e2e/acceptance/spawn-stage';
import { handset, resetHandset } from './handset';
import { installPhoneNetworking, resetNetwork, setAirplaneMode } from './network';

const PATIENCE = 30 * SECOND;

export let stage: Awaited<ReturnType<typeof spawnStage>>;

beforeAll(async () => {
  stage = await spawnStage();
  process.env.EXPO_PUBLIC_SERVER_URL = await stage.serverUrl();
  installPhoneNetworking();
  jest.useFakeTimers();
  // A real server answers when it likes, so not every update can fall within `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.requireActual('../index');
});
afterAll(() => stage.stop());

function findAll(target: Target) {
  if (typeof target === 'string' || target instanceof RegExp) return screen.queryAllByText(target);
  if ('id' in target) return screen.queryAllByTestId(target.id);
  if ('label' in target) return screen.queryAllByLabelText(target.label);
  return screen.queryAllByRole('button', { name: target.button });
}

/** Waits for the real server, while the app's own clock all but stands still. */
async function eventually<Result>(attempt: () => Result): Promise<Awaited<Result>> {
  const deadline = jest.getRealSystemTime() + PATIENCE;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (jest.getRealSystemTime() > deadline) throw error;
    }
    await act(async () => {
      await sleep(5);
      if (handset.inFront) await jest.advanceTimersByTimeAsync(1);
    });
  }
}

const find = (target: Target) =>
  eventually(() => {
    const [element] = findAll(target);
    if (element) return element;
    const shown = screen
      .queryAllByText(/./)
      .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
    throw new Error(`No ${inspect(target)} among: ${shown.join(' | ')}`);
  });

async function setInFront(inFront: boolean) {
  handset.inFront = inFront;
  await act(() =>
    handset.appStateListeners.forEach((hear) => hear(inFront ? 'active' : 'background')),
  );
}

interface Fix {
  timestamp: number;
  latitude?: number;
  longitude?: number;
}

/** One event of the background task. On Android it is a job, which lasts until this resolves. */
export function reportFixes(fixes: Fix[]) {
  const locations = fixes.map(({ timestamp, latitude = 37.4996, longitude = 127.0628 }) => ({
    timestamp,
    coords: { latitude, longitude, accuracy: 8 },
  }));
  return handset.task!({ data: { locations } });
}

/** An iPhone ignores the interval that was asked for, and reports every second. */
export async function reportFixIfDue() {
  const { updates } = handset;
  if (!updates || updates.dueAt > Date.now()) return;
  updates.dueAt = Date.now() + (Platform.OS === 'ios' ? SECOND : updates.options.timeInterval!);
  await reportFixes([{ timestamp: Date.now() }]);
}

export const phone: PhoneDriver & { unlock: () => Promise<void> } = {
  async install({ backgroundLocation } = { backgroundLocation: true }) {
    await cleanup();
    handset.keychainThrows = false;
    // Signing out empties the app, and is far quicker than loading its code again.
    await jest.requireActual<typeof import('@/session')>('@/session').keepSession(null);
    resetHandset();
    resetNetwork();
    handset.background = backgroundLocation;
    await setInFront(true);
    jest.setSystemTime(await stage.advance(0));
    await renderRouter('./src/app');
  },
  open: (path) => act(() => router.navigate(path)),
  tap: async (target) => fireEvent.press(await find(target)),
  type: async (target, text) => fireEvent.changeText(await find(target), text),
  async see(target, text) {
    await find(target);
    if (text)
      await eventually(() => expect(findAll(target)[0]).toHaveTextContent(text, { exact: false }));
  },
  seeNo: (target) => eventually(() => expect(findAll(target).length).toBe(0)),
  read: async (target) =>
    (await find(target)).children.filter((child) => typeof child === 'string').join(''),

  async pass(millis) {
    for (let left = millis; left > 0; left -= SECOND) {
      const step = Math.min(left, SECOND);
      await act(async () => {
        await stage.advance(step);
        // A locked phone's clock runs on, but its timers are frozen.
        if (handset.inFront) await jest.advanceTimersByTimeAsync(step);
        else jest.setSystemTime(Date.now() + step);
        await reportFixIfDue();
      });
    }
  },
  setAirplaneMode: (on) => Promise.resolve(on).then(setAirplaneMode),
  dialled: () => Promise.resolve(handset.opened.at(-1)),
  isUsingLocation: () => Promise.resolve(handset.updates !== null),
  eventually,
  lock: () => setInFront(false),
  unlock: () => setInFront(true),
};

/** Runs the entry file afresh with no screen, as the system does for an app that it has killed. */
export async function inNewProcess(work: () => Promise<void>) {
  const { task } = handset;
  await cleanup();
  try {
    jest.isolateModules(() => jest.requireActual('../index'));
    expect(handset.task).not.toBe(task);
    await work();
  } finally {
    handset.task = task;
  }
}
