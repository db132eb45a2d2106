import { DAY, SECOND } from '@pickup/core/seoul-time';
import ky from 'ky';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Tile {
  type: string;
  bytes: Buffer;
  etag: string | undefined;
  /** Milliseconds for which it may be used without asking again. */
  life: number;
}

const TIMEOUT = 5 * SECOND;
const MAX_TILE_BYTES = 1024 * 1024;
/** What OpenStreetMap asks of a cache that is told no lifetime. */
const USUAL_LIFE = 7 * DAY;

/** Fills a template as Leaflet would. */
export function tileUrlOf(template: string, { z, x, y }: TileAddress): string {
  const values: Record<string, number | string> = { z, x, y, '-y': 2 ** z - 1 - y, s: 'a', r: '' };
  return template.replace(/\{(-?\w)\}/g, (whole, name: string) => String(values[name] ?? whole));
}

function lifeOf({ headers }: Response): number {
  const control = headers.get('cache-control') ?? '';
  if (/no-store|no-cache/.test(control)) return 0;
  const seconds = /\bmax-age=(\d{1,9})/.exec(control)?.[1];
  return seconds ? Number(seconds) * SECOND : USUAL_LIFE;
}

async function bytesOf({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_TILE_BYTES) throw new Error('The tile is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Asks the provider as this site, with nothing of the viewer. `held` is a copy that has expired. */
export async function fetchTile(url: string, site: string, held?: Tile): Promise<Tile> {
  const response = await ky(url, {
    headers: {
      'user-agent': `PickupNotifier (+${site})`,
      referer: `${site}/`,
      'if-none-match': held?.etag,
    },
    // The operator chose this host, and no other.
    redirect: 'error',
    retry: 0,
    throwHttpErrors: false,
    signal: AbortSignal.timeout(TIMEOUT),
  });
  const { headers, ok, status } = response;
  const life = lifeOf(response);
  if (held && status === 304) return { ...held, life };

  const bytes = await bytesOf(response);
  const type = headers.get('content-type') ?? '';
  // A provider's page about a bad key may quote the key.
  if (!ok || !type.startsWith('image/')) throw new Error(`No picture, with status ${status}`);
  return { type, bytes, life, etag: headers.get('etag') ?? undefined };
}
