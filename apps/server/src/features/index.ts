import type { Feature } from '../http/feature.ts';
import { academy } from './academy/index.ts';
import { accounts } from './accounts/index.ts';
import { alerts } from './alerts/index.ts';
import { board } from './board/index.ts';
import { exceptions } from './exceptions/index.ts';
import { guardianLink } from './guardian-link/index.ts';
import { live } from './live/index.ts';
import { monitoring } from './monitoring/index.ts';
import { notices } from './notices/index.ts';
import { operations } from './operations/index.ts';
import { privacy } from './privacy/index.ts';
import { rosterFiles } from './roster-files/index.ts';
import { routes } from './routes/index.ts';
import { safety } from './safety/index.ts';
import { sends } from './sends/index.ts';
import { site } from './site/index.ts';
import { staff } from './staff/index.ts';
import { students } from './students/index.ts';
import { today } from './today/index.ts';
import { trips } from './trips/index.ts';

export const FEATURES: Feature[] = [
  accounts,
  staff,
  academy,
  routes,
  students,
  exceptions,
  rosterFiles,
  board,
  sends,
  trips,
  notices,
  live,
  today,
  alerts,
  safety,
  guardianLink,
  privacy,
  monitoring,
  operations,
  site,
];
