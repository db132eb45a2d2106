import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { anyOf, walkedOff, withHalt, type Drive } from './drives.ts';
import type { Scenario } from './proper-runs.ts';
import {
  isPlaceLearned,
  properScript,
  scriptOf,
  tapsOf,
  type Forgotten,
  type ScriptedTap,
  type Setting,
} from './script.ts';
import { isSamePlace, leftAboard, leftInParkedVan } from './time-allowed.ts';

/** An alert that has not come this long after its time counts as missed. */
const WATCHED_FOR = 12 * MINUTE;

const endOf = (forgotten: Forgotten[]) =>
  Math.max(...forgotten.flatMap(({ by, looksProperUntil = by }) => [by, looksProperUntil])) +
  WATCHED_FOR;

function forgetting(setting: Setting, taps: ScriptedTap[], forgotten: Forgotten[]) {
  if (forgotten.length === 0) return null;
  return { ...scriptOf(setting, taps, endOf(forgotten)), forgotten };
}

const withoutGettingOff = (taps: ScriptedTap[], child: number) =>
  taps.filter(({ type, children }) => type === 'boarding' || !children.includes(child));

/** Nobody is tapped at the run's last visit, where the van parks. */
function lastUntapped(setting: Setting, thenPhone: (drive: Drive, parkedAt: number) => Drive) {
  const all = tapsOf(setting);
  const lastStop = Math.max(...all.map(({ stop }) => stop));
  const taps = all.filter(({ stop }) => stop !== lastStop);
  const parkedAt = setting.drive.stops[lastStop]!;
  const drive = thenPhone(setting.drive, parkedAt);
  return forgetting({ ...setting, drive }, taps, leftAboard(setting, taps, parkedAt));
}

/** The taps stop at any moment between the run's first and its last. */
function brokenOff(setting: Setting) {
  const all = tapsOf(setting);
  const at = all[0]!.at + setting.random() * (all.at(-1)!.at - all[0]!.at);
  return { at, taps: all.filter((tap) => tap.at <= at) };
}

function leavingTime(drive: Drive, stop: number) {
  const place = drive.positionAt(drive.stops[stop]!);
  for (let time = drive.stops[stop]!; time < drive.stops.at(-1)!; time += SECOND) {
    if (!isSamePlace(drive.positionAt(time), place)) return time;
  }
  return Infinity;
}

export const FAULTS: Record<string, Scenario> = {
  'left aboard at the academy'(setting) {
    const child = anyOf(setting.route.pickUps, setting.random);
    if (!child || setting.route.pickUps.length < 2) return null;
    const taps = withoutGettingOff(tapsOf(setting), child);
    const firstArrival = taps.find(({ type }) => type === 'arrival')!;
    return forgetting(setting, taps, [{ child, by: firstArrival.at + MINUTE }]);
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
    const script = forgetting(setting, taps, leftAboard(setting, taps, at));
    return script && { ...script, fixes: script.fixes.filter((fix) => fix.at <= at) };
  },

  'van parks anywhere'(setting) {
    const { at, taps } = brokenOff(setting);
    const drive = withHalt(setting.drive, at, Infinity);
    return forgetting({ ...setting, drive }, taps, leftInParkedVan(setting, taps, at));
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
