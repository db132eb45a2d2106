import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import { guardianshipColumns } from '../../access/family.ts';
import { limitAttempts } from '../../access/throttle.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { wakeDelivery } from '../messages/index.ts';
import { opensBy, sendPasses, type Addressee } from './passes.ts';

// A guardian uses the code that they asked for. So these hold back only someone who is not they.
const UNUSED_FOR_A_NUMBER = { inADay: 3, inAWeek: 6 };
const UNUSED_IN_AN_ACADEMY_IN_A_DAY = 100;

/** Longer than sending takes, so that the wait says nothing of whether a number is known. */
const ANSWER_AFTER = 250;

async function sendUnlessPestered(db: Db, services: Services, phone: string): Promise<void> {
  const unusedCodes = (days: number): RawBuilder<number> => sql`
    select count(*) from family_pass join guardian holder on holder.id = guardian_id
    where type = 'family_code' and created_at > ${new Date(services.now().getTime() - days * DAY)}`;

  await sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`.execute(db);
  const { rows } = await sql<Addressee>`
    select guardian.phone, ${guardianshipColumns} from guardian
    join student on student.id = guardian.student_id
    join academy on academy.id = guardian.academy_id
    where guardian.phone = ${phone} and ${opensBy} is not null
      and (${unusedCodes(1)} and holder.phone = ${phone}) < ${UNUSED_FOR_A_NUMBER.inADay}
      and (${unusedCodes(7)} and holder.phone = ${phone}) < ${UNUSED_FOR_A_NUMBER.inAWeek}
      and (${unusedCodes(1)} and family_pass.academy_id = academy.id) < ${UNUSED_IN_AN_ACADEMY_IN_A_DAY}
    order by link_consent_at desc nulls last limit 1`.execute(db);
  await sendPasses(db, services, 'family_code', rows);
}

/** Does the same, as far as its caller can tell, for a number that no academy knows. */
export async function sendCode(services: Services, phone: string, address: string): Promise<void> {
  await limitAttempts(services, [
    { key: ['family-code-from', address], attempts: 60, perMillis: HOUR },
    { key: ['family-code-to', phone], attempts: 10, perMillis: HOUR },
  ]);
  const db = services.database.acrossAcademies;
  const leastWait = sleep(ANSWER_AFTER);
  await db.transaction().execute((one) => sendUnlessPestered(one, services, phone));
  wakeDelivery(db, services);
  await leastWait;
}
