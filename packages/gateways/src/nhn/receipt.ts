import type { Ticket } from './protocol.ts';

/** First the ticket, and then the request of one product or the other. */
export interface Receipt {
  ticket?: Ticket;
  talkId?: string;
  textId?: string;
  /** Why AlimTalk was refused. */
  reason?: string;
}

export const readReceipt = (stored = '{}'): Receipt => JSON.parse(stored) as Receipt;
