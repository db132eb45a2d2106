import { withdrawEvent } from '@pickup/core/contract/sends';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy } from '../../../../test/academy.ts';
import { toldOf } from '../../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(MONDAY_AFTERNOON));
const academy = await addAcademy(server);

test('an alighting tapped before a correction cannot undo it', async () => {
  const van = await academy.addVan(['김민준']);
  await van.tap('boarding', van.students);
  server.clock.advance(5 * MINUTE);
  const [mistake] = await van.tap('alighting', van.students);
  server.clock.advance(10 * SECOND);
  await van.chaperone.call(withdrawEvent, { params: { id: mistake!.eventId! } });

  await expect(
    van.tap('alighting', van.students, { by: academy.admin, ageMs: 8 * SECOND }),
  ).rejects.toMatchObject({ code: 'stale_tap', status: 409 });
  expect((await van.board()).trip).toMatchObject({ state: 'active' });

  await van.tap('alighting', van.students);
  expect(await van.statuses()).toEqual(['alighted']);
});

test('taps go after the server’s clock has stepped back', async () => {
  const van = await academy.addVan(['김민준']);
  await van.tap('boarding', van.students);
  const [mistake] = await van.tap('alighting', van.students);
  await van.chaperone.call(withdrawEvent, { params: { id: mistake!.eventId! } });
  server.clock.advance(-2 * MINUTE);

  await van.tap('alighting', van.students, { ageMs: 3 * SECOND });
  expect(await van.statuses()).toEqual(['alighted']);
});

test('a child who changed vans on the road leaves the first without a message', async () => {
  const homeward = { direction: 'from_academy' } as const;
  const [first, second] = [await academy.addVan([], homeward), await academy.addVan([], homeward)];
  const child = await academy.addStudent({ name: '문서하' }, [first.route.id, second.route.id]);
  const told = () =>
    server.sent
      .filter(({ recipient }) => recipient === child.guardians[0]!.phone)
      .map(({ variables }) => variables.type);

  await first.tap('boarding', [child]);
  server.clock.advance(5 * MINUTE);
  await second.tap('boarding', [child]);
  await first.tap('alighting', [child]);
  expect((await first.board()).trip).toMatchObject({ state: 'ended' });

  server.clock.advance(5 * MINUTE);
  await second.tap('arrival', [child]);
  await expect.poll(told).toContain('arrival');
  expect(told()).toEqual(['boarding', 'boarding', 'arrival']);
});

async function childOfTwoVans() {
  const [first, second] = [await academy.addVan(), await academy.addVan()];
  const child = await academy.addStudent({ name: '문서하' }, [first.route.id, second.route.id]);
  return { first, second, child };
}

test('a late boarding counts, and has the last word, after a forgotten alighting elsewhere', async () => {
  const { first, second, child } = await childOfTwoVans();
  await first.tap('boarding', [child]);
  server.clock.advance(20 * MINUTE);
  await first.tap('alighting', [child]);

  await second.tap('boarding', [child], { ageMs: 10 * MINUTE });
  expect((await second.board()).van.headCount).toBe(1);
  expect((await toldOf(server, child)).at(-1)).toBe('늦게 전해 드립니다. 차량에 승차했습니다.');
});

test('a late ride is recorded in silence once the child has set out on another', async () => {
  const { first, second, child } = await childOfTwoVans();
  await second.tap('boarding', [child]);

  await first.tap('boarding', [child], { ageMs: 30 * MINUTE });
  await first.tap('arrival', [child], { ageMs: 20 * MINUTE });
  expect((await first.board()).students).toMatchObject([{ status: 'alighted' }]);

  await second.tap('alighting', [child]);
  expect(await toldOf(server, child)).toEqual(['차량에 승차했습니다.', '차량에서 하차했습니다.']);
});
