import type { Role } from '@pickup/core/contract/user';
import type { Generated } from 'kysely';
import type { DefaultInstant, Instant } from './columns.ts';

export interface AccountTables {
  appUser: {
    id: Generated<string>;
    authUid: Generated<string>;
    academyId: string | null;
    name: string;
    phone: string;
    email: string;
    linkCode: string;
    role: Generated<Role>;
    locationConsent: boolean | null;
    createdAt: DefaultInstant;
  };
  credential: { authUid: string; passwordHash: string };
  session: {
    id: Generated<string>;
    userId: string;
    usedGeneration: Generated<number>;
    refreshedAt: Instant | null;
    createdAt: DefaultInstant;
  };
  resetCode: { digest: string; userId: string; expiresAt: Instant };
  throttle: { digest: string; attempts: number; expiresAt: Instant };
}
