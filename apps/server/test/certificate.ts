import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const KEY_OPTIONS = { ec: 'ec -pkeyopt ec_paramgen_curve:P-256', ed25519: 'ed25519' };

/** Writes a self-signed certificate for 127.0.0.1 with its key, and gives the settings for them. */
export function writeCertificate(folder: string, name: string, kind: 'ec' | 'ed25519' = 'ec') {
  const make =
    `req -x509 -nodes -newkey ${KEY_OPTIONS[kind]} -subj /CN=${name} ` +
    `-addext subjectAltName=IP:127.0.0.1 -out ${name}.pem -keyout ${name}.key`;
  execFileSync('openssl', make.split(' '), { cwd: folder, stdio: 'pipe' });
  return { TLS_CERT_FILE: join(folder, `${name}.pem`), TLS_KEY_FILE: join(folder, `${name}.key`) };
}
