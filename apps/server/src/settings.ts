import * as z from 'zod';

const Settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.string().optional(),
  DISPATCHER: z.string().optional(),
  TILE_URL: z.string().default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  TILE_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  PATH_RETENTION_DAYS: z.coerce.number().int().min(1).max(365).default(90),
  DELETED_STUDENT_RETENTION_DAYS: z.coerce.number().int().min(1).max(1825).default(180),
});
export type Settings = z.infer<typeof Settings>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  return Settings.parse(environment);
}
