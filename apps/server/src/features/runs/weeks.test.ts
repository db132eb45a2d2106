import { createException } from '@pickup/core/contract/exceptions';
import type { Notice } from '@pickup/core/contract/notice';
import { getSafetyRecord } from '@pickup/core/contract/safety';
import { closeTrip, NEVER_BOARDED, withdrawEvent } from '@pickup/core/contract/sends';
import { getToday } from '@pickup/core/contract/today';
import { addDays, MINUTE, seoulDay, seoulMoment, weekdayOf } from '@pickup/core/seoul-time';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { linkAmong } from '../../../test/link-client.ts';
import { addVehicle, STOPS } from '../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';

const server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '1000' } });
const { clock } = server;
afterAll(server.close);

const WEEKDAYS = [
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5],
  [1, 3, 5],
  [2, 4],
];

const loop = fc.constantFrom(0, 1);
const child = fc.constantFrom(0, 1, 2, 3);
const tap = fc.record({
  kind: fc.constantFrom('boarding', 'boarding', 'alighting', 'arrival', 'no_show'),
  loop,
  children: fc.subarray([0, 1, 2, 3], { minLength: 1 }),
  onBothPhones: fc.boolean(),
});
const step = fc.oneof(
  { arbitrary: tap, weight: 6 },
  { arbitrary: fc.record({ kind: fc.constant('correction'), loop, child }), weight: 3 },
  fc.record({ kind: fc.constantFrom('absence', 'other stop'), loop, child }),
  {
    arbitrary: fc.record({
      kind: fc.constantFrom('pause', 'next night', 'next day'),
      rode: fc.boolean(),
    }),
    weight: 2,
  },
);
type Step = typeof step extends fc.Arbitrary<infer It> ? It : never;

const today = () => seoulDay(clock.now());

/** One van with two loops, and a model that knows only the notice of each tap that stands. */
async function beginWeek() {
  clock.set(MONDAY_AFTERNOON);
  const academy = await addAcademy(server);
  const { admin } = academy;
  const vehicle = await addVehicle(academy);
  const loops = [await vehicle.addLoop([]), await vehicle.addLoop([])];
  const students: Awaited<ReturnType<typeof academy.addStudent>>[] = [];
  for (const [index, weekdays] of WEEKDAYS.entries()) {
    const direction = index % 2 ? 'to_academy' : 'from_academy';
    const guardians = [{ linkConsentAt: clock.now() }];
    const plan = {
      name: `학생${index}`,
      stopName: STOPS[index % 3],
      weekdays,
      direction,
      guardians,
    } as const;
    students.push(
      await academy.addStudent(
        plan,
        loops.map(({ route }) => route.id),
      ),
    );
  }
  const taps = loops.map(() => students.map((): Notice[] => []));
  const said = new Set<string>();
  const isAboard = (loop: number, child: number) => taps[loop]![child]!.at(-1)?.type === 'boarding';

  async function send({
    kind,
    loop,
    children,
    onBothPhones,
  }: Extract<Step, { children: unknown }>) {
    const phones = onBothPhones ? [loops[loop]!.chaperone, admin] : [admin];
    const answers = phones.map((by) =>
      loops[loop]!.tap(
        kind,
        children.map((it) => students[it]),
        { by },
      ).catch((error: unknown) => {
        expect(error).toMatchObject({ status: 409 });
        return [];
      }),
    );
    const notices = (await Promise.all(answers)).flat();
    for (const child of children) {
      const own = notices.filter(({ studentId }) => studentId === students[child]!.id);
      if (kind === 'no_show') expect(own.length).toBeLessThan(isAboard(loop, child) ? 1 : 2);
      else expect(own).toHaveLength(isAboard(loop, child) === (kind === 'boarding') ? 0 : 1);
      taps[loop]![child]!.push(...own);
    }
  }

  async function correct(loop: number, child: number) {
    const last = taps[loop]![child]!.at(-1);
    if (!last || seoulDay(last.occurredAt) !== today()) return;
    await admin.call(withdrawEvent, { params: { id: last.eventId! } });
    taps[loop]![child]!.pop();
  }

  async function beginNextDay(time: string, rode: boolean) {
    clock.set(seoulMoment(addDays(today(), 1), time));
    const reason = rode ? '하차를 누르지 못함' : NEVER_BOARDED.ko;
    const children = students.map(({ id }) => ({ studentId: id, reason }));
    for (const params of (await loops[0]!.board()).van.activeTrips) {
      await admin.call(closeTrip, { params, body: { children } });
    }
    for (const history of taps.flat()) history.length = 0;
  }

  async function take(step: Step) {
    clock.advance(2 * MINUTE);
    if ('children' in step) return send(step);
    if ('rode' in step) {
      if (step.kind === 'pause') clock.advance(40 * MINUTE);
      else await beginNextDay(step.kind === 'next day' ? '15:00' : '23:53', step.rode);
      return;
    }
    if (step.kind === 'correction') return correct(step.loop, step.child);
    const [day, studentId, routeId] = [
      today(),
      students[step.child]!.id,
      loops[step.loop]!.route.id,
    ];
    const body =
      step.kind === 'absence'
        ? ({ kind: 'absence', studentId, routeId, fromDay: day, toDay: day } as const)
        : ({ kind: 'other_ride', studentId, routeId, day, stopName: '할머니 댁' } as const);
    await admin.call(createException, { body });
    said.add([step.kind, day, step.loop, step.child].join());
  }

  function modelOf(loop: number, child: number) {
    const has = (kind: string) => said.has([kind, today(), loop, child].join());
    const ofToday = taps[loop]![child]!.filter(
      ({ occurredAt }) => seoulDay(occurredAt) === today(),
    );
    const gotOff = ['alighting', 'arrival'].includes(ofToday.at(-1)?.type ?? '');
    const rides = WEEKDAYS[child]!.includes(weekdayOf(today())) || has('other stop');
    return {
      status: isAboard(loop, child) ? 'aboard' : gotOff ? 'alighted' : 'waiting',
      ...(ofToday.length === 0 && { expectedToday: rides && !has('absence') }),
    };
  }

  async function expectAgreement() {
    const query = { quarter: '2027-Q1', vehicleId: vehicle.id };
    const [{ runs }, { lines }] = await Promise.all([
      admin.call(getToday),
      admin.call(getSafetyRecord, { query }),
    ]);
    const headCount = students.filter(
      (_, child) => isAboard(0, child) || isAboard(1, child),
    ).length;
    if (headCount > 0) expect(lines.some(({ trip }) => trip?.endedAt === null)).toBe(true);

    for (const [loop, { route, board }] of loops.entries()) {
      const { van, students: riders } = await board();
      const run = runs.find((it) => it.route.id === route.id)!;
      expect([van.headCount, run.van.headCount]).toEqual([headCount, headCount]);
      for (const [child, { id, guardians }] of students.entries()) {
        const model = modelOf(loop, child);
        expect(riders[child]).toMatchObject(model);
        const standing = run.seats.find(({ studentId }) => studentId === id)?.standing;
        expect(standing === 'aboard' || standing === 'alighted' ? standing : 'waiting').toBe(
          model.status,
        );

        const boarding = taps[loop]![child]!.findLast(({ type }) => type === 'boarding');
        if (!boarding) continue;
        const { ride } = await linkAmong(server, [boarding], guardians[0]!).view();
        expect(ride.end === null).toBe(isAboard(loop, child));
        expect(
          lines.find(({ trip }) => trip?.id === boarding.tripId)?.trip?.studentCount,
        ).toBeGreaterThan(0);
      }
    }
  }

  return { take, expectAgreement };
}

test('through random weeks, the board, Today, the link and the record agree on who is where', async () => {
  const agree = fc.property(fc.array(step, { minLength: 50, maxLength: 70 }), async (steps) => {
    const week = await beginWeek();
    for (const step of steps) {
      await week.take(step);
      await week.expectAgreement();
    }
  });
  await fc.assert(agree, { numRuns: Number(process.env.WEEKS ?? 3), endOnFailure: true });
}, 0);
