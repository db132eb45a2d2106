import type { AccountTables } from './accounts.ts';
import type { AlertTables } from './alerts.ts';
import type { AuditTables } from './audit.ts';
import type { GuardianLinkTables } from './guardian-links.ts';
import type { MessageTables } from './messages.ts';
import type { RosterTables } from './roster.ts';
import type { TripTables } from './trips.ts';

export interface Tables
  extends
    AccountTables,
    RosterTables,
    TripTables,
    MessageTables,
    AuditTables,
    AlertTables,
    GuardianLinkTables {}
