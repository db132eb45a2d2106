import { ApiError } from '@pickup/core/api-error';
import type { Access } from '@pickup/core/contract/endpoint';
import type { Role } from '@pickup/core/contract/user';
import type { Services } from '../services.ts';
import { sessionIdIn } from './access-token.ts';

export interface Caller {
  id: string;
  sessionId: string;
  name: string;
  role: Role;
  academyId: string | null;
  locationConsent: boolean | null;
}

export interface Staff extends Caller {
  academyId: string;
}

export function findCaller({ database }: Services, sessionId: string): Promise<Caller | undefined> {
  return database.acrossAcademies
    .selectFrom('session')
    .innerJoin('appUser', 'appUser.id', 'session.userId')
    .select([
      'appUser.id',
      'session.id as sessionId',
      'name',
      'role',
      'academyId',
      'locationConsent',
    ])
    .where('session.id', '=', sessionId)
    .executeTakeFirst();
}

/** The person behind an Authorization header, provided that they have the access needed. */
export async function admit(
  services: Services,
  authorization: string | undefined,
  needed: Exclude<Access, 'anyone'>,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  const sessionId = token && (await sessionIdIn(services, token));
  const caller = sessionId && (await findCaller(services, sessionId));
  if (!caller) throw new ApiError('unauthenticated');
  if (needed !== 'user' && !caller.academyId) throw new ApiError('no_academy');
  if (needed === 'admin' && caller.role !== 'admin') throw new ApiError('admin_only');
  return caller;
}
