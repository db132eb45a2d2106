import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';

export const Site = z.object({
  /** The template of this server's map tiles, or null to draw paths without tiles. */
  tileUrl: z.string().nullable(),
  tileAttribution: z.string(),
  /** Where messages go instead of to phones. Set only when no real message is sent. */
  messageViewerUrl: z.string().nullable(),
  /** Who runs this server, and how to reach them. Where null, the app names the academy. */
  operator: z.object({ name: z.string().nullable(), contact: z.string().nullable() }),
  /** For the privacy notice. */
  retentionDays: z.object({ paths: z.int(), deletedStudents: z.int() }),
});
export type Site = z.infer<typeof Site>;

export const getSite = endpoint({
  method: 'GET',
  path: '/site',
  access: 'anyone',
  summary: 'What the app needs to know about this server',
  response: Site,
});
