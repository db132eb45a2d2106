import { once } from 'node:events';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:tls';
import { MINUTE } from '@pickup/core/seoul-time';
import { expect, test, vi } from 'vitest';
import { writeCertificate } from '../../test/certificate.ts';
import { emptyDataDir } from '../../test/command.ts';
import { createLog } from '../log.ts';
import { readSettings } from '../settings.ts';
import { createApp } from './app.ts';

test.each(['ec', 'ed25519'] as const)(
  'a certificate renewed with an %s key is taken up, but not before the pair is whole',
  async (kind) => {
    await using stack = new AsyncDisposableStack();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    stack.defer(() => void vi.useRealTimers());
    const { path } = stack.use(await emptyDataDir());
    const own = writeCertificate(path, 'old');
    const renewed = writeCertificate(path, 'new', kind);
    const newCertificate = await readFile(renewed.TLS_CERT_FILE);
    const ca = [await readFile(own.TLS_CERT_FILE), newCertificate];

    let logged = Promise.withResolvers<string>();
    const log = createLog('info', { write: (line) => logged.resolve(line) });
    const app = stack.adopt(await createApp(readSettings(own), log), (it) => it.close());
    const { hostname: host, port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));

    async function servedAMinuteLater() {
      logged = Promise.withResolvers();
      vi.advanceTimersByTime(MINUTE);
      await logged.promise;
      const socket = stack.adopt(connect({ host, port: Number(port), ca }), (it) => void it.end());
      await once(socket, 'secureConnect');
      return socket.getPeerCertificate().subject.CN;
    }

    await writeFile(own.TLS_CERT_FILE, '');
    expect(await servedAMinuteLater()).toBe('old');
    await writeFile(own.TLS_CERT_FILE, newCertificate.subarray(0, 200));
    expect(await servedAMinuteLater()).toBe('old');
    await writeFile(own.TLS_CERT_FILE, newCertificate);
    expect(await servedAMinuteLater()).toBe('old');
    await writeFile(own.TLS_KEY_FILE, '');
    expect(await servedAMinuteLater()).toBe('old');
    await copyFile(renewed.TLS_KEY_FILE, own.TLS_KEY_FILE);
    expect(await servedAMinuteLater()).toBe('new');
  },
);
