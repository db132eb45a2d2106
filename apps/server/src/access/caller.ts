import { ApiError } from '@pickup/core/api-error';
import type { Access } from '@pickup/core/contract/endpoint';
import type { Role } from '@pickup/core/contract/user';
import { sql } from 'kysely';
import { batched } from '../db/batched.ts';
import { compiledOnce } from '../db/compiled-once.ts';
import type { Services } from '../services.ts';
import { accessTokenReader } from './access-token.ts';

export interface Caller {
  id: string;
  sessionId: string;
  name: string;
  role: Role;
  academyId: string | null;
  locationConsent: boolean | null;
  liveConsent: boolean | null;
}

export interface Staff extends Caller {
  academyId: string;
}

export type Admit = (
  authorization: string | undefined,
  needed: Exclude<Access, 'anyone' | 'guardian'>,
) => Promise<Caller>;

const readCallers = compiledOnce<{ sessionIds: readonly string[] }, Caller>(
  (_, { sessionIds }) => sql`
    select app_user.id, session.id as session_id, name, role, academy_id,
      location_consent, live_consent
    from session join app_user on app_user.id = user_id
    where session.id = any(${sessionIds})`,
);

/** Gives the person behind an Authorization header, provided that they have the access needed. */
export function doorkeeper(services: Services, pauseBetweenQueries = 0): Admit {
  const sessionIdIn = accessTokenReader(services);
  const findCaller = batched(async (sessionIds: readonly string[]) => {
    const rows = await readCallers(services.database.acrossAcademies, { sessionIds });
    return sessionIds.map((id) => rows.find(({ sessionId }) => sessionId === id));
  }, pauseBetweenQueries);

  return async (authorization, needed) => {
    const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
    const sessionId = token && (await sessionIdIn(token));
    const caller = sessionId && (await findCaller(sessionId));
    if (!caller) throw new ApiError('unauthenticated');
    if (needed !== 'user' && !caller.academyId) throw new ApiError('no_academy');
    if (needed === 'admin' && caller.role !== 'admin') throw new ApiError('admin_only');
    return caller;
  };
}
