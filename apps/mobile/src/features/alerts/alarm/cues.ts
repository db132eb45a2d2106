import { isAboardKind } from '@pickup/core/contract/alert-kind';
import type { Alert } from '@pickup/core/contract/alerts';
import type { User } from '@pickup/core/contract/user';

type Heard = Pick<Alert, 'id' | 'kind' | 'escalatedAt' | 'chaperonePhone' | 'duty' | 'incident'>;

/** A device sounds once for each: when an alert is raised, and when it reaches the administrators. */
export const cueOf = ({ id, escalatedAt }: Heard): string => `${id} ${escalatedAt ?? ''}`;

type Listener = Pick<User, 'role' | 'phone'>;

/** Others see only their own vans' alerts, but an administrator sees them all. */
export const isCrewOf = ({ chaperonePhone }: Heard, { role, phone }: Listener): boolean =>
  role !== 'admin' || chaperonePhone === phone;

/**
 * Whether this person's device keeps sounding. An administrator's waits until the crew has had its
 * turn, or every question to a crew would be an alarm in the office. With no server, only a
 * chaperone's does, for a child aboard: nobody else could answer it.
 */
export function insistsOn(alert: Heard, user: Listener, isCutOff: boolean): boolean {
  const { kind, duty, incident, escalatedAt } = alert;
  if (kind === 'empty_check_missing' || kind === 'run_not_started') return false;
  if (incident?.checking.length || incident?.repeating === 'ended') return false;
  if (isCutOff) return isAboardKind(kind) && duty === 'chaperone' && isCrewOf(alert, user);
  return isCrewOf(alert, user) || escalatedAt !== null;
}
