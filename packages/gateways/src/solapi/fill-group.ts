import type { Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { closesOnlyKakao } from '@pickup/core/messages/fail-reasons';
import { nationalDigits } from '@pickup/core/phone';
import type { Batch } from '../gather.ts';
import { accepted } from '../http.ts';
import { urgencyOf } from '../pacer.ts';
import type { Added, SolapiApi } from './api.ts';
import { asText, type Draft } from './drafts.ts';
import { ADDED, reasonFor } from './outcomes.ts';
import type { Receipt } from './receipt.ts';

export interface Sender {
  api: SolapiApi;
  from: string;
  draft: (message: OutgoingMessage) => Draft;
}

/** Without an id, the draft was refused for `reason`. */
interface Placed {
  message: OutgoingMessage;
  messageId?: string;
  reason?: string;
}

export interface FilledGroup {
  groupId: string;
  messageIds: string[];
  /** One for each message, in their order. */
  outcomes: Outcome[];
}

/** Results are matched by their reference, or by their place where SOLAPI does not repeat it. */
function place(drafts: Draft[], results: Added[]): Placed[] {
  const byReference = new Map(
    results.map((it, index) => [
      it.customFields?.reference ?? drafts[index]?.message.reference,
      it,
    ]),
  );
  return drafts.map(({ message, reason }) => {
    const { statusCode, messageId } = byReference.get(message.reference) ?? {};
    if (statusCode && statusCode !== ADDED) return { message, reason: reasonFor(statusCode) };
    if (!messageId) throw new Error('SOLAPI did not say what became of a message');
    return { message, messageId, reason };
  });
}

/** Makes one group that holds these messages, unsent. */
export async function fillGroup(
  { api, from, draft }: Sender,
  messages: Batch<OutgoingMessage>,
): Promise<FilledGroup> {
  const { groupId } = await api.openGroup(urgencyOf(messages[0], 'open'));

  async function add(drafts: Draft[]): Promise<Placed[]> {
    if (drafts.length === 0) return [];
    const addressed = drafts.map(({ message: { recipient, reference }, content }) => ({
      ...content,
      to: nationalDigits(recipient),
      from,
      customFields: { reference },
    }));
    return place(drafts, await api.add(groupId, addressed, urgencyOf(messages[0], 'fill')));
  }

  const first = await add(messages.map(draft));
  const shutOut = first.filter(({ messageId, reason }) => !messageId && closesOnlyKakao(reason));
  const texts = await add(shutOut.map(({ message, reason }) => asText(message, reason)));
  const placed = first.map((it) => texts.find(({ message }) => message === it.message) ?? it);

  return {
    groupId,
    messageIds: placed.flatMap(({ messageId }) => messageId ?? []),
    outcomes: placed.map(({ messageId, reason }) =>
      messageId
        ? accepted({ groupId, messageId, reason } satisfies Receipt)
        : { result: 'failed', reason },
    ),
  };
}
