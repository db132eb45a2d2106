import type { OutgoingMessage } from '@pickup/core/dispatcher';
import { fitsOneSms, toSmsText } from '../sms-text.ts';
import { templateValues } from '../template-values.ts';
import type { SolapiSettings } from './settings.ts';

/** A message in SOLAPI's terms, yet to be addressed. */
export interface Draft {
  message: OutgoingMessage;
  content: object;
  /** Why it goes as a plain text. */
  reason?: string;
}

export function asText(message: OutgoingMessage, reason?: string): Draft {
  const text = toSmsText(message.text);
  return { message, reason, content: { type: fitsOneSms(text) ? 'SMS' : 'LMS', text } };
}

export function asTalkOrText(settings: SolapiSettings, message: OutgoingMessage): Draft {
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

const LONGEST_HEADER = 135;
const LONGEST_SPEECH = 490;
const ASK_FOR_KEY = ' 들으셨으면 1번을 눌러 주세요.';

/** Only the header is spoken before a key is pressed, so the warning is there too. */
export function asCall(message: OutgoingMessage): Draft {
  const speech = toSmsText(message.text).replace(/^\[(.*?)\]/, '$1,');
  const voiceOptions = {
    voiceType: 'FEMALE',
    headerMessage: speech.slice(0, LONGEST_HEADER - ASK_FOR_KEY.length) + ASK_FOR_KEY,
    replyRange: 1,
  };
  const text = speech.slice(0, LONGEST_SPEECH);
  return { message, content: { type: 'VOICE', text, voiceOptions } };
}
