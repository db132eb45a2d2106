// By when an alert must name a child whom the taps leave aboard. It calls none of the watchdog's rules.
import { clamp } from '@pickup/core/forecast/track';
import { metresBetween, type Position } from '@pickup/core/geo';
import { MINUTE } from '@pickup/core/seoul-time';
import { legOf, recordedTapsAt, type Forgotten, type ScriptedTap, type Setting } from './script.ts';

export const PROPER_WAIT = 12 * MINUTE;

/** Metres within which a van is at a place. */
const AT_THE_PLACE = 100;
/** Its tap may be a minute late, and the fixes take two to show when it began. */
const WAIT_IS_OVER = PROPER_WAIT + 3 * MINUTE;
/** Fixes may jump for a minute and a half, and so hide a halt. */
const HALT_IS_PLAIN = 3 * MINUTE;

export const isSamePlace = (a: Position, b: Position) => metresBetween(a, b) <= AT_THE_PLACE;

const lastStopOf = ({ route, drive }: Setting) =>
  route.pickUps.length > 0 ? drive.stops.length - 1 : Math.max(...route.dropOffs);

const nextStopAfter = (taps: ScriptedTap[]) => Math.max(...taps.map(({ stop }) => stop)) + 1;

/** As foreseen at the last tap; null where nothing is planned or learned. */
function dueOff(setting: Setting, taps: ScriptedTap[], child: number) {
  const last = taps.at(-1)!;
  const stop = setting.route.dropOffs.includes(child) ? child : lastStopOf(setting);
  const leg = legOf(setting, last.stop, stop);
  return leg === null ? null : last.at + leg;
}

/** Five minutes after they were due off, or 20 after the last tap where nothing is planned or learned. */
export function leftAboard(setting: Setting, taps: ScriptedTap[], haltedAt: number): Forgotten[] {
  const isLastLeg = nextStopAfter(taps) >= lastStopOf(setting);
  const drivesUntil = isLastLeg ? 0 : haltedAt + HALT_IS_PLAIN;
  const unforeseen = { by: taps.at(-1)!.at + 20 * MINUTE, looksProperUntil: drivesUntil };

  const tapped = taps.flatMap(({ children }) => children);
  const aboard = tapped.filter((child) => tapped.indexOf(child) === tapped.lastIndexOf(child));
  return aboard.map((child) => {
    const due = dueOff(setting, taps, child);
    return due === null ? { child, ...unforeseen } : { child, by: due + 5 * MINUTE };
  });
}

/** Whether a van that had parked where this one waits would be due its alert before the wait is over. */
export function runsOutDuringWait(setting: Setting, taps: ScriptedTap[], waitsFrom: number) {
  const waitsUntil = waitsFrom + PROPER_WAIT;
  const made = taps.filter(({ at }) => at < waitsUntil);
  return made.length > 0 && leftAboard(setting, made, waitsFrom).some(({ by }) => by < waitsUntil);
}

/** Whether a place is a stop, or no earlier trip shows that it is not. */
function mayBeStop(setting: Setting, stop: number, place: Position) {
  const { stops, positionAt } = setting.drive;
  if (isSamePlace(place, positionAt(stops[stop]!))) return true;
  return recordedTapsAt(setting, stop).every(({ road }) =>
    road.some((it) => isSamePlace(it, place)),
  );
}

/**
 * A van that parks where its next pick-up may be sends the very taps and fixes of one that waits
 * there, as far as those who get off after that stop are concerned.
 */
export function leftInParkedVan(setting: Setting, taps: ScriptedTap[], parkedAt: number) {
  const { route, drive } = setting;
  const nextOnTheRoad = drive.stops.findLastIndex((at) => at <= parkedAt) + 1;
  const pickUp = route.pickUps
    .filter((stop) => stop <= nextOnTheRoad && !taps.some((tap) => tap.stop === stop))
    .find((stop) => mayBeStop(setting, stop, drive.positionAt(parkedAt)));

  return leftAboard(setting, taps, parkedAt).map((forgotten): Forgotten => {
    const { child, by } = forgotten;
    const isHeldUp = pickUp !== undefined && (route.pickUps.includes(child) || child > pickUp);
    if (!isHeldUp || dueOff(setting, taps, child) === null) return forgotten;
    return { child, by, looksProperUntil: clamp(parkedAt + WAIT_IS_OVER, by, by + PROPER_WAIT) };
  });
}
