import { ReachResult, type Reach } from '@pickup/core/contract/ladder';
import { sql, type RawBuilder } from 'kysely';

const RESULTS = sql`(${ReachResult.options}::text[])`;

const resultOfMessage = sql`case
  when channel = 'call_answered' then 'answered'
  when state = 'sent' then 'delivered'
  when state = 'queued' then 'waiting'
  when fail_reason = 'too_late' and trouble is null and not retried then 'not_needed'
  else 'failed' end`;

/** What came of the messages about the row `incident`, by person and medium. */
export const reachesOfIncident: RawBuilder<Reach[]> = sql`(
  select coalesce(json_agg(it), '[]') from (
    select coalesce(max(variables ->> 'to'), '') as name, recipient as phone, medium,
      min(occurred_at) as first_at, count(distinct occurred_at)::int as tries,
      ${RESULTS}[min(array_position(${RESULTS}, ${resultOfMessage}))] as result
    from message where incident_id = incident.id
    group by recipient, medium order by min(seq)) it)`;
