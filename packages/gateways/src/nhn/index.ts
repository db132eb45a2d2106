import { randomUUID } from 'node:crypto';
import type { Carrier, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { MINUTE } from '@pickup/core/seoul-time';
import { gather } from '../gather.ts';
import { accepted, SEND_WITHIN, startLeaving, turnedAway, UNAVAILABLE } from '../http.ts';
import { urgencyOf } from '../pacer.ts';
import { alimTalk, type Submission } from './alimtalk.ts';
import { createCaution } from './caution.ts';
import { lookUp } from './look-up.ts';
import { findTagged, talkReason, type Leaving, type Ticket } from './protocol.ts';
import { readReceipt, type Receipt } from './receipt.ts';
import { NhnSettings } from './settings.ts';
import { texts } from './texts.ts';

/** NHN remembers an idempotency key for ten minutes. The rest is room for the repeat to get there. */
const SAFE_TO_REPEAT_FOR = 8 * MINUTE;

/**
 * The messages of one turn and one template share a request, under an idempotency key that is
 * stored before it is made. Throws a ZodError for faulty settings.
 */
export function createDispatcher(
  environment: object,
  now = (): Date => new Date(),
): Required<Carrier> {
  const settings = NhnSettings.parse(environment);
  const talk = alimTalk(settings);
  const text = texts(settings);
  const caution = createCaution(now);

  const ageOf = ({ issuedAt }: Ticket): number => now().getTime() - issuedAt;
  const newTicket = (): Ticket => ({ key: randomUUID(), issuedAt: now().getTime() });

  /** Null if NHN is away. */
  const ticketFor = gather<OutgoingMessage, Ticket | null>(
    ({ template_code }) => template_code,
    async (messages) => {
      const ticket = newTicket();
      const isThere =
        caution.hasJustAnswered() || (await talk.answers(ticket, urgencyOf(messages[0], 'open')));
      return messages.map(() => (isThere ? ticket : null));
    },
  );

  const sendTalk = gather<Leaving, Submission>(
    ({ ticket }) => ticket.key,
    async (batch) => {
      const [{ message, ticket }] = batch;
      try {
        const submission = await talk.send(batch, startLeaving(now));
        caution.noteAnswer(message.template_code);
        return batch.map(() => submission);
      } catch (error) {
        if (!turnedAway(error)) caution.noteSilence(message.template_code, ticket);
        throw error;
      }
    },
  );

  async function submit(leaving: Leaving, repeat: boolean): Promise<Outcome> {
    const { message, ticket } = leaving;
    if (ageOf(ticket) > (repeat ? SAFE_TO_REPEAT_FOR : SEND_WITHIN)) return UNAVAILABLE;
    const isLate = startLeaving(now);
    const asTalk = await sendTalk(leaving);
    if (asTalk.kind === 'ticket used') return accepted({ ticket } satisfies Receipt);
    if (asTalk.kind === 'taken') {
      // A recipient refused for any other reason may still get the SMS.
      const reason = talkReason(findTagged(asTalk.results, message.reference)?.resultCode ?? 0);
      if (reason === 'bad_number') return { result: 'failed', reason };
      return accepted({ talkId: asTalk.requestId } satisfies Receipt);
    }

    // NHN falls back only for a request that it took. An earlier call may have sent this text.
    if (repeat || ageOf(ticket) > SEND_WITHIN) return { result: 'failed', reason: asTalk.reason };
    const asText = await text.send(message, ticket, isLate);
    return 'reason' in asText
      ? { result: 'failed', reason: asText.reason }
      : accepted({ textId: asText.requestId, reason: asTalk.reason } satisfies Receipt);
  }

  return {
    repeatsInPart: true,

    async prepare(message) {
      const ticket = caution.admits(message.template_code) && (await ticketFor(message));
      return ticket ? accepted({ ticket } satisfies Receipt) : UNAVAILABLE;
    },

    async send(message, { receipt, repeat = false, parts } = {}) {
      const stored = readReceipt(receipt).ticket;
      // Under a new ticket, a repeat would be a second message.
      if (repeat && !stored) return { result: 'accepted' };
      const ticket = stored ?? (await ticketFor(message));
      if (!ticket) return UNAVAILABLE;
      return submit({ message, ticket, parts }, repeat).catch((error: unknown) => {
        if (turnedAway(error)) return UNAVAILABLE;
        throw error;
      });
    },

    async lookup(attempt) {
      const outcome = await lookUp({ talk, text }, attempt);
      if (outcome) return outcome;
      const { ticket } = readReceipt(attempt.receipt);
      return ticket && ageOf(ticket) < SAFE_TO_REPEAT_FOR ? null : { result: 'accepted' };
    },
  };
}
