import { MINUTE } from '@pickup/core/seoul-time';
import { anyOf, slowedBy, withHalt, withSwap } from './drives.ts';
import { properScript, type Script, type Setting } from './script.ts';
import { PROPER_WAIT, runsOutDuringWait } from './time-allowed.ts';

/** It gives null on a route where it cannot happen. */
export type Scenario = (setting: Setting) => Script | null;

/** Any run that collects children waits twelve minutes at one of their stops, and no plan says so. */
function driven(setting: Setting, drive = setting.drive): Script {
  const stop = anyOf(setting.route.pickUps, setting.random);
  if (!stop) return properScript({ ...setting, drive });
  const waitsFrom = drive.stops[stop]!;
  const script = properScript({ ...setting, drive: withHalt(drive, waitsFrom, PROPER_WAIT) });
  return { ...script, looksParked: runsOutDuringWait(setting, script.taps, waitsFrom) };
}

export const inOrder: Scenario = (setting) => driven(setting);

export const swapped: Scenario = (setting) => {
  const { drive, random } = setting;
  return driven(setting, withSwap(drive, Math.ceil(random() * (drive.stops.length - 3))));
};

/** Proper runs too, which are reported apart. */
export const HARD_DAYS: Record<string, Scenario> = {
  'leaves 15 minutes late': (setting) => driven(setting, withHalt(setting.drive, 0, 15 * MINUTE)),

  'loses 15 minutes on the way': (setting) => driven(setting, slowedBy(setting.drive, 15 * MINUTE)),

  'has no positions': (setting) => ({ ...driven(setting), fixes: [] }),

  'has no signal for 10 minutes'(setting) {
    const script = driven(setting);
    const from = setting.random() * script.taps.at(-1)!.at;
    const until = from + 10 * MINUTE;
    return { ...script, noSignal: { from, until }, until: Math.max(script.until, until + MINUTE) };
  },
};
