import { hash } from 'node:crypto';
import { offsetBy, type Position } from '@pickup/core/geo';
import { POINT_INTERVAL } from '@pickup/core/points';
import { SECOND } from '@pickup/core/seoul-time';
import type { Trace } from '../../src/replay/traces.ts';

/** Where a van really is, by milliseconds since its departure time. */
export interface Drive {
  /** When it is at each stop. The first and the last are the academy. */
  stops: number[];
  positionAt: (time: number) => Position;
}

/** Gives numbers above 0 and below 1. */
export type Random = () => number;

export function randomFrom(seed: string): Random {
  let draws = 0;
  return () => (hash('sha1', `${seed} ${draws++}`, 'buffer').readUInt32BE() + 0.5) / 2 ** 32;
}

export const anyOf = <Item>(items: readonly Item[], random: Random) =>
  items[Math.floor(random() * items.length)];

export function driveOf({ fixes, arrivals }: Trace): Drive {
  const start = arrivals[0]!.arrivedAt;
  return {
    stops: arrivals.map(({ arrivedAt }) => arrivedAt - start),
    positionAt(time) {
      const { lat, lng } = fixes.findLast((fix) => fix.recordedAt <= start + time) ?? fixes[0]!;
      return { lat, lng };
    },
  };
}

/** The drive breaks off at `from`, does something else for a while, and goes on. */
function interrupted(
  drive: Drive,
  from: number,
  length: number,
  meanwhile: Drive['positionAt'],
): Drive {
  return {
    stops: drive.stops.map((at) => (at >= from ? at + length : at)),
    positionAt(time) {
      if (time < from) return drive.positionAt(time);
      return time < from + length ? meanwhile(time - from) : drive.positionAt(time - length);
    },
  };
}

export const withHalt = (drive: Drive, from: number, length: number) =>
  interrupted(drive, from, length, () => drive.positionAt(from));

const DRIVING_SPEED = 8 / SECOND;
const WALKING_SPEED = 1.3 / SECOND;

/** On its way to a stop, the van drives once round a wide circle. */
export function withDetour(drive: Drive, stop: number, length: number): Drive {
  const from = (drive.stops[stop - 1]! + drive.stops[stop]!) / 2;
  const radius = (DRIVING_SPEED * length) / (2 * Math.PI);
  return interrupted(drive, from, length, (time) => {
    const angle = (2 * Math.PI * time) / length;
    return offsetBy(
      drive.positionAt(from),
      radius * Math.sin(angle),
      radius * (1 - Math.cos(angle)),
    );
  });
}

/** The van makes the next stop first, turns back for this one, and drives on. */
export function withSwap(drive: Drive, stop: number): Drive {
  const turn = drive.stops[stop + 1]!;
  const leg = turn - drive.stops[stop]!;
  const swapped = interrupted(drive, turn, 2 * leg, (time) =>
    drive.positionAt(turn - leg + Math.abs(time - leg)),
  );
  return { ...swapped, stops: swapped.stops.with(stop, turn + leg).with(stop + 1, turn) };
}

/** Traffic costs the van so much time, spread over the whole route. */
export function slowedBy({ stops, positionAt }: Drive, lost: number): Drive {
  const factor = 1 + lost / stops.at(-1)!;
  return { stops: stops.map((at) => at * factor), positionAt: (time) => positionAt(time / factor) };
}

/** From then on it is the phone alone that moves. */
export const walkedOff = (drive: Drive, from: number): Drive =>
  interrupted(drive, from, Infinity, (time) =>
    offsetBy(drive.positionAt(from), time * WALKING_SPEED, 0),
  );

/**
 * What a phone makes of a drive: a fix every 30 s, scattered with a standard deviation of 20 m each
 * way. One in 25 begins a jump of 200 to 900 m, which lasts up to three fixes and admits no error.
 */
export function fixesOf({ positionAt }: Drive, from: number, until: number, random: Random) {
  const fixes: (Position & { at: number })[] = [];
  let jumpsLeft = 0;
  for (let at = from; at <= until; at += POINT_INTERVAL) {
    if (jumpsLeft <= 0 && random() < 1 / 25) jumpsLeft = Math.ceil(3 * random());
    const metres = jumpsLeft-- > 0 ? 200 + 700 * random() : 20 * Math.sqrt(-2 * Math.log(random()));
    const angle = 2 * Math.PI * random();
    fixes.push({
      at,
      ...offsetBy(positionAt(at), metres * Math.cos(angle), metres * Math.sin(angle)),
    });
  }
  return fixes;
}
