import type { Feature } from '../http/feature.ts';
import type { Worker } from '../workers.ts';
import { accounts } from './accounts/index.ts';
import { announcements } from './announcements/index.ts';
import { crewLog } from './crew-log/index.ts';
import { families, startApproaches } from './families/index.ts';
import { live } from './live/index.ts';
import { maps } from './maps/index.ts';
import { messages, startDelivery } from './messages/index.ts';
import { operations, startHeartbeat } from './operations/index.ts';
import { privacy, startRetention } from './privacy/index.ts';
import { review } from './review/index.ts';
import { roster } from './roster/index.ts';
import { runs, startEndingIdleTrips } from './runs/index.ts';
import { startBearingOutOrders, timetable } from './timetable/index.ts';
import { tracking } from './tracking/index.ts';
import { startWatchdog, watchdog } from './watchdog/index.ts';

export const FEATURES: Feature[] = [
  accounts,
  roster,
  timetable,
  runs,
  tracking,
  messages,
  announcements,
  watchdog,
  crewLog,
  families,
  review,
  live,
  maps,
  privacy,
  operations,
];

export const WORKERS: Worker[] = [
  startDelivery,
  startWatchdog,
  startEndingIdleTrips,
  startApproaches,
  startBearingOutOrders,
  startRetention,
  startHeartbeat,
];
