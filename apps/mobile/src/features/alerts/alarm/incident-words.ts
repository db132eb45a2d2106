import type { IncidentState } from '@pickup/core/contract/incidents';
import type { alarmText } from './text';

/** What is being done about an alert; empty while the crew is only being asked. */
export function incidentWords(incident: IncidentState | null, t: typeof alarmText.ko): string {
  if (!incident) return '';
  const { checking, repeating, vanUnreachable } = incident;
  const names = checking.map(({ name }) => name).join(', ');
  const effort = names ? t.checking(names) : repeating && t.repeating[repeating];
  return [vanUnreachable && t.unreachable, effort].filter(Boolean).join(' ');
}
