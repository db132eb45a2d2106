import type { Medium } from '@pickup/core/contract/ladder';
import type { PushAddress } from '@pickup/core/contract/push';
import type { MessageFacts } from '@pickup/core/messages/compose';
import type { Perishable } from '@pickup/core/messages/too-late';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { carriesLink } from '../../../access/guardian-link.ts';
import type { Db } from '../../../db/database.ts';
import { mustWait, overtakers } from './line.ts';
import { after, LEASE, type Progress } from './progress.ts';

// Each join to `message` also lists its ids, or a plan made while the table was empty would scan it.

/** A message in one worker's hands, until its lease runs out or its `turn` moves on. */
export interface Claim extends Progress, MessageFacts, Perishable {
  id: string;
  turn: number;
  academyId: string;
  routeId: string | null;
  eventId: string | null;
  localId: string | null;
  incidentId: string | null;
  medium: Medium;
  recipient: string;
  /** For a push, while that device is signed in to the message's academy. */
  pushAddress: PushAddress | null;
  withdrawn: boolean;
  /** An earlier turn may have handed this attempt to the gateway. */
  mayHaveLeft: boolean;
  recipientRemoved: boolean;
  carriesLink: boolean;
  overtakers: MessageFacts[];
  /** Its place among the academy's attempts today; 0 if an earlier turn counted it. */
  nthToday: number;
}

export interface ClaimTerms {
  now: Date;
  /** For any other medium, the claim itself notes that the message is leaving. */
  mediaToPrepare: Medium[];
}

const ownAlertIsOpen = sql`(select cleared_at is null from alert
  where (alert.academy_id, alert.id) = (claimed.academy_id, alert_id))`;

/**
 * Whether the row `claimed` still has an alert to tell of; null if it never had. After an outage
 * each person gets only the latest round, and nobody is called about what someone is now checking.
 */
const alertIsOpen = sql`case when incident_id is null then ${ownAlertIsOpen} else
  coalesce(${ownAlertIsOpen}, (select closed_at is null from incident where id = incident_id))
  and not exists (
    select from message later
    where later.incident_id = claimed.incident_id and later.seq > claimed.seq
      and (later.recipient, later.medium) = (claimed.recipient, claimed.medium)
      and later.session_id is not distinct from claimed.session_id)
  and not (medium = 'call' and alert_id is not null and exists (
    select from acknowledgement
    where incident_id = claimed.incident_id and created_at >= claimed.occurred_at)) end`;

const pushAddress = sql`case when medium = 'push' then (
  select address from push_address join app_user on app_user.id = user_id
  where session_id = claimed.session_id and app_user.academy_id = claimed.academy_id) end`;

/**
 * Leases those of these messages that are still due, and that no other worker is taking.
 * Waiting for the gateway or the account uses up none of the daily cap.
 */
export async function claimDue(db: Db, ids: string[], terms: ClaimTerms): Promise<Claim[]> {
  const { now, mediaToPrepare } = terms;
  const { rows } = await sql<Claim>`
    with chosen as materialized (
      select id, left_at is not null as may_have_left,
        left_at is null and medium <> all(${mediaToPrepare}) as leaving,
        left_at is null and (trouble is null or state = 'queued') as counts
      from message
      where id = any(${ids}) and due_at <= ${now} and (left_at is not null or not ${mustWait(now)})
      for no key update skip locked
    ), claimed as (
      update message set turn = turn + 1, due_at = ${after(now, LEASE)},
        left_at = case when leaving then ${now} else left_at end,
        called_at = case when leaving then ${now} else called_at end,
        holds_line = not (leaving or accepted or withdrawn)
      from chosen where message.id = chosen.id and message.id = any(${ids})
      returning message.*, may_have_left, counts, type = 'staff_alert' as to_staff,
        ${carriesLink} as carries_link, ${overtakers} as overtakers
    ), counted as (
      insert into message_tally as tally (academy_id, day, to_staff, attempts)
      select academy_id, ${seoulDay(now)}::date, to_staff, count(*) from claimed
      where counts group by academy_id, to_staff order by academy_id, to_staff
      on conflict (academy_id, day, to_staff)
        do update set attempts = tally.attempts + excluded.attempts
      returning academy_id, to_staff, true as counts, attempts
    )
    select id, turn, academy_id, route_id, type, recipient, variables, occurred_at, withdrawn,
      resent_at, state, channel, fail_reason, trouble, due_at, attempt, retried, left_at, called_at,
      accepted, holds_line, receipt, shared_by, event_id, local_id, may_have_left, carries_link, overtakers,
      incident_id, medium, ${pushAddress} as push_address, ${alertIsOpen} as alert_is_open,
      coalesce((
        select removed_at is not null or deleted_at is not null or phone <> recipient
        from guardian join student on student.id = guardian.student_id
        where guardian.id = guardian_id), false) as recipient_removed,
      coalesce(attempts + 1 - row_number() over (
        partition by academy_id, to_staff, counts order by seq desc), 0) as nth_today
    from claimed left join counted using (academy_id, to_staff, counts)
    order by to_staff desc, seq`.execute(db);
  return rows;
}

/**
 * The last step before calls that can reach a phone: stores each receipt, whose envelope it shares,
 * and that it is leaving. Gives the ids of the claims that may still go.
 */
export async function noteLeaving(
  db: Db,
  claims: readonly Claim[],
  calledAt: string,
): Promise<Set<string>> {
  if (claims.length === 0) return new Set();
  const ids = claims.map(({ id }) => id);
  const now = new Date(calledAt);
  const { rows } = await sql<{ id: string }>`
    with leaving as materialized (
      select id, claim.receipt, "sharedBy"
      from json_to_recordset(${JSON.stringify(claims, ['id', 'turn', 'receipt', 'sharedBy'])})
        as claim (id uuid, turn int, receipt text, "sharedBy" uuid[])
      join message using (id, turn)
      where message.id = any(${ids}) and not withdrawn and not ${mustWait(now)}
      for no key update of message skip locked
    )
    update message set left_at = coalesce(left_at, ${calledAt}), called_at = ${calledAt},
      holds_line = false, receipt = leaving.receipt, shared_by = "sharedBy"
    from leaving where message.id = leaving.id and message.id = any(${ids})
    returning message.id`.execute(db);
  return new Set(rows.map(({ id }) => id));
}
