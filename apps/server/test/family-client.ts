import { randomUUID } from 'node:crypto';
import { askFamilyCode, startFamilySession } from '@pickup/core/contract/family-sign-in';
import { digestOfToken } from '../src/access/family.ts';
import { codeFor } from '../src/access/guardian-link.ts';
import { apiClient } from '../src/http/client.ts';
import type { TestServer } from './server.ts';

/** Asks for a code, and gives the one that the newest such message to this number carries. */
export async function askCode(server: TestServer, phone: string) {
  await server.call(askFamilyCode, { body: { phone } });
  const { id } = await server.db
    .selectFrom('message')
    .select('id')
    .where((row) => row.and({ type: 'family_code', recipient: phone }))
    .orderBy('seq', 'desc')
    .executeTakeFirstOrThrow();
  return codeFor(server.services, id);
}

/** A guardian's browser, signed in by code. */
export async function signInFamily(server: TestServer, phone: string, otherPhone?: string) {
  const body = { phone, code: await askCode(server, phone), otherPhone };
  const { accessToken } = await server.call(startFamilySession, { body });
  return { token: accessToken, call: apiClient(server.url, () => accessToken) };
}

/** A sign-in and a waiting request, made with no message and no wait. */
export async function addFamily(
  { db, clock }: TestServer,
  guardian: Record<'id' | 'academyId' | 'studentId' | 'phone', string>,
  wish: Record<'day' | 'routeId' | 'name', string>,
) {
  const { id: guardianId, academyId, studentId, phone } = guardian;
  const [token, signInId, requestId] = [randomUUID(), randomUUID(), randomUUID()];
  const createdAt = clock.now();
  await db
    .insertInto('familySignIn')
    .values({
      id: signInId,
      academyId,
      phone,
      tokenDigest: digestOfToken(token),
      device: '',
      createdAt,
      seenAt: createdAt,
    })
    .execute();
  await db
    .insertInto('familyRequest')
    .values({ ...wish, id: requestId, academyId, studentId, guardianId, note: '', createdAt })
    .execute();
  return { token: () => token, signInId, requestId };
}
