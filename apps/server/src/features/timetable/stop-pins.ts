import { found } from '@pickup/core/api-error';
import {
  createStop,
  listStops,
  updateStop,
  type Stop,
  type StopChange,
} from '@pickup/core/contract/stops';
import type { Position } from '@pickup/core/geo';
import { sql, type Selectable } from 'kysely';
import type { Keyring } from '../../crypto/keyring.ts';
import { openPin, sealPin } from '../../crypto/pin-cipher.ts';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Tables } from '../../db/tables.ts';
import type { Feature } from '../../http/feature.ts';

type StopRow = Selectable<Tables['stop']>;

const UNPINNED = { keyId: null, iv: null, cipher: null };

function stopOf(keyring: Keyring, { keyId, iv, cipher, ...stop }: StopRow): Stop {
  const pin = keyId && iv && cipher ? openPin(keyring, { ...stop, keyId, iv, cipher }) : null;
  return { id: stop.id, name: stop.name, pin };
}

/** Where these stops are pinned, by their ids. A stop with no pin is left out. */
export async function pinnedPositions(
  db: Db,
  keyring: Keyring,
  stopIds: readonly string[],
): Promise<Map<string, Position>> {
  const rows = await db
    .selectFrom('stop')
    .selectAll()
    .where(sql<boolean>`id = any(${stopIds})`)
    .execute();
  const stops = rows.map((row) => stopOf(keyring, row));
  return new Map(stops.flatMap(({ id, pin }) => (pin ? [[id, pin]] : [])));
}

async function changeStop(
  db: Db,
  keyring: Keyring,
  stop: StopRow,
  { name = stop.name, pin }: StopChange,
): Promise<Stop> {
  const sealed = pin ? sealPin(keyring, stop, pin) : UNPINNED;
  const changed = await db
    .updateTable('stop')
    .set(pin === undefined ? { name } : { name, ...sealed })
    .where('id', '=', stop.id)
    .returningAll()
    .executeTakeFirst();
  await sql`
    update day_exception set stop_name = ${name}
    where stop_name = ${stop.name}
      and (route_id, visit_id) in (select route_id, id from visit where stop_id = ${stop.id})
  `.execute(db);
  return stopOf(keyring, found(changed));
}

export const serveStops: Feature = (api, { keyring }) => {
  api.serve(listStops, async ({ inAcademy }) => {
    const rows = await inAcademy((db) =>
      db.selectFrom('stop').selectAll().orderBy('name').orderBy('id').execute(),
    );
    return rows.map((row) => stopOf(keyring, row));
  });

  api.serve(createStop, ({ body, inAcademy }) =>
    inAcademy(async (db) => {
      const adding = db.insertInto('stop').values({ name: body.name }).returningAll();
      return changeStop(db, keyring, await adding.executeTakeFirstOrThrow(), body);
    }),
  );

  api.serve(updateStop, ({ params, body, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      const stop = db.selectFrom('stop').selectAll().where('id', '=', params.id);
      return changeStop(db, keyring, found(await stop.executeTakeFirst()), body);
    }),
  );
};
