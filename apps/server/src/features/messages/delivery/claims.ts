import type { Medium } from '@pickup/core/contract/ladder';
import type { PushAddress } from '@pickup/core/contract/push';
import type { MessageFacts } from '@pickup/core/messages/compose';
import type { Perishable } from '@pickup/core/messages/too-late';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { carriesLink } from '../../../access/guardian-link.ts';
import { compiledOnce } from '../../../db/compiled-once.ts';
import type { Db } from '../../../db/database.ts';
import { mustWait, overtakers } from './line.ts';
import { after, LEASE, type Progress } from './progress.ts';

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
  /** This turn counted it, and the academy had made all of the day's attempts. */
  beyondCap: boolean;
}

export interface ClaimTerms {
  now: Date;
  /** For any other medium, the claim itself notes that the message is leaving. */
  mediaToPrepare: Medium[];
  dailyCap: number;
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

const recipientRemoved = sql`coalesce((
  select removed_at is not null or deleted_at is not null or phone <> recipient
  from guardian join student on student.id = guardian.student_id
  where guardian.id = guardian_id), false)`;

type ClaimInput = ClaimTerms & { ids: string[]; today: Day; leasedUntil: string };

const lease = compiledOnce<ClaimInput, { claims: string }>(
  (_, { ids, now, today, leasedUntil, mediaToPrepare, dailyCap }) => sql`
    with chosen as materialized (
      select ctid as place, left_at is not null as may_have_left,
        left_at is null and medium <> all(${mediaToPrepare}) as leaving,
        left_at is null and (trouble is null or state = 'queued') as counts
      from message
      where id = any(${ids}) and due_at <= ${now} and (left_at is not null or not ${mustWait(now)})
      for no key update skip locked
    ), claimed as (
      update message set turn = turn + 1, due_at = ${leasedUntil},
        left_at = case when leaving then ${now} else left_at end,
        called_at = case when leaving then ${now} else called_at end,
        holds_line = not (leaving or accepted or withdrawn)
      from chosen where message.ctid = chosen.place
      returning message.*, may_have_left, counts, type = 'staff_alert' as to_staff,
        ${carriesLink} as carries_link, ${overtakers} as overtakers
    ), counted as (
      insert into message_tally as tally (academy_id, day, to_staff, attempts)
      select academy_id, ${today}::date, to_staff, count(*) from claimed
      where counts group by academy_id, to_staff order by academy_id, to_staff
      on conflict (academy_id, day, to_staff)
        do update set attempts = tally.attempts + excluded.attempts
      returning academy_id, to_staff, greatest(attempts - ${dailyCap}::bigint, 0) as excess
    ), beyond_cap as (
      select id from counted, lateral (
        select id from claimed
        where counts and (academy_id, to_staff) = (counted.academy_id, counted.to_staff)
        order by seq desc limit excess) latest
      where excess > 0
    )
    -- As one text, which costs this process a fraction of so many columns.
    select coalesce(json_agg(claim), '[]')::text as claims from (
      select id, turn, type, medium, recipient, variables, withdrawn, overtakers,
        state, channel, trouble, attempt, retried, accepted, receipt,
        academy_id as "academyId", route_id as "routeId", event_id as "eventId",
        local_id as "localId", incident_id as "incidentId", occurred_at as "occurredAt",
        resent_at as "resentAt", fail_reason as "failReason", due_at as "dueAt",
        left_at as "leftAt", called_at as "calledAt", holds_line as "holdsLine",
        shared_by as "sharedBy", may_have_left as "mayHaveLeft", carries_link as "carriesLink",
        ${pushAddress} as "pushAddress", ${alertIsOpen} as "alertIsOpen",
        ${recipientRemoved} as "recipientRemoved", id in (table beyond_cap) as "beyondCap"
      from claimed order by to_staff desc, seq) claim`,
);

/**
 * Leases those of these messages that are still due, and that no other worker is taking.
 * Waiting for the gateway or the account uses up none of the daily cap.
 */
export async function claimDue(db: Db, ids: string[], terms: ClaimTerms): Promise<Claim[]> {
  const today = seoulDay(terms.now);
  const [leased] = await lease(db, { ...terms, ids, today, leasedUntil: after(terms.now, LEASE) });
  return JSON.parse(leased?.claims ?? '[]') as Claim[];
}
