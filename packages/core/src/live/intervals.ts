import { MINUTE, SECOND } from '../seoul-time.ts';

/** A comment line ends any silence this long, so that either end can tell a dead stream from a quiet one. */
export const HEARTBEAT_INTERVAL = 15 * SECOND;
/** How often a stream that shows positions checks its reader's right, should word of its loss go astray. */
export const RECHECK_INTERVAL = MINUTE;
/** How often a device with a sound stream fetches again, for what no server announces. */
export const REFETCH_INTERVAL = 15 * MINUTE;
/** A run grows late, a child is missed and arrival times move, with no tap to announce it. */
export const TODAY_INTERVAL = 30 * SECOND;
/** A watchdog that has stopped announces nothing, so it is asked. */
export const WATCHDOG_INTERVAL = 20 * SECOND;
