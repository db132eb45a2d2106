import { listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { createTimetable, listMissedEdits, listTimetables } from '@pickup/core/contract/timetables';
import { afterAll, expect, test } from 'vitest';
import { addImporter } from '../../../../test/importer.ts';
import { NEXT_MONDAY, NEXT_TERM, TODAY, VACATION } from '../../../../test/planning.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

const sheet = (...rows: string[]) =>
  ['보호자 연락처,이름,요일,등원 노선,등원 장소,등원 시각', ...rows].join('\n010-0000-1001,');

const FIRST = sheet('가,월,첫차,공원,14:10');

/** An academy that has imported one child, and then copied its timetable for later. */
async function plannedAhead(dates: typeof NEXT_TERM) {
  const director = await addImporter(server);
  const { call } = director.admin;
  await director.send(FIRST);
  await call(createTimetable, { body: { ...dates, copyOf: director.academy.timetableId } });
  const routesOn = (day: string) => call(listRoutes, { query: { day } });

  async function planOn(day: string) {
    const routes = await routesOn(day);
    return (await director.runsOn(day)).map((run, index) => ({
      departure: [run.departureTime, run.departureStated],
      stops: routes[index]!.stops,
      riders: run.riders.map((it) => `${it.stopName} ${it.plannedTime}`).sort(),
    }));
  }
  const missed = async () => (await call(listMissedEdits)).map(({ name }) => name);
  return { ...director, call, routesOn, planOn, missed };
}

test('an import’s new routes, stops and times reach the next term, and so does its undoing', async () => {
  const { call, send, undo, planOn, missed } = await plannedAhead(NEXT_TERM);
  const classCounts = async () => (await call(listTimetables)).map((it) => it.classes.length);
  const before = [await planOn(NEXT_TERM.fromDay), await classCounts()];

  const second = await send(
    sheet('가,월,첫차,공원,14:15', '나,월,첫차,역,14:05', '다,월,막차,학교,18:00'),
  );
  const now = await planOn(TODAY);
  expect(now.map(({ riders }) => riders)).toEqual([['공원 14:15', '역 14:05'], ['학교 18:00']]);
  expect(await planOn(NEXT_TERM.fromDay)).toEqual(now);
  expect(await missed()).toEqual([]);

  await undo(second);
  expect([await planOn(NEXT_TERM.fromDay), await classCounts()]).toEqual(before);
  expect(await missed()).toEqual([]);
});

test('a time that was planned otherwise stays, and is listed', async () => {
  const { send, planOn, missed } = await plannedAhead(NEXT_TERM);
  await send(sheet('가,월,첫차,공원,14:20'), { fromDay: NEXT_TERM.fromDay });
  const planned = await planOn(NEXT_TERM.fromDay);
  await send(sheet('가,월,첫차,공원,14:15'));
  expect(await planOn(NEXT_TERM.fromDay)).toEqual(planned);
  expect(await missed()).toEqual([expect.stringContaining('첫차')]);
});

test('confirming a departure leaves its route listed for the edit that it missed', async () => {
  const { call, send, routesOn, missed } = await plannedAhead(NEXT_TERM);
  await send(sheet('가,월,첫차,공원,14:20'), { fromDay: NEXT_TERM.fromDay });
  await send(sheet('가,월,첫차,공원,14:15'));
  const [route] = await routesOn(NEXT_TERM.fromDay);
  await call(updateRoute, { params: route!, body: { departureStated: true } });
  expect(await missed()).toHaveLength(1);
  await call(updateRoute, { params: route!, body: { departureTime: '14:00' } });
  expect(await missed()).toEqual([]);
});

test('a route that the next term has from its own file is not doubled', async () => {
  const { send, routesOn } = await plannedAhead(NEXT_TERM);
  const late = sheet('다,월,막차,학교,18:00');
  await send(late, { fromDay: NEXT_TERM.fromDay });
  await send(late);
  expect(await routesOn(NEXT_TERM.fromDay)).toHaveLength(2);
});

test('undoing a new term also takes it out of the vacation that follows', async () => {
  const { send, undo, planOn } = await plannedAhead(VACATION);
  const before = await planOn(VACATION.fromDay);
  const term = await send(sheet('가,월,첫차,역,14:10'), { fromDay: NEXT_MONDAY });
  expect(await planOn(VACATION.fromDay)).toMatchObject([{ riders: ['역 14:10'] }]);
  await undo(term);
  expect(await planOn(VACATION.fromDay)).toEqual(before);
});

test('confirming the term’s estimated departure leaves the vacation’s other one an estimate', async () => {
  const { call, send, routesOn } = await plannedAhead(VACATION);
  const { fromDay, toDay } = VACATION;
  await send(sheet('가,월,첫차,공원,14:20'), { fromDay, toDay });
  const [route] = await routesOn(TODAY);
  await call(updateRoute, { params: route!, body: { departureStated: true } });
  expect(await routesOn(fromDay)).toMatchObject([{ departureStated: false }]);
});
