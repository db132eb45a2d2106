import type { AccessLogEntry } from '@pickup/core/contract/audit';
import type { accessLogText } from './text';

type Words = (typeof accessLogText)['ko'];

export const dotted = (...parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function actorOf({ action, actorName }: AccessLogEntry, t: Words): string {
  return action === 'link_viewed' ? t.guardian(actorName).trim() : actorName || t.server;
}

/** An entry's detail is a code, and then a count of guardians, a quarter or two days. */
export function detailOf({ action, subject, detail }: AccessLogEntry, t: Words): string {
  const [code = '', ...values] = detail.split(' ');
  const names: Partial<Record<string, string>> = t.details;
  const shown = action === 'consent_changed' ? values.map(t.people) : values;
  return dotted(subject?.name, names[code] ?? code, shown.join(' ~ '));
}
