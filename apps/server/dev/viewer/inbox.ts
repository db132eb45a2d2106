import { appendFileSync, readFileSync } from 'node:fs';
import type { Channel } from '../fake-dispatcher.ts';

export interface Received {
  recipient: string;
  channel: Channel;
  text: string;
  at: string;
}

export interface Inbox {
  add: (message: Received) => void;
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
    add(message) {
      messages.push(message);
      append(`${JSON.stringify(message)}\n`);
    },
  };
}
