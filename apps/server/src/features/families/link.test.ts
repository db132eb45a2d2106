import { getBoard } from '@pickup/core/contract/board';
import { createException } from '@pickup/core/contract/exceptions';
import { revokeLinks } from '@pickup/core/contract/guardian-link';
import { closeTrip, withdrawEvent } from '@pickup/core/contract/sends';
import { deleteStudent, setLinkConsent } from '@pickup/core/contract/students';
import { koreanDay } from '@pickup/core/families/korean-day';
import { addDays, DAY, MINUTE, seoulDay } from '@pickup/core/seoul-time';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { addGuardianVan } from '../../../test/guardian-van.ts';
import { linkAmong, linkClient } from '../../../test/link-client.ts';
import { startTestServer } from '../../../test/server.ts';
import { linkFor, messageIdIn } from '../../access/guardian-link.ts';
import { createKeyring } from '../../crypto/keyring.ts';
import { newSecrets } from '../../crypto/secrets.ts';

const server = await startTestServer();
afterAll(server.close);

const DEAD = { code: 'not_found' };

/** 김민준 is on his way home, and his guardian has the link. */
async function onTheWay() {
  server.clock.set(`${addDays(seoulDay(server.clock.now()), 1)}T15:00:00+09:00`);
  const academy = await addAcademy(server);
  const van = await addGuardianVan(server, academy);
  const trip = await van.depart();
  await trip.driveTo(60);
  const today = seoulDay(server.clock.now());
  return { academy, van, trip, today, link: linkAmong(server, trip.notices, van.guardian) };
}
type Scene = Awaited<ReturnType<typeof onTheWay>>;

function closeForgotten({ van, trip }: Pick<Scene, 'van' | 'trip'>) {
  const children = van.students.map(({ id }) => ({ studentId: id, reason: '하차를 누르지 않음' }));
  return van.chaperone.call(closeTrip, { params: { id: trip.tripId }, body: { children } });
}

const textsTo = ({ phone }: { phone: string }) =>
  server.sent.filter(({ recipient }) => recipient === phone).map(({ text }) => text);

describe('the link', () => {
  test('goes only to a guardian who agreed, and is stored nowhere', async () => {
    const { van, link } = await onTheWay();
    await expect.poll(() => van.child.guardians.flatMap(textsTo)).toHaveLength(2);
    const [agreed, other] = van.child.guardians.flatMap(textsTo);
    expect(agreed).toContain(`${server.url}/ride#${link.token}`);
    expect(other).not.toContain('http');

    await link.view();
    const { rows } = await sql<{ rows: string }>`
      select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text as rows
      from pg_tables where schemaname = 'public'`.execute(server.db);
    expect(JSON.stringify(rows)).toContain(link.notice.id);
    expect(JSON.stringify(rows)).not.toContain(link.token.slice(-20));
  });

  test('cannot be altered, or made without the server’s key', async () => {
    const { link } = await onTheWay();
    const stranger = { ...server.services, keyring: createKeyring(newSecrets()) };
    await expect(linkClient(linkFor(stranger, link.notice.id)).view()).rejects.toMatchObject(DEAD);
    await expect(linkClient(`${link.page}#`).view()).rejects.toMatchObject(DEAD);
    await fc.assert(
      fc.property(fc.nat(43), fc.string({ unit: 'binary', maxLength: 2 }), (at, typed) => {
        const altered = link.token.slice(0, at) + typed + link.token.slice(at + 1);
        expect(messageIdIn(server.services, altered) !== null).toBe(altered === link.token);
      }),
    );
  });

  const consent = ({ academy, van }: Scene, granted: boolean) =>
    academy.admin.call(setLinkConsent, { body: { guardianIds: [van.guardian.id], granted } });
  const editGuardian = ({ van }: Scene, fields: object) =>
    server.db.updateTable('guardian').set(fields).where('id', '=', van.guardian.id).execute();

  const ENDINGS: Record<string, (scene: Scene) => Promise<unknown>> = {
    'seven days pass': async ({ link }) => {
      server.clock.advance(7 * DAY - 2 * MINUTE);
      await link.view();
      server.clock.advance(MINUTE);
    },
    'it is revoked': ({ academy, van }) => academy.admin.call(revokeLinks, { params: van.child }),
    'its boarding is withdrawn': ({ van, link }) =>
      van.chaperone.call(withdrawEvent, { params: { id: link.notice.eventId! } }),
    'consent is withdrawn': (scene) => consent(scene, false),
    'consent is withdrawn and given again': (scene) =>
      consent(scene, false).then(() => consent(scene, true)),
    'its guardian is removed': (scene) => editGuardian(scene, { removedAt: server.clock.now() }),
    'its guardian’s number is corrected': (scene) =>
      editGuardian(scene, { phone: '+821000009999' }),
    'its student is deleted': async ({ academy, van }) => {
      await van.tap('alighting', [van.child]);
      await academy.admin.call(deleteStudent, { params: van.child });
    },
  };

  test.for(Object.keys(ENDINGS))('is dead once %s', async (ending) => {
    const scene = await onTheWay();
    const { link, today } = scene;
    await link.view();
    await ENDINGS[ending]!(scene);
    await expect(link.view()).rejects.toMatchObject(DEAD);
    await expect(link.ask('absence', { days: [today], absent: true })).rejects.toMatchObject(DEAD);
    await expect(link.ask('approach', {})).rejects.toMatchObject(DEAD);
  });

  test('is revoked only by its own academy, and the next boarding brings a new one', async () => {
    const { academy, van, link } = await onTheWay();
    const { admin: outsider } = await addAcademy(server);
    await expect(outsider.call(revokeLinks, { params: van.child })).rejects.toMatchObject(DEAD);
    await link.view();

    await academy.admin.call(revokeLinks, { params: van.child });
    await van.tap('alighting', [van.child]);
    const next = linkAmong(server, await van.tap('boarding', [van.child]), van.guardian);
    expect(await next.view()).toMatchObject({ student: '김민준' });
  });

  test('logs each opening, and a page left open every ten minutes', async () => {
    const { van, trip, link } = await onTheWay();
    await link.view();
    await link.view();
    await link.ask('view?refresh');
    server.clock.advance(11 * MINUTE);
    await link.ask('view?refresh');
    const entries = await server.db
      .selectFrom('auditEntry')
      .select(['action', 'subjectId', 'detail'])
      .where('actorId', '=', van.guardian.id)
      .execute();
    const entry = { action: 'link_viewed', subjectId: trip.tripId, detail: 'position' };
    expect(entries).toEqual([entry, entry, entry]);
  });

  test('answers 120 requests a minute', async () => {
    const { link } = await onTheWay();
    for (let request = 0; request < 120; request++) {
      await expect(link.ask('approach', {})).rejects.toMatchObject({ code: 'bad_input' });
    }
    await expect(link.view()).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('the van', () => {
  test('shows from this child’s boarding to their leaving, with no one else’s name or stop', async () => {
    const van = await addGuardianVan(server, await addAcademy(server), 'to_academy');
    const trip = await van.depart();
    await trip.driveTo(200);
    const link = linkAmong(server, await van.tap('boarding', [van.child]), van.guardian);
    expect((await link.view()).van).toBe('no_fix_yet');

    const home = await onTheWay();
    await home.trip.driveTo(420);
    const riding = await home.link.view();
    expect(riding.ride).toMatchObject({ from: '한빛영어', to: '푸른아파트 정문', end: null });
    expect(JSON.stringify(riding).match(/"lat"/g)).toHaveLength(1);
    expect(JSON.stringify(riding)).not.toMatch(/이서연|박서준|은행|호수|김바다|\+82/);

    expect(await home.trip.driveTo(840)).toMatchObject({ state: 'active' });
    expect(await home.link.view()).toMatchObject({
      van: 'ride_over',
      ride: { end: { type: 'alighting' } },
    });
  });

  test('shows at once on a ride that began the trip', async () => {
    const van = await addGuardianVan(server, await addAcademy(server));
    const trip = await van.depart();
    await trip.driveTo(1);
    const link = linkAmong(server, trip.notices, van.guardian);
    expect((await link.view()).van).toHaveProperty('lat');
  });

  test('stays hidden from an old link when the child boards again', async () => {
    const { van, trip, link } = await onTheWay();
    await van.tap('alighting', [van.child]);
    await van.tap('boarding', [van.child]);
    await trip.driveTo(120);
    expect((await link.view()).van).toBe('ride_over');
  });

  test('shows again when a mistaken alighting is withdrawn', async () => {
    const { van, link } = await onTheWay();
    const [mistake] = await van.tap('alighting', [van.child]);
    await van.chaperone.call(withdrawEvent, { params: { id: mistake!.eventId! } });
    expect((await link.view()).van).toHaveProperty('lat');
  });

  test('shows for 90 minutes at most, and closing the forgotten trip invents no time', async () => {
    const { van, trip, link } = await onTheWay();
    server.clock.advance(88 * MINUTE);
    expect((await link.view()).van).toHaveProperty('lat');
    server.clock.advance(2 * MINUTE);
    expect((await link.view()).van).toBe('too_long');

    await closeForgotten({ van, trip });
    expect((await link.view()).ride).toMatchObject({ to: null, end: { at: null } });
  });
});

test('a ride on a trip left open for days ends when that trip is closed', async () => {
  const { van, trip } = await onTheWay();
  await van.tap('alighting', [van.child]);
  const link = linkAmong(server, await van.tap('boarding', [van.child]), van.guardian);
  server.clock.advance(3 * DAY);
  await closeForgotten({ van, trip });
  expect((await link.view()).van).toBe('ride_over');
});

describe('an absence', () => {
  const countConfirmations = async ({ van }: Scene) => {
    const sent = await server.db
      .selectFrom('message')
      .select('id')
      .where('studentId', '=', van.child.id)
      .where('type', 'in', ['absence', 'absence_undone'])
      .execute();
    return sent.length;
  };

  test('reaches the card at once as the guardian’s word, tells every guardian, and can be undone', async () => {
    const { academy, van, trip, link, today } = await onTheWay();
    await trip.driveTo(1000);
    const days = [addDays(today, 1), addDays(today, 3)];
    const announced: unknown[] = [];
    server.services.changes.subscribe(academy.id, (change) => announced.push(change));
    const card = async () => {
      const { students } = await van.chaperone.call(getBoard, { params: van.route });
      return students.find(({ id }) => id === van.child.id);
    };
    const toldOf = (text: string) =>
      van.child.guardians.map(
        (guardian) => textsTo(guardian).filter((it) => it.includes(text)).length,
      );

    const view = await link.ask('absence', { days, absent: true });
    expect(view.days.filter(({ state }) => state === 'absent').map(({ day }) => day)).toEqual(days);
    await expect
      .poll(() => announced)
      .toContainEqual(expect.objectContaining({ routeId: van.route.id }));
    await expect.poll(() => toldOf(days.map(koreanDay).join(', '))).toEqual([1, 1]);

    server.clock.advance(DAY);
    expect(await card()).toMatchObject({
      expectedToday: false,
      exceptions: [{ kind: 'absence', source: 'guardian', createdByName: '김하늘' }],
    });

    const undone = await link.ask('absence', { days: [days[0]], absent: false });
    expect(undone.days.filter(({ state }) => state === 'absent')).toMatchObject([{ day: days[1] }]);
    expect(await card()).toMatchObject({ expectedToday: true, exceptions: [] });
    await expect.poll(() => toldOf(koreanDay(days[0]!))).toEqual([2, 2]);
  });

  test('said five times at once is confirmed once', async () => {
    const scene = await onTheWay();
    const say = () => scene.link.ask('absence', { days: [addDays(scene.today, 1)], absent: true });
    await Promise.all(Array.from({ length: 5 }, say));
    expect(await countConfirmations(scene)).toBe(2);
  });

  test('that the academy recorded is not the guardian’s to undo', async () => {
    const scene = await onTheWay();
    const { academy, van, link } = scene;
    const day = addDays(scene.today, 1);
    await academy.admin.call(createException, {
      body: { kind: 'absence', studentId: van.child.id, fromDay: day, toDay: day },
    });
    const { days } = await link.ask('absence', { days: [day], absent: false });
    expect(days[1]).toMatchObject({ day, state: 'excused' });
    expect(await countConfirmations(scene)).toBe(0);
  });

  test('is refused whole for a day past, ridden or far ahead, and after ten changes in a day', async () => {
    const scene = await onTheWay();
    const { link, today } = scene;
    const say = (days: string[], absent = true) => link.ask('absence', { days, absent });
    for (const day of [addDays(today, -1), addDays(today, 14)]) {
      await expect(say([today, day])).rejects.toMatchObject({ code: 'not_a_ride_day' });
    }
    await expect(say(['2027-02-30'])).rejects.toMatchObject({ code: 'bad_input' });

    await expect(say([today])).rejects.toMatchObject({ code: 'too_late_to_change' });

    const tomorrow = [addDays(today, 1)];
    for (let change = 0; change < 10; change++) await say(tomorrow, change % 2 === 0);
    await expect(say(tomorrow)).rejects.toMatchObject({ code: 'too_many_absence_changes' });
    expect(await countConfirmations(scene)).toBe(20);
  });
});
