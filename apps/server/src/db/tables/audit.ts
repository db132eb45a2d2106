import type { AuditAction } from '@pickup/core/contract/audit';
import type { Generated, GeneratedAlways } from 'kysely';
import type { KeyIds } from '../../crypto/secrets.ts';
import type { AcademyOwned, Instant } from './columns.ts';

export interface AuditTables {
  auditEntry: AcademyOwned & {
    id: GeneratedAlways<number>;
    action: AuditAction;
    actorId: string | null;
    actorName: string;
    subjectId: string | null;
    detail: Generated<string>;
    createdAt: Instant;
  };
  keysInUse: KeyIds;
  retentionClock: {
    believed: string | null;
    lastReading: string | null;
    jumpedTo: string | null;
    millisSinceJump: number;
  };
  unfinishedRestore: { loadedAt: Instant };
}
