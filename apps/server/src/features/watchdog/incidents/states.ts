import type { Alert } from '@pickup/core/contract/alerts';
import type { IncidentState } from '@pickup/core/contract/incidents';
import { isAtTop, isPausing, rungsClimbed } from '@pickup/core/watchdog/ladder';
import { isVanUnreachable } from '@pickup/core/watchdog/ladder-incidents';
import type { Db } from '../../../db/database.ts';
import type { Services } from '../../../services.ts';
import { loadOpenTrouble, type AlertRow, type IncidentRow } from './load.ts';

function repeating({ dispatcher }: Services, incident: IncidentRow): IncidentState['repeating'] {
  if (!rungsClimbed(incident).includes('calls')) return null;
  if (isAtTop(incident)) return 'ended';
  return dispatcher.voice ? 'calls' : 'messages';
}

function stateOf(services: Services, incident: IncidentRow, alerts: AlertRow[]): IncidentState {
  const now = services.now();
  const own = alerts.filter(({ id }) => incident.alertIds.includes(id));
  return {
    id: incident.id,
    checking: incident.acknowledgements.filter(({ at }) => isPausing(at, now)),
    repeating: repeating(services, incident),
    vanUnreachable: isVanUnreachable(own, now),
  };
}

export async function withIncidents(
  db: Db,
  services: Services,
  listed: Omit<Alert, 'incident'>[],
): Promise<Alert[]> {
  if (listed.length === 0) return [];
  const { incidents, alerts } = await loadOpenTrouble(db);
  return listed.map((alert) => {
    const incident = incidents.find(({ alertIds }) => alertIds.includes(alert.id));
    return { ...alert, incident: incident ? stateOf(services, incident, alerts) : null };
  });
}
