import { ApiError } from '@pickup/core/api-error';
import { SECOND } from '@pickup/core/seoul-time';
import { MAX_ZOOM, TILE_PATH } from '@pickup/core/tiles';
import * as z from 'zod';
import { doorkeeper } from '../../access/caller.ts';
import { limitPerMinute } from '../../access/rate-limit.ts';
import type { Feature } from '../../http/feature.ts';
import { admitVanWatcher } from '../families/index.ts';
import type { TileAddress } from './provider.ts';
import { tileCache } from './tile-cache.ts';

/** A wide map shows about thirty at once. */
const TILES_PER_VIEWER = 600;
// Many phones share one carrier address.
const TILES_PER_ADDRESS = 6000;

const Index = z
  .string()
  .regex(/^\d{1,6}$/)
  .transform(Number);
const Address = z
  .object({ z: Index, x: Index, y: Index })
  .refine(({ z: zoom, x, y }) => zoom <= MAX_ZOOM && Math.max(x, y) < 2 ** zoom);

/** Tiles come through this server, so that their provider learns nothing of who looks at them. */
export const maps: Feature = ({ app }, services) => {
  const { RATE_LIMIT_FACTOR, TILE_URL } = services.settings;
  const limitViewer = limitPerMinute(TILES_PER_VIEWER * RATE_LIMIT_FACTOR);
  const limitAddress = limitPerMinute(TILES_PER_ADDRESS * RATE_LIMIT_FACTOR);
  const admitStaff = doorkeeper(services);
  const tileAt = tileCache(services);

  /** Gives an id for whoever may see a map. Of the three kinds of token, only staff's has dots. */
  async function admit(authorization: string): Promise<string> {
    if (!authorization.includes('.')) return admitVanWatcher(services, authorization);
    return (await admitStaff(authorization, 'admin')).id;
  }

  // A map asks for its tiles all at once, and they share one check.
  const beingAdmitted = new Map<string, Promise<string>>();
  function admitOnce(authorization = ''): Promise<string> {
    const admission =
      beingAdmitted.get(authorization) ??
      admit(authorization).finally(() => beingAdmitted.delete(authorization));
    beingAdmitted.set(authorization, admission);
    return admission;
  }

  app.get<{ Params: TileAddress }>(
    TILE_PATH.replace(/\{(\w)\}/g, ':$1'),
    { config: { access: 'map' }, schema: { params: Address } },
    async ({ ip, headers, params }, reply) => {
      if (!TILE_URL) throw new ApiError('not_found');
      await limitAddress(ip);
      await limitViewer(await admitOnce(headers.authorization));
      const { type, bytes, life } = await tileAt(params);
      reply.type(type).header('cache-control', `private, max-age=${life / SECOND}`);
      return bytes;
    },
  );
};
