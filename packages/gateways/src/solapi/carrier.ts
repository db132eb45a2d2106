import type { Carrier, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { gather, type Batch } from '../gather.ts';
import { accepted, SEND_WITHIN, startLeaving, turnedAway, UNAVAILABLE } from '../http.ts';
import { urgencyOf } from '../pacer.ts';
import { refusalCode } from './api.ts';
import { fillGroup, type Sender } from './fill-group.ts';
import { lookUp } from './look-up.ts';
import { failureFrom } from './outcomes.ts';
import { readReceipt, type Receipt } from './receipt.ts';
import { sendGroup } from './send-group.ts';

interface Leaving {
  message: OutgoingMessage;
  receipt: Receipt;
}

/**
 * SOLAPI has no idempotency key, but it sends a group only once. So the messages of one turn share
 * a group, whose id is stored before it is sent. Only the process that filled a group knows which
 * of its messages are still wanted, so no other sends it.
 */
export function groupCarrier(sender: Sender, now: () => Date): Required<Carrier> {
  const { api } = sender;
  const unsentGroups = new Map<string, { messageIds: string[]; sendBy: number }>();

  async function prepareAll(messages: Batch<OutgoingMessage>, triesLeft = 2): Promise<Outcome[]> {
    try {
      const { groupId, messageIds, outcomes } = await fillGroup(sender, messages);
      unsentGroups.set(groupId, { messageIds, sendBy: now().getTime() + SEND_WITHIN });
      setTimeout(() => unsentGroups.delete(groupId), SEND_WITHIN).unref();
      return outcomes;
    } catch (error) {
      const isFinal = triesLeft === 0 || turnedAway(error) || refusalCode(error) !== undefined;
      // A half-made group is never sent, so starting over is safe.
      return isFinal ? messages.map(() => failureFrom(error)) : prepareAll(messages, triesLeft - 1);
    }
  }

  async function sendAll(calls: Batch<Leaving>): Promise<Outcome[]> {
    const { groupId } = calls[0].receipt;
    const group = unsentGroups.get(groupId);
    unsentGroups.delete(groupId);
    if (!group || now().getTime() > group.sendBy) return calls.map(() => UNAVAILABLE);

    const wanted = new Set(calls.map(({ receipt }) => receipt.messageId));
    const withdrawn = group.messageIds.filter((messageId) => !wanted.has(messageId));
    const urgency = urgencyOf(calls[0].message, 'send');
    const failure = await sendGroup(api, groupId, withdrawn, urgency, startLeaving(now));
    return calls.map(({ receipt }) => failure ?? accepted({ ...receipt, sent: true }));
  }

  // Alerts get a group of their own, which goes first.
  const prepare = gather((message) => urgencyOf(message, 'open'), prepareAll);
  const send = gather(({ receipt }) => receipt.groupId, sendAll);

  return {
    // A group of unknown fate is deleted, and never repeated.
    repeatsInPart: false,

    prepare,

    async send(message, { receipt: stored } = {}) {
      const prepared: Outcome = stored
        ? { result: 'accepted', receipt: stored }
        : await prepare(message);
      if (!prepared.receipt) return prepared;
      const receipt = readReceipt(prepared.receipt);
      // Otherwise it may have gone already, which a look-up will tell.
      return unsentGroups.has(receipt.groupId) ? send({ message, receipt }) : prepared;
    },

    lookup: async ({ receipt }) =>
      receipt ? lookUp(api, readReceipt(receipt)) : { result: 'accepted' },
  };
}
