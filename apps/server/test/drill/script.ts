import type { Position } from '@pickup/core/geo';
import type { NoticeType } from '@pickup/core/runs/taps';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { fixesOf, type Drive, type Random } from './drives.ts';

/** A route has one child to a stop, so a child is named by their stop's number. */
export interface DrillRoute {
  dropOffs: number[];
  pickUps: number[];
  /** Each stop's planned minute, and last the class's start; null if only the order is stated. */
  minutes: number[] | null;
}

export interface ScriptedTap {
  at: number;
  type: NoticeType;
  stop: number;
  children: number[];
  /** Where the van really was in the minute before. The tap says only that its stop is on it. */
  road: Position[];
}

export interface Forgotten {
  child: number;
  /** When an alert must have named them. */
  by: number;
  /** Until then a proper run could have sent the same taps and fixes. It excuses nothing. */
  looksProperUntil?: number;
}

/** What a crew and its phone do on one run, in milliseconds since its departure time. */
export interface Script {
  /** When the crew presses 출발, which it does if nobody boards at the academy. */
  departAt?: number;
  taps: ScriptedTap[];
  fixes: (Position & { at: number })[];
  emptyCheckAt?: number;
  noSignal?: { from: number; until: number };
  forgotten: Forgotten[];
  /** A proper run whose taps and fixes are a parked van's, up to the time of that van's alert. */
  looksParked?: boolean;
  until: number;
}

/** What a scenario makes its script from. */
export interface Setting {
  route: DrillRoute;
  drive: Drive;
  /** The route's earlier days. */
  history: Script[];
  random: Random;
}

/** Every tap comes up to a minute late, and children are tapped off at the academy one by one. */
export function tapsOf({ route: { dropOffs, pickUps }, drive, random }: Setting) {
  const { stops, positionAt } = drive;
  const tap = (type: NoticeType, stop: number, children: number[]): ScriptedTap => {
    const at = Math.round(stops[stop]! + random() * MINUTE);
    const road = Array.from({ length: 13 }, (_, step) => positionAt(at - step * 5 * SECOND));
    return { at, type, stop, children, road };
  };
  return [
    ...(dropOffs.length > 0 ? [tap('boarding', 0, dropOffs)] : []),
    ...dropOffs.map((child) => tap('alighting', child, [child])),
    ...pickUps.map((child) => tap('boarding', child, [child])),
    ...pickUps.map((child) => tap('arrival', stops.length - 1, [child])),
  ]
    .map((it, _, all) => {
      // Nobody is tapped off before they are tapped on.
      const boarding = all.find(({ children }) => children.includes(it.children[0]!))!;
      return boarding === it ? it : { ...it, at: Math.max(it.at, boarding.at + 1) };
    })
    .sort((a, b) => a.at - b.at);
}

/** A phone that makes these taps, and records until then. */
export function scriptOf(
  { route, drive, random }: Setting,
  taps: ScriptedTap[],
  until: number,
): Script {
  const departAt = route.dropOffs.length === 0 ? drive.stops[0] : undefined;
  const fixes = fixesOf(drive, departAt ?? taps[0]!.at, until, random);
  return { departAt, taps, fixes, forgotten: [], until };
}

export function properScript(setting: Setting, taps = tapsOf(setting)): Script {
  const end = taps.at(-1)!.at;
  return { ...scriptOf(setting, taps, end), emptyCheckAt: end + MINUTE, until: end + 3 * MINUTE };
}

const TRIPS_THAT_TEACH = 3;

/** Once the van is back at the academy, nobody can say where a child who is tapped off got off. */
function placedTapsOf({ taps }: Script) {
  const backAt = taps.find(({ type }) => type === 'arrival')?.at ?? Infinity;
  return taps.filter(({ type, at }) => type !== 'alighting' || at < backAt);
}

/**
 * How long the van takes between two stops; null if nothing is planned or learned. A plan holds
 * until three trips have made the leg, and with no plan one trip is enough.
 */
export function legOf({ route: { minutes }, history }: Setting, from: number, to: number) {
  const legs = history.map(placedTapsOf).flatMap((taps) => {
    const start = taps.findLast((it) => it.stop === from);
    const end = taps.find((it) => it.stop === to);
    return start && end ? Math.abs(end.at - start.at) : [];
  });
  if (minutes && legs.length < TRIPS_THAT_TEACH)
    return Math.abs(minutes[to]! - minutes[from]!) * MINUTE;
  return legs.sort((a, b) => a - b)[Math.floor(legs.length / 2)] ?? null;
}

/** The taps at a stop on the earlier trips that were recorded. */
export const recordedTapsAt = ({ history }: Setting, stop: number) =>
  history
    .filter(({ fixes }) => fixes.length > 0)
    .flatMap(placedTapsOf)
    .filter((tap) => tap.stop === stop);

export const isPlaceLearned = (setting: Setting, stop: number) =>
  recordedTapsAt(setting, stop).length >= TRIPS_THAT_TEACH;
