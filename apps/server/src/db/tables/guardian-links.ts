import type { Leg } from '@pickup/core/contract/guardian-link';
import type { AcademyOwned, Instant } from './columns.ts';

export interface GuardianLinkTables {
  linkSetting: AcademyOwned & { approachMessages: boolean };
  linkRevocation: AcademyOwned & { studentId: string; revokedAt: Instant };
  approachRequest: AcademyOwned & { guardianId: string; leg: Leg; messageId: string };
  approachTold: AcademyOwned & { guardianId: string; routeId: string; ride: string };
  approachLook: AcademyOwned & { routeId: string; lastPointAt: Instant };
}
