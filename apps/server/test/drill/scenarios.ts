import { hash } from 'node:crypto';
import type { NoticeType } from '@pickup/core/runs/taps';
import type { AlertKind } from '@pickup/core/contract/alerts';
import { metresBetween, offsetBy, type Position } from '@pickup/core/geo';
import { POINT_INTERVAL } from '@pickup/core/points';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { Trace } from '../../src/replay/traces.ts';

/** A trip with its times in milliseconds since departure. */
interface Drive {
  stops: number[];
  positionAt: (time: number) => Position;
  seed: number;
}

/** What a phone does on one trip, and the one alert that should come of it, if any. */
export interface Script {
  /** Children are named by number. */
  taps: { at: number; type: NoticeType; children: number[] }[];
  fixes: (Position & { at: number })[];
  emptyCheckAt?: number;
  /** With `stays`, nobody accounts for the child, so the alert must not clear. */
  expected?: { kind: AlertKind; at: number; stays?: boolean };
  until: number;
}

export function driveOf({ fixes, arrivals }: Trace, seed: number): Drive {
  const start = arrivals[0]!.arrivedAt;
  return {
    seed,
    stops: arrivals.map(({ arrivedAt }) => arrivedAt - start),
    positionAt(time) {
      const { lat, lng } = fixes.findLast((fix) => fix.recordedAt <= start + time) ?? fixes[0]!;
      return { lat, lng };
    },
  };
}

const fixesUntil = (end: number, positionAt: Drive['positionAt']) =>
  Array.from({ length: Math.floor(end / POINT_INTERVAL) + 1 }, (_, index) => {
    const at = index * POINT_INTERVAL;
    return { at, ...positionAt(at) };
  });

const childrenOf = ({ stops }: Drive) => stops.slice(1).map((_, child) => child);

function runProperly({ stops, positionAt }: Drive, taps: Script['taps']): Script {
  const end = stops.at(-1)!;
  const fixes = fixesUntil(end, positionAt);
  return { taps, fixes, emptyCheckAt: end + 2 * MINUTE, until: end + 6 * MINUTE };
}

const toAcademy = (drive: Drive, forgotten = 0) =>
  runProperly(drive, [
    ...childrenOf(drive).map((child) => ({
      at: drive.stops[child]!,
      type: 'boarding' as const,
      children: [child],
    })),
    { at: drive.stops.at(-1)!, type: 'arrival', children: childrenOf(drive).slice(forgotten) },
  ]);

const goingHome = (drive: Drive) =>
  runProperly(drive, [
    { at: 0, type: 'boarding', children: childrenOf(drive) },
    ...childrenOf(drive).map((child) => ({
      at: drive.stops[child + 1]!,
      type: 'alighting' as const,
      children: [child],
    })),
  ]);

/** Halfway between the two middle stops. */
function midway({ stops }: Drive) {
  const next = Math.ceil((stops.length - 1) / 2);
  return (stops[next - 1]! + stops[next]!) / 2;
}

/** A halt put where the van was already waiting in traffic would be longer than it says. */
function atFullSpeed({ stops, positionAt }: Drive) {
  const covered = (time: number) =>
    metresBetween(positionAt(time - POINT_INTERVAL), positionAt(time + POINT_INTERVAL));
  const times = Array.from({ length: stops.at(-1)! / (5 * SECOND) }, (_, n) => n * 5 * SECOND);
  return times.reduce((fastest, time) => (covered(time) > covered(fastest) ? time : fastest));
}

/** The van halts, while its fixes scatter with a standard deviation of 30 m each way. */
function withStandstill(drive: Drive, minutes: number): Drive {
  const [from, length] = [atFullSpeed(drive), minutes * MINUTE];
  const draw = (key: string) =>
    (hash('sha1', `${drive.seed} ${key}`, 'buffer').readUInt32BE() + 1) / 2 ** 32;
  return {
    ...drive,
    stops: drive.stops.map((at) => (at > from ? at + length : at)),
    positionAt(time) {
      if (time < from) return drive.positionAt(time);
      if (time >= from + length) return drive.positionAt(time - length);
      const metres = 30 * Math.sqrt(-2 * Math.log(draw(`metres ${time}`)));
      const angle = 2 * Math.PI * draw(`angle ${time}`);
      return offsetBy(drive.positionAt(from), metres * Math.cos(angle), metres * Math.sin(angle));
    },
  };
}

/** A trip that nobody finishes, watched until a minute after its alert is due. */
const abandoned = (script: Pick<Script, 'taps' | 'fixes'>, kind: AlertKind, minutes: number) => {
  const at = script.taps.at(-1)!.at + minutes * MINUTE;
  return { ...script, expected: { kind, at, stays: true }, until: at + MINUTE };
};

const WALKING_SPEED = 1.3 / SECOND;

/** The last child is not tapped, and the phone is walked away so many minutes after parking. */
function leftParked(drive: Drive, minutes: number) {
  const parkedAt = drive.stops.at(-1)!;
  const fixes = fixesUntil(parkedAt + 21 * MINUTE, (time) => {
    const walked = Math.max(0, time - parkedAt - minutes * MINUTE) * WALKING_SPEED;
    return offsetBy(drive.positionAt(Math.min(time, parkedAt)), walked, 0);
  });
  return { taps: goingHome(drive).taps.slice(0, -1), fixes };
}

export const SCENARIOS: Record<string, (drive: Drive) => Script> = {
  'run properly, to the academy': toAcademy,
  'run properly, going home': goingHome,

  'a child left at the academy'(drive) {
    const end = drive.stops.at(-1)!;
    const fixes = fixesUntil(end + 4 * MINUTE, (time) => drive.positionAt(Math.min(time, end)));
    return abandoned({ taps: toAcademy(drive, 1).taps, fixes }, 'left_at_academy', 1);
  },

  'an 11-minute standstill': (drive) => ({
    ...goingHome(withStandstill(drive, 11)),
    expected: { kind: 'standing_still', at: atFullSpeed(drive) + 10 * MINUTE },
  }),

  'an 8-minute standstill': (drive) => goingHome(withStandstill(drive, 8)),

  'a dead phone'(drive) {
    const alive = ({ at }: { at: number }) => at <= midway(drive);
    const { taps, fixes } = goingHome(drive);
    return abandoned({ taps: taps.filter(alive), fixes: fixes.filter(alive) }, 'no_tap', 20);
  },

  'a phone carried home': (drive) => abandoned(leftParked(drive, 0), 'no_tap', 20),

  'a phone walked off after the alert'(drive) {
    const script = leftParked(drive, 11);
    const at = drive.stops.at(-1)! + 10 * MINUTE;
    return {
      ...script,
      expected: { kind: 'standing_still', at, stays: true },
      until: at + 6 * MINUTE,
    };
  },
};
