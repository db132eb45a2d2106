import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';

/** The push services of Chrome and Samsung Internet, Safari, Firefox and Edge. */
const KNOWN_PUSH_ENDPOINT =
  /^https:\/\/(fcm\.googleapis\.com|[a-z\d-]+\.(push\.apple\.com|push\.services\.mozilla\.com|notify\.windows\.com))\/[!-~]+$/;

/** A client chooses the endpoint, and the server calls it, so no other is ever accepted. */
export const isKnownPushEndpoint = (url: string): boolean => KNOWN_PUSH_ENDPOINT.test(url);

const ExpoAddress = z.object({
  service: z.literal('expo'),
  token: z
    .string()
    .regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, 'must be an Expo push token')
    .meta({ examples: ['ExponentPushToken[0000000000000000000000]'] }),
});
export type ExpoAddress = z.infer<typeof ExpoAddress>;

const base64url = (length: number): z.ZodString =>
  z
    .string()
    .regex(new RegExp(`^[\\w-]{${length}}$`), `must be ${length} characters of base64url`)
    .meta({ examples: ['A'.repeat(length)] });

const WebAddress = z.object({
  service: z.literal('web'),
  endpoint: z
    .string()
    .max(2000)
    .regex(KNOWN_PUSH_ENDPOINT, 'must be at the push service of a known browser')
    .meta({ examples: ['https://fcm.googleapis.com/fcm/send/0000'] }),
  keys: z.object({ p256dh: base64url(87), auth: base64url(22) }),
});
export type WebAddress = z.infer<typeof WebAddress>;

/** Where one device takes pushes: the phone app's token, or a browser's subscription. */
export const PushAddress = z.discriminatedUnion('service', [ExpoAddress, WebAddress]);
export type PushAddress = z.infer<typeof PushAddress>;

export const getPushKey = endpoint({
  method: 'GET',
  path: '/push/key',
  access: 'staff',
  summary: 'The key with which a browser subscribes; null if this server sends no push',
  response: z.object({ key: z.string().nullable() }),
});

export const setPushAddress = endpoint({
  method: 'PUT',
  path: '/me/push-address',
  access: 'staff',
  summary: 'Have alerts pushed to this device, for as long as this sign-in lasts',
  body: z.object({ address: PushAddress }),
});
