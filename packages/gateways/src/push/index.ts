import type { Pusher } from '@pickup/core/pusher';
import { expoSender } from './expo.ts';
import type { Agent } from './protocol.ts';
import { webSender, type WebIdentity } from './web.ts';

export interface PushSettings extends WebIdentity {
  /** For an Expo project that has push security on. */
  expoAccessToken?: string;
}

/** `through` has no default, so nothing reaches a real push service unless its maker says so. */
export function createPusher(settings: PushSettings, through: Agent | 'the internet'): Pusher {
  const agent = through === 'the internet' ? undefined : through;
  const expo = expoSender(settings.expoAccessToken, agent);
  const web = webSender(settings, agent);
  return {
    webKey: web.publicKey,
    send: (address, push) =>
      address.service === 'expo' ? expo.send(address, push) : web.send(address, push),
    // With no ticket, the server stopped before it could store the answer.
    lookup: async ({ receipt }) =>
      receipt ? expo.lookUp(receipt) : { result: 'failed', reason: 'gateway_unavailable' },
  };
}
