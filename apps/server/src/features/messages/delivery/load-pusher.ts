import type { Pusher } from '@pickup/core/pusher';
import type { Keyring } from '../../../crypto/keyring.ts';
import { isLoopback } from '../../../loopback.ts';
import type { Settings } from '../../../settings.ts';

/** The names that RFC 2606 sets aside for tests and documents. */
const RESERVED_HOST = /(^|\.)(example\.(com|net|org)|example|invalid|localhost|test)$/;

/** Only a server at a real https address pushes. Push services want that address as its name. */
export function pushesFrom(publicUrl: string | undefined): publicUrl is string {
  const url = URL.parse(publicUrl ?? '');
  return (
    url?.protocol === 'https:' && !isLoopback(url.hostname) && !RESERVED_HOST.test(url.hostname)
  );
}

/** The one place where a sender is given the internet. Only `serve` calls it. */
export async function loadPusher(
  { PUBLIC_URL, EXPO_ACCESS_TOKEN }: Settings,
  keyring: Keyring,
): Promise<Pusher | undefined> {
  if (!pushesFrom(PUBLIC_URL)) return undefined;
  const { createPusher } = await import('@pickup/gateways/push');
  const settings = {
    subject: PUBLIC_URL,
    privateKey: keyring.keyFor('web-push'),
    expoAccessToken: EXPO_ACCESS_TOKEN,
  };
  return createPusher(settings, 'the internet');
}
