import { X509Certificate } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { DAY, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { openPosition } from '../crypto/position-cipher.ts';
import { askDatabase } from '../db/check-database.ts';
import { answeredWithin } from '../db/unavailable.ts';
import { loadDispatcher } from '../features/messages/delivery/load-dispatcher.ts';
import {
  deliveryLag,
  MAX_DELIVERY_LAG,
  proveStorage,
  waitingMessages,
} from '../features/operations/index.ts';
import { MAX_WATCHDOG_LAG, watchdogLag } from '../features/watchdog/index.ts';
import { readCertificate } from '../http/certificate.ts';
import { requireEncryptedTraffic } from '../http/tls.ts';
import { CHANNEL_CONNECTION } from '../live/channel.ts';
import { openMailTransport } from '../mail-transport.ts';
import { reasonOf } from '../operator-error.ts';
import { secretsFileOf, type Settings } from '../settings.ts';
import { hasDatabase, openSite, reachPostgres, type Site } from './site.ts';

interface Result {
  verdict: 'ok' | 'warning' | 'FAULT';
  text: string;
}

type Finding = Result & { subject: string };

const ok = (text: string): Result => ({ verdict: 'ok', text });
const warning = (text: string): Result => ({ verdict: 'warning', text });
const fault = (error: unknown): Result => ({ verdict: 'FAULT', text: reasonOf(error) });

/** Long enough to start the private PostgreSQL. */
const POSTGRES_WAIT = 20 * SECOND;

/** Everything that `doctor` looks at. One fault does not hide the next. */
export async function* examine(settings: Settings): AsyncGenerator<Finding> {
  yield* findings(settings, { tls, gateway, mail, disk });
  if (!hasDatabase(settings)) {
    yield {
      subject: 'database',
      ...warning(`none yet in ${settings.DATA_DIR}; "serve" makes one`),
    };
    return;
  }
  try {
    await using opened = new AsyncDisposableStack();
    opened.use(await answeredWithin(POSTGRES_WAIT, reachPostgres(settings)));
    const site = opened.use(await openSite(settings));
    yield* findings(site, { database, storage, clock, keys, watchdog, messages });
  } catch (error) {
    yield { subject: 'database', ...fault(error) };
  }
}

async function* findings<Input>(
  input: Input,
  checks: Record<string, (input: Input) => Promise<Result>>,
): AsyncGenerator<Finding> {
  for (const [subject, check] of Object.entries(checks)) {
    yield { subject, ...(await check(input).catch(fault)) };
  }
}

async function tls(settings: Settings): Promise<Result> {
  requireEncryptedTraffic(settings);
  const own = await readCertificate(settings);
  if (own) {
    const days = Math.floor(
      (new X509Certificate(own.cert).validToDate.getTime() - Date.now()) / DAY,
    );
    if (days < 0) return fault('the certificate has expired');
    return (days < 14 ? warning : ok)(`the certificate expires in ${days} days`);
  }
  if (settings.TRUSTED_PROXIES) return ok('a proxy ends TLS');
  return settings.PUBLIC_URL
    ? warning('TRUSTED_PROXIES is not set, so every phone shares the rate limits of the proxy')
    : warning('loopback only, so no phone can reach this server');
}

async function gateway({ DISPATCHER = '' }: Settings): Promise<Result> {
  await loadDispatcher(process.env);
  return ok(`${DISPATCHER} is set up; "gateway test PHONE" sends a real message`);
}

async function mail({ SMTP_URL }: Settings): Promise<Result> {
  if (!SMTP_URL) return warning('SMTP_URL is not set, so nobody can reset a password');
  await (await openMailTransport(SMTP_URL)).verify();
  return ok('the mail server accepts this server');
}

async function disk({ DATA_DIR }: Settings): Promise<Result> {
  const { bavail, bsize } = await statfs(DATA_DIR).catch(() => statfs('/'));
  const gigabytes = (bavail * bsize) / 1e9;
  return (gigabytes < 2 ? warning : ok)(`${gigabytes.toFixed(1)} GB free`);
}

async function database({ databaseUrl, postgresMajor }: Site): Promise<Result> {
  for (const setting of ['fsync', 'synchronous_commit']) {
    if ((await askDatabase(databaseUrl, `show ${setting}`)) === 'off') {
      return fault(`PostgreSQL has ${setting} off, so a crash can lose what was acknowledged`);
    }
  }
  const size = 'select pg_size_pretty(pg_database_size(current_database()))';
  return ok(`PostgreSQL ${postgresMajor}, ${String(await askDatabase(databaseUrl, size))}`);
}

async function storage(site: Site): Promise<Result> {
  try {
    await proveStorage(site.database);
    return ok('a tap could be stored');
  } catch (error) {
    return fault(`a tap could not be stored: ${reasonOf(error)}`);
  }
}

async function clock({ databaseUrl }: Site): Promise<Result> {
  const theirs = Number(await askDatabase(databaseUrl, 'select now()'));
  const seconds = Math.round(Math.abs(theirs - Date.now()) / SECOND);
  return seconds > 2
    ? fault(`${seconds} s from the database's; turn on time synchronisation`)
    : ok("agrees with the database's");
}

async function keys({ database: { acrossAcademies }, keyring, settings }: Site): Promise<Result> {
  const points = acrossAcademies.selectFrom('locationPoint').selectAll().limit(100);
  for (const end of ['asc', 'desc'] as const) {
    for (const point of await points.orderBy('recordedAt', end).execute()) {
      openPosition(keyring, point);
    }
  }
  return ok(`${secretsFileOf(settings)} opens the oldest and newest paths`);
}

async function watchdog({ databaseUrl, database: { acrossAcademies } }: Site): Promise<Result> {
  const isServed = await askDatabase(
    databaseUrl,
    `select true from pg_stat_activity
     where datname = current_database() and application_name = '${CHANNEL_CONNECTION}'`,
  );
  if (!isServed) {
    const trips = acrossAcademies.selectFrom('trip').select('id').where('endedAt', 'is', null);
    return (await trips.limit(1).executeTakeFirst())
      ? fault('no server is running, and a van is on the road')
      : warning('no server is running');
  }
  const lag = await watchdogLag(acrossAcademies);
  const text = `the last good sweep was ${Math.round(lag / SECOND)} s ago`;
  return lag > MAX_WATCHDOG_LAG ? fault(`${text}; see the server's log`) : ok(text);
}

async function messages({ database: { acrossAcademies } }: Site): Promise<Result> {
  const now = new Date();
  const lag = await deliveryLag(acrossAcademies, now);
  if (lag > MAX_DELIVERY_LAG) {
    return fault(`one has been due for ${Math.round(lag / SECOND)} s, and no server has taken it`);
  }
  const { count, longestWait } = await waitingMessages(acrossAcademies, now);
  return longestWait > 15 * MINUTE
    ? warning(`one has waited ${Math.round(longestWait / MINUTE)} minutes for the gateway`)
    : ok(`${count} waiting`);
}
