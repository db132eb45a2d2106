import { OperatorError } from '../operator-error.ts';
import { openConnection, type Connection } from './connection.ts';
import { OLDEST_POSTGRES } from './postgres-programs.ts';

async function ask({ query }: Connection, question: string): Promise<unknown> {
  const { rows } = await query(question);
  const [row = {}] = rows as object[];
  return Object.values(row)[0];
}

/** One value, over a connection of its own. */
export async function askDatabase(url: string, question: string): Promise<unknown> {
  await using connection = await openConnection(url);
  return await ask(connection, question);
}

/** Refuses a database that does not answer or does not suit, and returns its major version. */
export async function checkDatabase(url: string): Promise<number> {
  await using connection = await openConnection(url);
  const major = Math.floor(Number(await ask(connection, 'show server_version_num')) / 10_000);
  if (major < OLDEST_POSTGRES) {
    throw new OperatorError(`This needs PostgreSQL ${OLDEST_POSTGRES} or later, not ${major}.`);
  }
  if ((await ask(connection, 'show server_encoding')) !== 'UTF8') {
    throw new OperatorError("The database's encoding must be UTF8.");
  }
  await using another = await openConnection(url);
  if (!(await hasOwnSession(connection, another))) {
    throw new OperatorError('The pooler in front of the database must be in session mode.');
  }
  return major;
}

/** In any other mode, a pooler moves a connection between sessions or lends its session to another. */
async function hasOwnSession(connection: Connection, another: Connection): Promise<boolean> {
  const sessionOf = (it: Connection): Promise<unknown> => ask(it, 'select pg_backend_pid()');
  const session = await sessionOf(connection);
  return (await sessionOf(connection)) === session && (await sessionOf(another)) !== session;
}
