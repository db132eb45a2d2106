import { createECDH } from 'node:crypto';
import { isKnownPushEndpoint, type WebAddress } from '@pickup/core/contract/push';
import type { Outcome } from '@pickup/core/dispatcher';
import type { Push } from '@pickup/core/pusher';
import { SECOND } from '@pickup/core/seoul-time';
import { generateRequestDetails, type RequestDetails } from 'web-push';
import { UNAVAILABLE } from '../http.ts';
import { ADDRESS_GONE, TIME_TO_LIVE_SECONDS, type Agent } from './protocol.ts';

const TIMEOUT = 10 * SECOND;

/** How this server names itself to push services (VAPID). */
export interface WebIdentity {
  /** Its https address. */
  subject: string;
  /** 32 secret bytes. Browsers must subscribe anew when they change. */
  privateKey: Buffer;
}

interface WebSender {
  publicKey: string;
  send: (address: WebAddress, push: Push) => Promise<Outcome>;
}

/** Web Push has no delivery report, so `push` means that the browser's service has taken it. */
function outcomeOf({ ok, status }: Response): Outcome {
  if (ok) return { result: 'push' };
  if (status === 404 || status === 410) return ADDRESS_GONE;
  if (status === 429 || status >= 500) return UNAVAILABLE;
  return { result: 'failed', reason: `Web Push ${status}` };
}

export function webSender(identity: WebIdentity, agent: Agent | undefined): WebSender {
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(identity.privateKey);
  const vapidDetails = {
    subject: identity.subject,
    publicKey: pair.getPublicKey('base64url'),
    privateKey: identity.privateKey.toString('base64url'),
  };

  /** Null if the browser's keys are not real ones. */
  function seal(address: WebAddress, push: Push): RequestDetails | null {
    try {
      return generateRequestDetails(address, JSON.stringify(push), {
        vapidDetails,
        TTL: TIME_TO_LIVE_SECONDS,
        urgency: 'high',
        topic: push.tag,
      });
    } catch {
      return null;
    }
  }

  async function post(sealed: RequestDetails): Promise<Outcome> {
    const { endpoint, method, body } = sealed;
    const headers = new Headers(sealed.headers);
    // `fetch` adds its own, and would refuse two.
    headers.delete('content-length');
    const request = {
      method,
      headers,
      body,
      // A redirect could lead to a host that is not a push service.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
      dispatcher: agent,
    };
    const response = await fetch(endpoint, request as RequestInit);
    await response.body?.cancel();
    return outcomeOf(response);
  }

  return {
    publicKey: vapidDetails.publicKey,
    async send(address, push) {
      const request = isKnownPushEndpoint(address.endpoint) && seal(address, push);
      return request ? post(request).catch(() => UNAVAILABLE) : ADDRESS_GONE;
    },
  };
}
