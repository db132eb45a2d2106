import { expect, test } from 'vitest';
import { readSettings } from '../settings.ts';
import { requireEncryptedTraffic } from './tls.ts';

const start = (env: Record<string, string | undefined>) => () =>
  requireEncryptedTraffic(readSettings(env), env);

test.each([
  { TRUSTED_PROXIES: '127.0.0.1' },
  { DISPATCHER: 'solapi' },
  { DISPATCHER: 'nhn', PUBLIC_URL: 'http://localhost:8080' },
  { DISPATCHER: 'solapi', PUBLIC_URL: 'https://127.0.0.1', TRUSTED_PROXIES: '127.0.0.1' },
  { DISPATCHER: 'solapi', PUBLIC_URL: 'https://0.0.0.0' },
  { DISPATCHER: 'solapi', SOLAPI_URL: 'https://gateway.example.com' },
  { DISPATCHER: 'nhn', SOLAPI_URL: 'http://127.0.0.1:9000' },
])('%o would send guardians a link that opens nothing', (env) => {
  expect(start(env)).toThrow('PUBLIC_URL: ');
});

test.each([
  { DISPATCHER: 'solapi', PUBLIC_URL: 'https://van.example.com', TRUSTED_PROXIES: '127.0.0.1' },
  { DISPATCHER: 'solapi', SOLAPI_URL: 'http://127.0.0.1:9000' },
])('%o would not', (env) => {
  expect(start(env)).not.toThrow();
});
