import { metresBetween } from '@pickup/core/geo';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { LONGEST_WAIT } from '@pickup/core/watchdog/waiting';
import { anyOf, walkedOff, withHalt, type Drive } from './drives.ts';
import type { Scenario } from './proper-runs.ts';
import {
  isPlaceLearned,
  legOf,
  properScript,
  scriptOf,
  tapsOf,
  type Script,
  type ScriptedTap,
  type Setting,
} from './script.ts';

/** An alert that has not come this long after its time counts as missed. */
const WATCHED_FOR = 12 * MINUTE;
/** Metres within which a van is at a stop. */
const AT_THE_STOP = 100;

const endOf = (forgotten: Script['forgotten']) =>
  Math.max(...forgotten.map(({ by }) => by)) + WATCHED_FOR;

function forgetting(setting: Setting, taps: ScriptedTap[], forgotten: Script['forgotten']) {
  if (forgotten.length === 0) return null;
  return { ...scriptOf(setting, taps, endOf(forgotten)), forgotten };
}

const withoutGettingOff = (taps: ScriptedTap[], child: number) =>
  taps.filter(({ type, children }) => type === 'boarding' || !children.includes(child));

/** Whoever these taps leave aboard: 5 minutes after they were due off, or 20 after the last tap. */
function leftAboard(setting: Setting, taps: ScriptedTap[]): Script['forgotten'] {
  const tapped = taps.flatMap(({ children }) => children);
  const aboard = tapped.filter((child) => tapped.indexOf(child) === tapped.lastIndexOf(child));
  return aboard.map((child) => {
    const last = taps.at(-1)!;
    const stop = setting.route.dropOffs.includes(child) ? child : setting.drive.stops.length - 1;
    const leg = legOf(setting, last.stop, stop);
    return { child, by: last.at + (leg === null ? 20 * MINUTE : leg + 5 * MINUTE) };
  });
}

/** Nobody is tapped at the run's last visit, where the van parks. */
function lastUntapped(setting: Setting, thenPhone: (drive: Drive, parkedAt: number) => Drive) {
  const all = tapsOf(setting);
  const lastStop = Math.max(...all.map(({ stop }) => stop));
  const taps = all.filter(({ stop }) => stop !== lastStop);
  const drive = thenPhone(setting.drive, setting.drive.stops[lastStop]!);
  return forgetting({ ...setting, drive }, taps, leftAboard(setting, taps));
}

/** The taps stop at any moment between the run's first and its last. */
function brokenOff(setting: Setting) {
  const all = tapsOf(setting);
  const at = all[0]!.at + setting.random() * (all.at(-1)!.at - all[0]!.at);
  return { at, taps: all.filter((tap) => tap.at <= at) };
}

const isAt = ({ stops, positionAt }: Drive, stop: number, time: number) =>
  metresBetween(positionAt(time), positionAt(stops[stop]!)) <= AT_THE_STOP;

function leavingTime(drive: Drive, stop: number) {
  for (let time = drive.stops[stop]!; time < drive.stops.at(-1)!; time += SECOND) {
    if (!isAt(drive, stop, time)) return time;
  }
  return Infinity;
}

export const FAULTS: Record<string, Scenario> = {
  'left aboard at the academy'(setting) {
    const child = anyOf(setting.route.pickUps, setting.random);
    if (!child || setting.route.pickUps.length < 2) return null;
    const taps = withoutGettingOff(tapsOf(setting), child);
    return forgetting(setting, taps, [{ child, by: taps.at(-1)!.at + MINUTE }]);
  },

  'carried past, with no positions'(setting) {
    const child = anyOf(setting.route.dropOffs, setting.random);
    if (!child) return null;
    const taps = withoutGettingOff(tapsOf(setting), child);
    const later = taps.find(({ stop }) => stop > child);
    const script = later && forgetting(setting, taps, [{ child, by: later.at + 2 * MINUTE }]);
    return script ? { ...script, fixes: [] } : null;
  },

  'carried past, with no later tap'(setting) {
    const child = anyOf(setting.route.dropOffs, setting.random);
    if (!child || !isPlaceLearned(setting, child)) return null;
    const by = leavingTime(setting.drive, child) + 2 * MINUTE;
    const taps = tapsOf(setting).filter(({ stop }) => stop < child);
    return by === Infinity ? null : forgetting(setting, taps, [{ child, by }]);
  },

  'last untapped, van parked': (setting) =>
    lastUntapped(setting, (drive, parkedAt) => withHalt(drive, parkedAt, Infinity)),

  'last untapped, phone carried off': (setting) => lastUntapped(setting, walkedOff),

  'phone dies anywhere'(setting) {
    const { at, taps } = brokenOff(setting);
    const script = forgetting(setting, taps, leftAboard(setting, taps));
    return script && { ...script, fixes: script.fixes.filter((fix) => fix.at <= at) };
  },

  'van parks anywhere'(setting) {
    const { at, taps } = brokenOff(setting);
    const drive = withHalt(setting.drive, at, Infinity);
    const isAtPickUp = setting.route.pickUps
      .filter((stop) => !taps.some((tap) => tap.stop === stop))
      .some((stop) => isAt(setting.drive, stop, at));
    // At a pick-up it is the very wait that must raise nothing, until that has gone on too long.
    const earliest = isAtPickUp ? at + LONGEST_WAIT + MINUTE : 0;
    const forgotten = leftAboard(setting, taps).map(({ child, by }) => ({
      child,
      by: Math.max(by, earliest),
    }));
    return forgetting({ ...setting, drive }, taps, forgotten);
  },

  'never collected'(setting) {
    const child = anyOf(setting.route.pickUps, setting.random);
    if (!child || setting.route.pickUps.length < 2) return null;
    const taps = tapsOf(setting).filter(({ children }) => !children.includes(child));
    const forgotten = [{ child, by: taps.at(-1)!.at + 2 * MINUTE }];
    return { ...properScript(setting, taps), forgotten, until: endOf(forgotten) };
  },

  'run never starts'({ route: { dropOffs, pickUps, minutes } }) {
    const firstVisit = dropOffs.length > 0 ? 0 : minutes?.[1];
    if (firstVisit === undefined) return null;
    const by = (firstVisit + 10) * MINUTE;
    const forgotten = [...dropOffs, ...pickUps].map((child) => ({ child, by }));
    return { taps: [], fixes: [], forgotten, until: endOf(forgotten) };
  },
};
