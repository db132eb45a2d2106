import type { Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { closesOnlyKakao } from '@pickup/core/messages/fail-reasons';
import { nationalDigits } from '@pickup/core/phone';
import type { Batch } from '../gather.ts';
import { accepted } from '../http.ts';
import { urgencyOf } from '../pacer.ts';
import { fitsOneSms, toSmsText } from '../sms-text.ts';
import { templateValues } from '../template-values.ts';
import type { Added, SolapiApi } from './api.ts';
import { ADDED, reasonFor } from './outcomes.ts';
import type { Receipt } from './receipt.ts';
import type { SolapiSettings } from './settings.ts';

interface Draft {
  message: OutgoingMessage;
  content: object;
  /** Why it goes as a plain text. */
  reason?: string;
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

function asText(message: OutgoingMessage, reason?: string): Draft {
  const text = toSmsText(message.text);
  return { message, reason, content: { type: fitsOneSms(text) ? 'SMS' : 'LMS', text } };
}

function firstDraft(settings: SolapiSettings, message: OutgoingMessage): Draft {
  const { SOLAPI_PF_ID: pfId, SOLAPI_TEMPLATE_IDS } = settings;
  if (!pfId) return asText(message);
  const templateId = SOLAPI_TEMPLATE_IDS.get(message.template_code);
  if (!templateId) return asText(message, 'template_rejected');

  // SOLAPI makes the substitute text from these same values, so they must suit an SMS already.
  const variables = Object.fromEntries(
    templateValues(message).map(([name, value]) => [`#{${name}}`, toSmsText(value)]),
  );
  const kakaoOptions = { pfId, templateId, variables, disableSms: false };
  return { message, content: { type: 'ATA', kakaoOptions } };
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
  api: SolapiApi,
  settings: SolapiSettings,
  messages: Batch<OutgoingMessage>,
): Promise<FilledGroup> {
  const { groupId } = await api.openGroup(urgencyOf(messages[0], 'open'));

  async function add(drafts: Draft[]): Promise<Placed[]> {
    if (drafts.length === 0) return [];
    const addressed = drafts.map(({ message: { recipient, reference }, content }) => ({
      ...content,
      to: nationalDigits(recipient),
      from: settings.SENDER_NUMBER,
      customFields: { reference },
    }));
    return place(drafts, await api.add(groupId, addressed, urgencyOf(messages[0], 'fill')));
  }

  const first = await add(messages.map((message) => firstDraft(settings, message)));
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
