import type { Page } from '@playwright/test';
import { MINUTE } from '@pickup/core/seoul-time';
import {
  LOOP_TIMES,
  VANS,
  type InventedChild,
  type InventedVan,
} from '../apps/server/dev/trial/hanbit.ts';
import { addClasses, addVan } from '../apps/server/dev/trial/timetable.ts';
import { sweep } from '../apps/server/src/features/watchdog/sweep.ts';
import { boardPage } from './support/board-page.ts';
import { expect, test } from './support/test.ts';

interface Crew {
  van: InventedVan;
  page: Page;
  board: ReturnType<typeof boardPage>;
  heads: number;
}

const labelOf = ([first, ...others]: InventedChild[], action: string) =>
  others.length > 0
    ? `모두 ${action} (${others.length + 1}명)`
    : new RegExp(`^${first!.name}.* ${action}$`);

test('two vans drive three loops, with true head counts, true places and no alert', async ({
  server,
  academy,
  clock,
  signIn,
  openDevice,
}) => {
  test.slow();
  const classes = await addClasses(academy.admin.call, '2027-03-08');
  const expected: string[] = [];
  const crews: Crew[] = [];
  for (const van of VANS) {
    const chaperone = await academy.addStaff();
    await addVan(academy.admin.call, van, chaperone.id, classes);
    const page = await openDevice();
    await signIn(page, chaperone);
    crews.push({ van, page, board: boardPage(page), heads: 0 });
  }

  async function tap(
    crew: Crew,
    children: InventedChild[],
    action: '승차' | '하차',
    place: string,
  ) {
    if (children.length === 0) return;
    await crew.board.foot(labelOf(children, action)).click();
    await crew.board.untilSent();
    crew.heads += action === '승차' ? children.length : -children.length;
    await crew.board.expectHeads(crew.heads);
    expectNotices(children, `${place} ${action}했습니다.`);
  }

  function expectNotices(children: InventedChild[], words: string) {
    expected.push(
      ...children.flatMap(({ name, phones }) => phones.map((end) => `${end} ${name} ${words}`)),
    );
  }

  for (const leaving of [0, 1, 2]) {
    const goingHome = (children: InventedChild[]) =>
      children.filter((it) => it.classNumber === leaving);
    const comingIn = (children: InventedChild[]) =>
      children.filter((it) => it.classNumber === leaving + 1);
    await clock.set(`2027-03-09T${LOOP_TIMES[leaving]!}:00+09:00`);

    for (const crew of crews) {
      await crew.page.getByTestId(new RegExp(`^run-.*${leaving + 1}부 등원`)).click();
      await tap(
        crew,
        goingHome(crew.van.stops.flatMap(({ children }) => children)),
        '승차',
        '하원 차량에',
      );
    }
    for (const place of VANS[0]!.stops.keys()) {
      await clock.advance(2 * MINUTE);
      for (const crew of crews) {
        const { name, children } = crew.van.stops[place]!;
        await tap(crew, goingHome(children), '하차', `${name}에서`);
        await tap(crew, comingIn(children), '승차', `${name}에서 등원 차량에`);
      }
      await sweep(server.services);
    }
    for (const crew of crews) {
      await crew.board.allArrived(crew.heads);
      expectNotices(
        comingIn(crew.van.stops.flatMap(({ children }) => children)),
        '학원에 도착했습니다.',
      );
      crew.heads = 0;
      await crew.board.expectHeads(0);
      await crew.board.checkEmptyVan();
      await crew.board.button('뒤로').click();
    }
    await clock.advance(15 * MINUTE);
    await sweep(server.services);
  }

  // Siblings share a message.
  const told = () =>
    server.sent.flatMap(({ recipient, text, variables }) =>
      variables.student
        .split(', ')
        .map((name) => `${recipient.slice(-4)} ${name} ${/\d\d:\d\d (.*)/.exec(text)![1]!}`),
    );
  await expect.poll(() => told().sort()).toEqual(expected.sort());
  expect(await server.db.selectFrom('alert').select('kind').execute()).toEqual([]);
});
