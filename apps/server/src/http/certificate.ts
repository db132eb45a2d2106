import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createSecureContext, Server as TlsServer } from 'node:tls';
import { MINUTE } from '@pickup/core/seoul-time';
import type { FastifyInstance } from 'fastify';
import { reasonOf } from '../operator-error.ts';
import { faultySettings, type Settings } from '../settings.ts';

const READ_EVERY = MINUTE;

interface Certificate {
  cert: Buffer;
  key: Buffer;
}

/** The server's own certificate with its key, or null if it has none. */
export async function readCertificate({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): Promise<Certificate | null> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null;
  try {
    const pair = { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) };
    createSecureContext(pair);
    // OpenSSL takes a key of another algorithm without a word, and then fails every handshake.
    if (!new X509Certificate(pair.cert).checkPrivateKey(createPrivateKey(pair.key))) {
      throw new Error('the key is of another certificate');
    }
    return pair;
  } catch (error) {
    throw faultySettings([
      `TLS_CERT_FILE and TLS_KEY_FILE: must be a PEM certificate and its key (${reasonOf(error)})`,
    ]);
  }
}

/** Gives new connections a renewed certificate, once both of its files are in place. */
export function followRenewals(app: FastifyInstance, settings: Settings, first: Certificate): void {
  let inUse = first;
  async function readAgain(): Promise<void> {
    const latest = await readCertificate(settings);
    if (!latest || latest.cert.equals(inUse.cert)) return;
    if (app.server instanceof TlsServer) app.server.setSecureContext(latest);
    inUse = latest;
    app.log.info('a renewed certificate is in use');
  }

  const timer = setInterval(() => {
    readAgain().catch((err: unknown) =>
      app.log.warn({ err }, 'the certificate could not be read again; keeping the one in use'),
    );
  }, READ_EVERY).unref();
  app.server.once('close', () => clearInterval(timer));
}
