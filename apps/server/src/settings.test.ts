import { expect, test } from 'vitest';
import { requireEncryptedTraffic } from './http/tls.ts';
import { readSettings } from './settings.ts';

test('every faulty setting is named, and no value is repeated', () => {
  const read = () =>
    readSettings({
      PORT: 'eighty',
      DATABASE_URL: 'mysql://me:hunter2@db/x',
      METRICS_TOKEN: 'hunter2',
    });
  expect(read).toThrow(/PORT: .*\n.*DATABASE_URL: .*\n.*METRICS_TOKEN: /);
  expect(read).not.toThrow(/hunter2/);
});

test.each([
  ['postgresql://me@db.example.com/vans', 'verify-full'],
  ['postgresql://me@db.example.com/vans?sslmode=require', 'verify-full'],
  ['postgresql://me@localhost/vans?host=db.example.com', 'verify-full'],
  ['postgresql://me@127.0.0.1.example.com/vans', 'verify-full'],
  ['postgresql://me@127.0.0.1:5433/vans', null],
  ['postgresql://me@localhost/vans?host=/run/postgresql', null],
  ['postgresql:///vans?host=/run/postgresql', null],
])('%s is reached with sslmode %s', (DATABASE_URL, sslmode) => {
  const url = new URL(readSettings({ DATABASE_URL }).DATABASE_URL!);
  expect(url.searchParams.get('sslmode')).toBe(sslmode);
});

test.each(['disable', 'prefer', 'no-verify'])('a remote database refuses sslmode=%s', (mode) => {
  const DATABASE_URL = `postgresql://me@db.example.com/vans?sslmode=${mode}`;
  expect(() => readSettings({ DATABASE_URL })).toThrow('needs sslmode=verify-full');
});

const PUBLIC_URL = 'https://van.example.com';

test.each([
  [{ HOST: '0.0.0.0', PUBLIC_URL }, 'HOST'],
  [{ HOST: '::' }, 'HOST'],
  [{ HOST: '0.0.0.0', TRUSTED_PROXIES: '127.0.0.1' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'http://van.example.com' }, 'PUBLIC_URL'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE'],
])('%o could carry traffic in the clear', (env, setting) => {
  expect(() => requireEncryptedTraffic(readSettings(env))).toThrow(`${setting}: `);
});

test.each([
  {},
  { PUBLIC_URL: 'http://localhost:8080' },
  { HOST: '0.0.0.0', PUBLIC_URL, TRUSTED_PROXIES: '127.0.0.1' },
  { HOST: '0.0.0.0', PUBLIC_URL, TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
])('%o could not', (env) => {
  expect(() => requireEncryptedTraffic(readSettings(env))).not.toThrow();
});
