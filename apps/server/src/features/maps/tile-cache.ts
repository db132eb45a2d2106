import { ApiError } from '@pickup/core/api-error';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Services } from '../../services.ts';
import { fetchTile, tileUrlOf, type Tile, type TileAddress } from './provider.ts';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const BYTES_AROUND_A_TILE = 1024;
const CONNECTIONS_TO_PROVIDER = 2;
const MAX_WAITING = 200;

/** Gives tiles from memory, and asks the provider only for one that somebody is looking at. */
export function tileCache({
  settings,
  publicUrl,
  log,
}: Services): (address: TileAddress) => Promise<Tile> {
  const inTurn = pLimit(CONNECTIONS_TO_PROVIDER);
  const tiles = new LRUCache<string, Tile>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length + BYTES_AROUND_A_TILE,
    allowStaleOnFetchRejection: true,
    ignoreFetchAbort: true,
    async fetchMethod(url, held, { options }) {
      if (inTurn.pendingCount >= MAX_WAITING) throw new Error('Too many tiles are waiting');
      const tile = await inTurn(fetchTile, url, publicUrl(), held).catch((err: unknown) => {
        log.warn({ err }, 'could not fetch a map tile');
        throw err;
      });
      // To the cache, 0 means for ever.
      options.ttl = Math.max(1, tile.life);
      return tile;
    },
  });
  return async (address) => {
    const tile = await tiles.fetch(tileUrlOf(settings.TILE_URL, address));
    if (!tile) throw new ApiError('tile_unavailable');
    return tile;
  };
}
