import type { Feature } from '../http/feature.ts';
import type { Worker } from '../workers.ts';
import { academy } from './academy/index.ts';
import { accounts } from './accounts/index.ts';
import { board } from './board/index.ts';
import { exceptions } from './exceptions/index.ts';
import { families, startApproaches } from './families/index.ts';
import { live } from './live/index.ts';
import { messages, startDelivery } from './messages/index.ts';
import { operations, startHeartbeat } from './operations/index.ts';
import { privacy, startRetention } from './privacy/index.ts';
import { roster } from './roster/index.ts';
import { routes } from './routes/index.ts';
import { safety } from './safety/index.ts';
import { sends } from './sends/index.ts';
import { today } from './today/index.ts';
import { trips } from './trips/index.ts';
import { startWatchdog, watchdog } from './watchdog/index.ts';

export const FEATURES: Feature[] = [
  accounts,
  academy,
  routes,
  roster,
  exceptions,
  board,
  sends,
  trips,
  messages,
  live,
  today,
  watchdog,
  safety,
  families,
  privacy,
  operations,
];

export const WORKERS: Worker[] = [
  startDelivery,
  startWatchdog,
  startApproaches,
  startRetention,
  startHeartbeat,
];
