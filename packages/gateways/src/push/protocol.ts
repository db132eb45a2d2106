import type { Outcome } from '@pickup/core/dispatcher';
import type { HttpDispatcher } from 'expo-server-sdk';

/** What carries the requests in place of Node's own connections. */
export type Agent = HttpDispatcher;

/** A device that is off for longer gets nothing, rather than an alarm about something long over. */
export const TIME_TO_LIVE_SECONDS = 300;

export const ADDRESS_GONE: Outcome = { result: 'failed', reason: 'recipient_removed' };
