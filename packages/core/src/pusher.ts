import type { PushAddress } from './contract/push.ts';
import type { Attempt, Outcome } from './dispatcher.ts';

/** Android fixes a channel's sound and importance for good, so a change to them needs a new name. */
export const ALARM_CHANNEL = 'alarm-1';

/** What a push shows. It passes through Expo, Apple and Google, so it holds fixed words only. */
export interface PushWords {
  title: string;
  body: string;
}

export interface Push extends PushWords {
  /** A later push with the same tag replaces this one. Up to 32 letters and digits. */
  tag: string;
}

/**
 * A second copy of a push does no harm, so `send` never throws: in doubt it fails with
 * `gateway_unavailable`. An address that will never work again fails with `recipient_removed`.
 */
export interface Pusher {
  /** The public key with which browsers subscribe. */
  webKey: string;
  send(address: PushAddress, push: Push): Promise<Outcome>;
  lookup(attempt: Attempt): Promise<Outcome>;
}
