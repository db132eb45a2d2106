import { randomBytes } from 'node:crypto';
import { ApiError } from '@pickup/core/api-error';
import type { FamilyCredentials } from '@pickup/core/contract/family-sign-in';
import { DAY, HOUR, MINUTE } from '@pickup/core/seoul-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import { digestOfToken } from '../../access/family.ts';
import { codeFor, messageIdIn } from '../../access/guardian-link.ts';
import { limitFailures } from '../../access/throttle.ts';
import type { Tables } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import { recordLinkConsent } from '../roster/index.ts';
import { opensBy, otherPhones, passLasts } from './passes.ts';
import { addSignIn } from './sign-ins.ts';

interface Pass {
  messageId: string;
  phone: string;
}

interface Opening {
  academyId: string;
  guardianId: string;
  opensBy: 'consent' | 'proof';
}

function selectPasses({
  database,
}: Services): SelectQueryBuilder<Tables, 'familyPass' | 'guardian', Pass> {
  return database.acrossAcademies
    .selectFrom('familyPass')
    .innerJoin('guardian', 'guardian.id', 'guardianId')
    .select(['messageId', 'phone'])
    .where('removedAt', 'is', null);
}

function checkCode(
  services: Services,
  phone: string,
  code: string,
  address: string,
): Promise<Pass> {
  const allowances = [
    { key: ['family-guess-from', address], attempts: 100, perMillis: HOUR },
    { key: ['family-guess', phone], attempts: 5, perMillis: 10 * MINUTE },
    { key: ['family-guess-in-a-day', phone], attempts: 15, perMillis: DAY },
  ];
  return limitFailures(services, allowances, async () => {
    const passes = await selectPasses(services)
      .where('phone', '=', phone)
      .where(passLasts('family_code', services.now()))
      .execute();
    const pass = passes.find(({ messageId }) => codeFor(services, messageId) === code);
    if (!pass) throw new ApiError('wrong_family_code');
    return pass;
  });
}

export function checkInvitation(services: Services, token: string): Promise<Pass> {
  const messageId = messageIdIn(services, token);
  if (!messageId) throw new ApiError('invitation_spent');
  return selectPasses(services)
    .where('messageId', '=', messageId)
    .where(passLasts('family_invitation', services.now()))
    .executeTakeFirstOrThrow(() => new ApiError('invitation_spent'));
}

/** Each child is opened by their own consent or their own proof, never by a sibling's. */
async function findOpenings(
  services: Services,
  phone: string,
  otherPhone: string | undefined,
): Promise<Opening[]> {
  const { rows } = await sql<Opening & { otherPhones: string[] }>`
    select guardian.academy_id, guardian.id as guardian_id,
      ${opensBy} as opens_by, ${otherPhones} as other_phones
    from guardian join student on student.id = guardian.student_id
    where phone = ${phone} and ${opensBy} is not null`.execute(services.database.acrossAcademies);
  if (rows.length === 0) throw new ApiError('no_child_open');
  const consented = rows.filter((row) => row.opensBy === 'consent');
  if (!otherPhone) {
    if (consented.length === 0) throw new ApiError('proof_needed');
    return consented;
  }

  const allowance = { key: ['family-proof', phone], attempts: 5, perMillis: 7 * DAY };
  return limitFailures(services, [allowance], () => {
    const proved = rows.filter((row) => row.otherPhones.includes(otherPhone));
    if (proved.length === 0) throw new ApiError('wrong_proof');
    return Promise.resolve([...new Set([...consented, ...proved])]);
  });
}

/** Uses up the pass, and every code sent to its number. False if someone else just did. */
async function spendPass({ database }: Services, { messageId, phone }: Pass): Promise<boolean> {
  const { rows } = await sql<{ messageId: string }>`
    delete from family_pass using guardian
    where guardian.id = guardian_id and phone = ${phone}
      and (message_id = ${messageId} or type = 'family_code')
    returning message_id`.execute(database.acrossAcademies);
  return rows.some((spent) => spent.messageId === messageId);
}

/** Gives the token by which a browser is remembered. A missing or wrong proof spends no pass. */
export async function signIn(
  services: Services,
  credentials: FamilyCredentials,
  { address, device }: { address: string; device: string },
): Promise<string> {
  const byCode = 'code' in credentials;
  const pass = byCode
    ? await checkCode(services, credentials.phone, credentials.code, address)
    : await checkInvitation(services, credentials.invitation);
  const openings = await findOpenings(services, pass.phone, credentials.otherPhone);
  if (!(await spendPass(services, pass))) {
    throw new ApiError(byCode ? 'wrong_family_code' : 'invitation_spent');
  }

  const at = services.now();
  const token = randomBytes(32).toString('base64url');
  const browser = { id: newId(), tokenDigest: digestOfToken(token), phone: pass.phone, device };
  for (const [academyId, opened] of Map.groupBy(openings, (it) => it.academyId)) {
    await services.database.withAcademy(academyId, async (db) => {
      for (const { guardianId: id } of opened.filter((it) => it.opensBy === 'proof')) {
        await recordLinkConsent(db, [id], true, { actor: { id, name: '' }, at });
      }
      await addSignIn(db, browser, at);
    });
  }
  return token;
}
