import { SECOND } from '@pickup/core/seoul-time';
import type { Ticket } from './protocol.ts';

/** For this long after an answer, NHN is taken to be there. */
const TRUSTED_FOR = SECOND;
/** One unanswered request may have a fault of its own. */
const REQUESTS_THAT_SHOW_AN_OUTAGE = 2;
/** Longer than the pause between repeats, so nothing new is risked while those go on. */
export const NEXT_TRIAL_AFTER = 30 * SECOND;

/**
 * A request that NHN leaves unanswered can be repeated for minutes only, and an outage may last
 * longer. So this keeps new messages from being offered to an NHN that may be away.
 */
export interface Caution {
  /** If false, ask NHN something harmless first. */
  hasJustAnswered: () => boolean;
  /** While a template's requests go unanswered, only a single message now and then may try. */
  admits: (template: string) => boolean;
  noteAnswer: (template: string) => void;
  noteSilence: (template: string, ticket: Ticket) => void;
}

interface Silence {
  /** Those that have gone unanswered since the last answer. */
  ticketKeys: Set<string>;
  triedAt: number;
}

export function createCaution(now: () => Date): Caution {
  const silences = new Map<string, Silence>();
  let answeredAt = -Infinity;
  // Either way, since the clock may have stepped back.
  const since = (moment: number): number => Math.abs(now().getTime() - moment);

  return {
    hasJustAnswered: () => since(answeredAt) < TRUSTED_FOR,

    admits(template) {
      const silence = silences.get(template);
      if (!silence || silence.ticketKeys.size < REQUESTS_THAT_SHOW_AN_OUTAGE) return true;
      if (since(silence.triedAt) < NEXT_TRIAL_AFTER) return false;
      silence.triedAt = now().getTime();
      return true;
    },

    noteAnswer(template) {
      answeredAt = now().getTime();
      silences.delete(template);
    },

    noteSilence(template, { key }) {
      answeredAt = -Infinity;
      const ticketKeys = silences.get(template)?.ticketKeys ?? new Set();
      silences.set(template, { ticketKeys: ticketKeys.add(key), triedAt: now().getTime() });
    },
  };
}
