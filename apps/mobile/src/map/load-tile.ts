import { refusalIn } from '@pickup/core/contract/endpoint';
import { withToken } from '@/api/client';
import { ConnectionError } from '@/api/connection-error';
import { SERVER_URL } from '@/platform/server-address';
import ky from '@/shaken/ky';

const dataUrlOf = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

/** A tile as a `data:` address, so that the map's web view needs neither a token nor the network. */
export const loadTile = (path: string): Promise<string> =>
  withToken(async (token) => {
    const response = await ky(SERVER_URL + path, {
      headers: { authorization: `Bearer ${token}` },
      retry: 0,
      throwHttpErrors: false,
    });
    if (response.ok) return dataUrlOf(await response.blob());
    throw refusalIn(await response.json()) ?? new ConnectionError('offline');
  });
