import * as z from 'zod';
import { BaseUrl, Key, Rate, SenderNumber, Timeout } from '../settings.ts';

/** AlimTalk and SMS are two products at NHN Cloud, each with its own keys and address. */
export const NhnSettings = z.object({
  NHN_APP_KEY: Key,
  NHN_SECRET_KEY: Key,
  NHN_SENDER_KEY: Key.length(40, 'must have 40 characters'),
  NHN_URL: BaseUrl.default('https://kakaotalk-bizmessage.api.nhncloudservice.com'),
  NHN_SMS_APP_KEY: Key,
  NHN_SMS_SECRET_KEY: Key,
  NHN_SMS_URL: BaseUrl.default('https://sms.api.nhncloudservice.com'),
  SENDER_NUMBER: SenderNumber,
  GATEWAY_TIMEOUT_MS: Timeout,
  /** For each product. NHN Cloud publishes no limit; this fits the taps and reports of 2,500 vans. */
  GATEWAY_RATE: Rate.default(100),
});
export type NhnSettings = z.infer<typeof NhnSettings>;
