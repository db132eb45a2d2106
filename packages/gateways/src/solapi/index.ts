import type { MessageDispatcher, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { closesOnlyKakao } from '@pickup/core/messages/fail-reasons';
import { nationalDigits } from '@pickup/core/phone';
import { turnedAway, UNAVAILABLE } from '../http.ts';
import { fitsOneSms, toSmsText } from '../sms-text.ts';
import { templateValues } from '../template-values.ts';
import { refusalCode, solapiApi } from './api.ts';
import { outcomeOf, reasonFor } from './outcomes.ts';
import { SolapiSettings } from './settings.ts';

interface Receipt {
  groupId: string;
  messageId: string;
  /** Why it goes as a plain text. */
  reason?: string;
  sent?: true;
}

const accepted = (receipt: Receipt): Outcome => ({
  result: 'accepted',
  receipt: JSON.stringify(receipt),
});

const ADDED = '2000';
const SENT_BEFORE = ['GroupInProcessing', 'AlreadySent', 'InvalidStatus'];

/**
 * SOLAPI has no idempotency key, but it sends a group only once. So each message gets a group of
 * its own, and the group's id is stored before it is sent. Throws a ZodError for faulty settings.
 */
export function createDispatcher(
  environment: object,
  now = (): Date => new Date(),
): Required<MessageDispatcher> {
  const settings = SolapiSettings.parse(environment);
  const api = solapiApi(settings, now);

  async function openGroup(message: object, reason?: string, triesLeft = 2): Promise<Outcome> {
    try {
      const { groupId, messageId, statusCode } = await api.openGroup(message);
      return statusCode === ADDED && messageId
        ? accepted({ groupId, messageId, reason })
        : { result: 'failed', reason: reasonFor(statusCode) };
    } catch (error) {
      if (turnedAway(error)) return UNAVAILABLE;
      const code = refusalCode(error);
      if (code) return { result: 'failed', reason: reasonFor(code) };
      // A half-made group is never sent, so starting over is safe.
      return triesLeft > 0 ? openGroup(message, reason, triesLeft - 1) : UNAVAILABLE;
    }
  }

  async function prepare(message: OutgoingMessage): Promise<Outcome> {
    const { SOLAPI_PF_ID: pfId, SOLAPI_TEMPLATE_IDS, SENDER_NUMBER: from } = settings;
    const { reference, recipient, template_code } = message;
    const envelope = { to: nationalDigits(recipient), from, customFields: { reference } };
    const asText = (reason?: string): Promise<Outcome> => {
      const text = toSmsText(message.text);
      return openGroup({ ...envelope, type: fitsOneSms(text) ? 'SMS' : 'LMS', text }, reason);
    };
    if (!pfId) return asText();
    const templateId = SOLAPI_TEMPLATE_IDS.get(template_code);
    if (!templateId) return asText('template_rejected');

    // SOLAPI makes the substitute SMS from these same values, so they must fit an SMS already.
    const variables = Object.fromEntries(
      templateValues(message).map(([name, value]) => [`#{${name}}`, toSmsText(value)]),
    );
    const kakaoOptions = { pfId, templateId, variables, disableSms: false };
    const outcome = await openGroup({ ...envelope, type: 'ATA', kakaoOptions });
    return closesOnlyKakao(outcome.reason) ? asText(outcome.reason) : outcome;
  }

  return {
    prepare,

    async send(message, handover) {
      const prepared = handover?.receipt ? undefined : await prepare(message);
      const stored = handover?.receipt ?? prepared?.receipt;
      if (!stored) return prepared ?? UNAVAILABLE;

      const receipt = JSON.parse(stored) as Receipt;
      try {
        await api.sendGroup(receipt.groupId);
      } catch (error) {
        if (turnedAway(error)) return UNAVAILABLE;
        const code = refusalCode(error);
        if (!code) throw error;
        if (!SENT_BEFORE.includes(code)) return { result: 'failed', reason: reasonFor(code) };
      }
      return accepted({ ...receipt, sent: true });
    },

    async lookup({ receipt }) {
      // With no group to send again, a repeat would be a second message.
      if (!receipt) return { result: 'accepted' };
      const { messageId, reason, sent } = JSON.parse(receipt) as Receipt;
      const report = await api.report(messageId);
      if (report && report.status !== 'PENDING') return { reason, ...outcomeOf(report) };
      return sent ? { result: 'accepted' } : null;
    },
  };
}
