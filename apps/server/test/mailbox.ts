import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback, which keeps the reset code of each mail. */
export async function startMailbox() {
  const codes: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _, done) =>
      simpleParser(stream, (error, { text }) => {
        codes.push(/^\w{4}-\w{4}$/m.exec(text!)![0]);
        done(error);
      }),
  }).listen(0, '127.0.0.1');
  await once(smtp, 'listening');
  const url = `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`;
  return { url, codes, close: () => void smtp.close() };
}
