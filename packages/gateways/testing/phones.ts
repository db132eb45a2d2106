import assert from 'node:assert';
import { fillTemplate, TEMPLATES, variablesIn } from '@pickup/core/messages/templates';
import type { TemplateCode } from '@pickup/core/messages/templates';
import * as z from 'zod';
import type { Delivery, World } from './simulator.ts';

export const NationalMobile = z.string().regex(/^01\d{8,9}$/);
export const REGISTERED_SENDER = '0200001234';

// Decoded here from every two-byte code, so as not to trust the adapters' own idea of EUC-KR.
const HIGH_BYTES = Array.from({ length: 94 }, (_, index) => 0xa1 + index);
const EUC_KR = new Set(
  new TextDecoder('euc-kr')
    .decode(Uint8Array.from(HIGH_BYTES.flatMap((a) => HIGH_BYTES.flatMap((b) => [a, b]))))
    .replace(/[\ufffd\p{Co}]/gu, ''),
);

export function assertFitsText(text: string, type: 'SMS' | 'LMS'): void {
  const wide = text.match(/\P{ASCII}/gu) ?? [];
  for (const character of wide) assert(EUC_KR.has(character), `${character} is outside EUC-KR`);
  assert(text.length + wide.length <= (type === 'SMS' ? 90 : 2000), `too long for an ${type}`);
}

export type Content = Pick<Delivery, 'text' | 'shown'>;

/** What a message would say by each channel that it may take. */
export type Texts = Partial<Record<Delivery['channel'], Content>>;

/** What Kakao would show, from the template as `templates` has it registered. */
export function renderTalk(code: TemplateCode, values: Record<string, string>): Required<Content> {
  const { kakao, plain } = TEMPLATES[code];
  assert.deepStrictEqual(new Set(Object.keys(values)), new Set(variablesIn(kakao)));
  const shown = fillTemplate(kakao, values);
  assert(shown.length <= 1000, 'too long for AlimTalk');
  return { text: fillTemplate(plain, values), shown };
}

/** What the gateway knows of a message that it has sent, and from when it will say so. */
export interface Fate {
  channel: Delivery['channel'] | null;
  pressedKey: boolean;
  sentAt: number;
  listedAt: number;
  reportedAt: number;
}

/**
 * Numbers whose last four digits begin with 8 are not on KakaoTalk, and leave calls to voicemail.
 * With 9, nothing reaches them.
 */
export function ringPhone({ conditions, ledger }: World, number: string, texts: Texts): Fate {
  const digit = conditions.reportCode ? '9' : number.at(-4);
  const written = texts.kakao && digit !== '8' ? 'kakao' : 'sms';
  const channel = texts.voice ? 'voice' : written;
  const content = digit === '9' ? undefined : texts[channel];
  if (content) ledger.push({ recipient: `+82${number.slice(1)}`, channel, ...content });
  const sentAt = conditions.now();
  return {
    channel: content ? channel : null,
    pressedKey: channel === 'voice' && digit !== '8' && digit !== '9',
    sentAt,
    listedAt: sentAt + conditions.listingLag(),
    reportedAt: sentAt + conditions.reportDelay(),
  };
}
