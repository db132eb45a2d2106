import assert from 'node:assert';
import { createDecipheriv, createECDH, createPublicKey, hkdfSync, verify } from 'node:crypto';
import { randomBytes, type ECDH } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { DAY, SECOND } from '@pickup/core/seoul-time';
import * as z from 'zod';

// The receiving side of RFC 8030, 8291 and 8292, written apart from the library that sends.

/** The secrets of one subscription, and the server key that it was made for. */
export interface Browser {
  pair: ECDH;
  auth: Buffer;
  serverKey: string;
}

export function newBrowser(serverKey: string): Browser {
  const pair = createECDH('prime256v1');
  pair.generateKeys();
  return { pair, auth: randomBytes(16), serverKey };
}

const Headers = z.object({
  authorization: z.string(),
  'content-encoding': z.literal('aes128gcm'),
  ttl: z.string().regex(/^\d+$/),
  urgency: z.literal('high'),
  topic: z.string().regex(/^[\w-]{1,32}$/),
});

const Claims = z.object({
  aud: z.string(),
  exp: z.number(),
  sub: z.string().regex(/^(mailto:|https:\/\/(?!localhost))/),
});

function assertSignedBy(serverKey: string, authorization: string, origin: string): void {
  const form = /^vapid t=([\w-]+)\.([\w-]+)\.([\w-]+), k=([\w-]+)$/;
  const [, header = '', claims = '', signature = '', k] =
    form.exec(authorization) ?? assert.fail('no VAPID authorization');
  assert.equal(k, serverKey, 'the subscription was made for another key');

  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((it) => it.toString('base64url'));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const signed = Buffer.from(`${header}.${claims}`);
  const proof = Buffer.from(signature, 'base64url');
  assert(verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, proof), 'bad signature');

  const { aud, exp } = Claims.parse(JSON.parse(Buffer.from(claims, 'base64url').toString()));
  assert.equal(aud, origin);
  const life = exp * SECOND - Date.now();
  assert(life > 0 && life <= DAY, 'the token must end within a day');
}

function decrypt({ pair, auth }: Browser, body: Buffer): string {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body.readUInt8(20));
  const record = body.subarray(21 + senderKey.length);

  const info = Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), senderKey]);
  const secret = Buffer.from(hkdfSync('sha256', pair.computeSecret(senderKey), auth, info, 32));
  const derive = (name: string, length: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length));

  const aes = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  aes.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([aes.update(record.subarray(0, -16)), aes.final()]);
  const LAST_RECORD_MARK = 2;
  return padded.subarray(0, padded.lastIndexOf(LAST_RECORD_MARK)).toString();
}

/** What the browser would be handed. Throws for a request that a push service would refuse. */
export function receiveWebPush(
  browser: Browser,
  origin: string,
  headers: IncomingHttpHeaders,
  body: Buffer,
): object {
  assertSignedBy(browser.serverKey, Headers.parse(headers).authorization, origin);
  assert(body.length <= 4096, 'too large');
  return JSON.parse(decrypt(browser, body)) as object;
}
