import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { DatabaseUrl } from './db/database-url.ts';
import { OperatorError } from './operator-error.ts';

// PostgreSQL refuses to run as root, and the account it runs as cannot enter root's home.
const defaultDataDir = (): string =>
  join(process.getuid?.() === 0 ? '/var/lib' : join(homedir(), '.local/share'), 'pickup-notifier');

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const Won = z.coerce
  .number('must be a number')
  .min(0, 'must be 0 or more')
  .max(10_000, 'must be 10000 or less');

const Path = z.string().transform((path) => resolve(path));

const Origin = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be like https://van.example.com' })
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, 'must have nothing after the host and port')
  .transform((url) => url.origin);

const HeartbeatUrl = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'must be like https://monitor.example.com/ping',
  })
  .refine((text) => {
    const { username, password } = new URL(text);
    return !username && !password;
  }, 'must have no user or password before the host');

const TileTemplate = z
  .string()
  .regex(
    /^$|^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})\//,
    'must be empty, or an http(s) address with {z}, {x} and {y}',
  );

const Proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const Proxies = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (addresses) => addresses.every((it) => Proxy.safeParse(it).success && !it.endsWith('/0')),
    'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  );

const Settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  PUBLIC_URL: Origin.optional(),
  TLS_CERT_FILE: Path.optional(),
  TLS_KEY_FILE: Path.optional(),
  TRUSTED_PROXIES: Proxies.optional(),
  DATA_DIR: Path.default(defaultDataDir),
  SECRETS_FILE: Path.optional(),
  DATABASE_URL: DatabaseUrl.optional(),
  DISPATCHER: z.string().optional(),
  PRICE_KAKAO_WON: Won.optional(),
  PRICE_SMS_WON: Won.optional(),
  PRICE_LMS_WON: Won.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TILE_URL: TileTemplate.default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  TILE_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  METRICS_TOKEN: z.string().min(24, 'must have 24 characters or more').optional(),
  HEARTBEAT_URL: HeartbeatUrl.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number').positive('must be above 0').default(1),
  PATH_RETENTION_DAYS: wholeNumber(1, 365).default(90),
  DELETED_STUDENT_RETENTION_DAYS: wholeNumber(1, 1825).default(180),
});
export type Settings = z.infer<typeof Settings>;

/** Checks every setting and names each fault, but never its value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  // Compose and systemd pass an unset name as an empty one. Only TILE_URL gives that a meaning.
  const given = Object.entries(environment).filter(([name, value]) => value || name === 'TILE_URL');
  const { data, error } = Settings.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw faultySettings(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`));
}

export const faultySettings = (faults: string[]): OperatorError =>
  new OperatorError(['These settings need to change:', ...new Set(faults)].join('\n  '));

export const secretsFileOf = ({ SECRETS_FILE, DATA_DIR }: Settings): string =>
  SECRETS_FILE ?? join(DATA_DIR, 'secrets.json');
