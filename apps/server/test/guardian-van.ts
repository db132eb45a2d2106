import type { Direction } from '@pickup/core/contract/roster-entities';
import { uploadPoints } from '@pickup/core/contract/trips';
import { DAY, SECOND } from '@pickup/core/seoul-time';
import { simulateTrip, type Waypoint } from '../../../packages/core/test/simulated-trip.ts';
import type { TestAcademy } from './academy.ts';
import type { TestServer } from './server.ts';

/**
 * Going home, the van passes across the road from 김민준's stop at 105 s, drops 이서연 at 405 s,
 * comes back to him at 735 s, and drops 박서준 at 945 s.
 */
export const WAY_HOME = [
  { stop: 'academy', east: 0, north: 0, halt: 30 },
  { stop: '은행 사거리', east: 3000, north: 0, halt: 30 },
  { stop: '푸른아파트 정문', east: 600, north: 20, halt: 30 },
  { stop: '호수공원', east: 600, north: 1460, halt: 30 },
] satisfies Waypoint[];

/** A van of three children. Of 김민준's two guardians, the first has agreed to the link. */
export async function addGuardianVan(
  server: TestServer,
  academy: TestAcademy,
  direction: Direction | null = 'from_academy',
) {
  const agreed = { name: '김하늘', linkConsentAt: server.clock.now() };
  const van = await academy.addVan(
    [
      { name: '이서연', stopName: '은행 사거리' },
      { name: '김민준', stopName: '푸른아파트 정문', guardians: [agreed, { name: '김바다' }] },
      { name: '박서준', stopName: '호수공원' },
    ],
    { direction },
  );
  const inbound = direction === 'to_academy';

  const tapAt = (stop: string) => {
    if (stop === 'academy') return van.tap(inbound ? 'arrival' : 'boarding', van.students);
    const child = van.students[WAY_HOME.findIndex((point) => point.stop === stop) - 1];
    return van.tap(inbound ? 'boarding' : 'alighting', [child]);
  };

  /**
   * Makes the first tap. `driveTo` then replays the trip through the API, moving the clock, and
   * taps at every stop but the `forgotten` one.
   */
  async function depart(forgotten?: string) {
    const start = server.clock.now().getTime();
    const { fixes, taps } = simulateTrip(inbound ? WAY_HOME.toReversed() : WAY_HOME, start);
    const notices = await tapAt(taps.shift()!.stop);
    const tripId = notices[0]!.tripId!;

    async function driveTo(seconds: number) {
      const until = start + seconds * SECOND;
      while (taps[0] && taps[0].at <= until) {
        server.clock.set(new Date(taps[0].at));
        const { stop } = taps.shift()!;
        if (stop !== forgotten) notices.push(...(await tapAt(stop)));
      }
      server.clock.set(new Date(until));
      const due = fixes.splice(0, fixes.filter(({ recordedAt }) => recordedAt <= until).length);
      const points = due.map((fix) => ({
        ...fix,
        recordedAt: new Date(fix.recordedAt).toISOString(),
      }));
      const body = { sentAt: server.clock.now().toISOString(), points };
      return van.chaperone.call(uploadPoints, { params: { id: tripId }, body });
    }
    return { start, tripId, notices, driveTo };
  }

  async function driveADay() {
    const { start, driveTo, notices } = await depart();
    await driveTo(1000);
    server.clock.set(new Date(start + DAY));
    return notices;
  }

  /** Resolves to the last trip's notices. */
  const driveThreeDays = () => driveADay().then(driveADay).then(driveADay);

  const child = van.students[1]!;
  return { ...van, child, guardian: child.guardians[0]!, depart, driveThreeDays };
}
