import type { MessageFacts } from '@pickup/core/messages/compose';
import { seoulDay } from '@pickup/core/seoul-time';
import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import { carriesLink } from '../../../access/guardian-link.ts';
import type { Db } from '../../../db/database.ts';
import { after, LEASE, type Progress } from './progress.ts';

/** A message in one worker's hands, until its lease runs out or its `turn` moves on. */
export interface Claim extends Progress, MessageFacts {
  id: string;
  turn: number;
  academyId: string;
  routeId: string | null;
  recipient: string;
  withdrawn: boolean;
  resentAt: string | null;
  /** An earlier turn may have handed this attempt to the gateway. */
  mayHaveLeft: boolean;
  recipientRemoved: boolean;
  carriesLink: boolean;
  /** Its place among the academy's attempts today; 0 if an earlier turn counted it. */
  nthToday: number;
}

export interface ClaimTerms {
  now: Date;
  /** With nothing to prepare, the claim itself notes that the message is leaving. */
  leavesAtOnce: boolean;
}

/** The messages of delivery jobs, but for any that a sweep or a withdrawal got to first. */
export const claimNew = (db: Db, ids: string[], terms: ClaimTerms): Promise<Claim[]> =>
  claim(db, sql`id = any(${ids}) and turn = 0`, terms);

/** Look-ups, retries and resends whose time has come, and whatever a dead worker held. */
export const claimDue = (db: Db, limit: number, terms: ClaimTerms): Promise<Claim[]> =>
  claim(db, sql`due_at <= ${terms.now} order by due_at limit ${limit}`, terms);

async function claim(
  db: Db,
  which: RawBuilder<unknown>,
  { now, leavesAtOnce }: ClaimTerms,
): Promise<Claim[]> {
  const { rows } = await sql<Claim>`
    with chosen as materialized (
      select id, left_at is not null as may_have_left from message where ${which}
      for no key update skip locked
    ), claimed as (
      update message set turn = turn + 1, due_at = ${after(now, LEASE)},
        left_at = coalesce(left_at, ${leavesAtOnce ? now : null})
      from chosen where message.id = chosen.id
      returning message.*, may_have_left, type = 'staff_alert' as to_staff,
        ${carriesLink} as carries_link
    ), counted as (
      insert into message_tally as tally (academy_id, day, to_staff, attempts)
      select academy_id, ${seoulDay(now)}::date, to_staff, count(*) from claimed
      where not may_have_left group by academy_id, to_staff order by academy_id, to_staff
      on conflict (academy_id, day, to_staff)
        do update set attempts = tally.attempts + excluded.attempts
      returning academy_id, to_staff, false as may_have_left, attempts
    )
    select claimed.id, turn, claimed.academy_id, route_id, type, recipient,
      variables, occurred_at, withdrawn, resent_at, status, fail_reason, trouble, due_at, attempt,
      retried, left_at, receipt, may_have_left, carries_link,
      coalesce(removed_at is not null or deleted_at is not null or phone <> recipient, false)
        as recipient_removed,
      coalesce(attempts + 1 - row_number() over (
        partition by claimed.academy_id, to_staff, may_have_left order by claimed.id desc), 0)
        as nth_today
    from claimed
    left join counted using (academy_id, to_staff, may_have_left)
    left join guardian on guardian.id = guardian_id
    left join student on student.id = guardian.student_id
    order by claimed.id`.execute(db);
  return rows;
}

export async function renewLeases(db: Db, claims: Claim[], now: Date): Promise<void> {
  await sql`
    update message set due_at = ${after(now, LEASE)}
    where id in (
      select id from message
      join unnest(${claims.map(({ id }) => id)}::uuid[], ${claims.map(({ turn }) => turn)}::int[])
        as held (id, turn) using (id, turn)
      for no key update of message skip locked)`.execute(db);
}

/** The last step before a call that can reach a guardian. False if it must not be made after all. */
export const noteLeaving = (db: Db, claim: Claim): Promise<boolean> => leavings.load([db, claim]);

/** Messages that were prepared in one turn of the event loop must be sent in one turn too. */
const leavings = new DataLoader(
  (notes: readonly [Db, Claim][]) => Promise.all(notes.map((note) => storeLeaving(...note))),
  { cache: false },
);

async function storeLeaving(db: Db, { id, turn, leftAt, receipt }: Claim): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update message set left_at = ${leftAt}, receipt = ${receipt}
    where id = ${id} and turn = ${turn} and not withdrawn`.execute(db);
  return Boolean(numAffectedRows);
}

const RECORDED = [
  ...['id', 'turn', 'status', 'failReason', 'trouble'],
  ...['dueAt', 'attempt', 'retried', 'leftAt', 'receipt'],
];

/** Stores how far each claim came, and ends its turn. A message withdrawn meanwhile never turns red. */
export async function recordProgress(db: Db, claims: readonly Claim[], now: Date): Promise<void> {
  await sql`
    with held as materialized (
      select next.*, withdrawn and next.status = 'failed' as dropped
      from json_to_recordset(${JSON.stringify(claims, RECORDED)}) as next (
        id uuid, turn int, status text, "failReason" text, trouble text, "dueAt" timestamptz,
        attempt int, retried boolean, "leftAt" timestamptz, receipt text)
      join message using (id, turn)
      where message.id = any(${claims.map(({ id }) => id)})
      order by id for no key update of message
    ), recorded as (
      update message set
        turn = held.turn + 1,
        status = case when dropped then 'withdrawn' else held.status end,
        fail_reason = case when not dropped then "failReason" end,
        due_at = case when not (dropped and "leftAt" is null) then "dueAt" end,
        updated_at = case
          when (message.status, fail_reason) is distinct from (held.status, "failReason")
          then ${now} else updated_at end,
        trouble = held.trouble, attempt = held.attempt, retried = held.retried,
        left_at = "leftAt", receipt = held.receipt
      from held where message.id = held.id
      returning academy_id, day, type = 'staff_alert' as to_staff, message.status
    )
    insert into message_tally as tally (academy_id, day, to_staff, kakao, sms)
    select academy_id, day, to_staff,
      count(*) filter (where status = 'sent_kakao'), count(*) filter (where status = 'sent_sms')
    from recorded where status in ('sent_kakao', 'sent_sms')
    group by academy_id, day, to_staff order by academy_id, day, to_staff
    on conflict (academy_id, day, to_staff)
      do update set kakao = tally.kakao + excluded.kakao, sms = tally.sms + excluded.sms`.execute(
    db,
  );
}
