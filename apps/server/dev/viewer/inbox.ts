import { appendFileSync, readFileSync } from 'node:fs';
import type { OutgoingMessage } from '@pickup/core/dispatcher';
import { isTemplateCode, TEMPLATES } from '@pickup/core/messages/templates';
import type { Channel } from '../fake-dispatcher.ts';

export interface Received {
  recipient: string;
  channel: Channel;
  text: string;
  at: string;
}

export interface Inbox {
  /** Keeps a message that is for a guardian, and drops one for staff. */
  receive: (
    message: Pick<OutgoingMessage, 'template_code' | 'recipient' | 'text'>,
    channel: Channel,
  ) => void;
  /** Oldest first. */
  messages: readonly Received[];
}

/** Stands in for guardians' phones. It lies outside the database, which must hold no link. */
export function openInbox(file: string): Inbox {
  const append = (text: string): void => appendFileSync(file, text, { mode: 0o600 });
  append('');
  const lines = readFileSync(file, 'utf8').split('\n').filter(Boolean);
  const messages = lines.map((line) => JSON.parse(line) as Received);
  return {
    messages,
    receive({ template_code: code, recipient, text }, channel) {
      if (!isTemplateCode(code) || TEMPLATES[code].audience !== 'guardian') return;
      const message = { recipient, text, channel, at: new Date().toISOString() };
      messages.push(message);
      append(`${JSON.stringify(message)}\n`);
    },
  };
}
