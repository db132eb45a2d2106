import { logIn } from '@pickup/core/contract/accounts';
import { API_PREFIX } from '@pickup/core/contract/endpoint';
import ky from 'ky';
import { sql } from 'kysely';
import type { Db } from '../src/db/database.ts';
import { packageFile } from '../src/package-file.ts';
import type { TestServer } from './server.ts';

/** Has a folder for each release, with a backup of an invented academy and what it must show. */
export const STORED_RELEASES = packageFile('apps/server/test/fixtures');

export const DIRECTOR = { email: 'director@example.com', password: 'stored-release-2027' };

export interface Contents {
  rowCounts: Record<string, number>;
  /** The director's answer from each path of the API. */
  answers: Record<string, unknown>;
}

export async function rowCountsOf(db: Db): Promise<Contents['rowCounts']> {
  const counts: Contents['rowCounts'] = {};
  for (const { schema, name, isView } of await db.introspection.getTables()) {
    if (schema !== 'public' || isView) continue;
    counts[name] = (await sql`select from ${sql.id(name)}`.execute(db)).rows.length;
  }
  return counts;
}

export async function answersOf(server: TestServer, paths: string[]): Promise<Contents['answers']> {
  const { accessToken } = await server.call(logIn, { body: DIRECTOR });
  const headers = { authorization: `Bearer ${accessToken}` };
  const answers: Contents['answers'] = {};
  for (const path of paths)
    answers[path] = await ky(server.url + API_PREFIX + path, { headers }).json();
  return answers;
}
