import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server.ts';
import { createKeyring, type Sealed } from './keyring.ts';
import { discardUnderOtherKeys, resealTable } from './sealed-rows.ts';
import { SEALED_TABLES } from './sealed-tables.ts';
import { newestKeyIds, newSecrets, withNewKey } from './secrets.ts';

const { db, close } = await startTestServer();
afterAll(close);

test('every table that holds a cipher is on the list', async () => {
  const { rows } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name like '%cipher%' and table_name <> 'sample'`.execute(
    db,
  );
  expect(rows.map(({ name }) => name).sort()).toEqual(SEALED_TABLES.map(({ name }) => name).sort());
});

test('any table is sealed again past its first batch, and can outlive its positions', async () => {
  const boundTo = ({ id }: { id: number }) => `sample:${id}`;
  const table = { name: 'sample', primaryKey: ['id'], boundTo, outlivesPosition: true };
  const before = newSecrets();
  const ids = Array.from({ length: 2500 }, (_, id) => id);
  const { seal } = createKeyring(before);
  const rows = ids.map((id) => {
    const { keyId, iv, cipher } = seal(Buffer.from(String(id)), boundTo({ id }));
    return sql`(${id}, ${keyId}, ${iv}, ${cipher})`;
  });
  await sql`create table sample (id int primary key, key_id text, iv bytea, cipher bytea)`.execute(
    db,
  );
  await sql`insert into sample values ${sql.join(rows)}`.execute(db);
  const stored = async () =>
    (await sql<Sealed & { id: number }>`select * from sample order by id`.execute(db)).rows;

  const after = withNewKey(before, 'location');
  await resealTable(db, table, createKeyring(after), newestKeyIds(after).location);
  const newKeyAlone = createKeyring({ ...after, location: [after.location[0]] });
  expect((await stored()).map((row) => Number(newKeyAlone.open(row, boundTo(row))))).toEqual(ids);

  await discardUnderOtherKeys(db, table, 'another');
  expect(await stored()).toEqual(ids.map((id) => ({ id, keyId: null, iv: null, cipher: null })));
});
