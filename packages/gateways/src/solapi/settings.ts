import { isTemplateCode } from '@pickup/core/messages/templates';
import * as z from 'zod';
import { BaseUrl, Key, Rate, SenderNumber, Timeout } from '../settings.ts';

/** SOLAPI names each template itself, so the operator pairs its ids with our codes. */
const TemplateIds = z
  .string()
  .default('')
  .transform((list) => (list.match(/[^,\s]+/g) ?? []).map((pair) => pair.split('=')))
  .refine(
    (pairs) => pairs.every(([code = '', id]) => isTemplateCode(code) && id),
    'must be like boarding=KA01TP…,alighting=KA01TP…, with the codes that `templates` prints',
  )
  .transform((pairs) => new Map(pairs.map(([code, id]) => [code, id])));

export const SolapiSettings = z.object({
  SOLAPI_API_KEY: Key,
  SOLAPI_API_SECRET: Key,
  /** Without a channel, everything goes by SMS. */
  SOLAPI_PF_ID: Key.optional(),
  SOLAPI_TEMPLATE_IDS: TemplateIds,
  SOLAPI_URL: BaseUrl.default('https://api.solapi.com'),
  SENDER_NUMBER: SenderNumber,
  GATEWAY_TIMEOUT_MS: Timeout,
  /** An account may make 100 requests in five seconds. */
  GATEWAY_RATE: Rate.default(18),
});
export type SolapiSettings = z.infer<typeof SolapiSettings>;
