export default `
-- Its jobs only named messages, and each of those has its own due_at.
drop schema if exists pgboss cascade;

drop index message_due_at_idx, message_student_id_id_idx, message_academy_id_id_idx;
alter table alert add unique (academy_id, id);
alter table message rename status to state;
alter table message
  add seq bigint,
  add alert_id uuid,
  add channel text,
  add called_at timestamptz,
  add accepted boolean not null default false,
  add holds_line boolean not null default true,
  add foreign key (academy_id, alert_id) references alert (academy_id, id);

update message set
  seq = numbered.seq,
  state = split_part(state, '_', 1),
  channel = nullif(split_part(state, '_', 2), ''),
  holds_line = left_at is null
from (select id, row_number() over (order by id) as seq from message) numbered
where message.id = numbered.id;

update message set alert_id = (
  select id from alert
  where (trip_id, kind) = (message.trip_id, variables ->> 'kind') and raised_at <= occurred_at
  order by raised_at desc limit 1)
where type = 'staff_alert' and due_at is not null;

alter table message alter seq set not null;
alter table message
  alter seq add generated always as identity,
  add status text not null generated always as (case
    when state <> 'sent' then state when channel = 'kakao' then 'sent_kakao' else 'sent_sms' end) stored,
  -- No index names due_at itself, so a claim, a lease or a look-up need touch none of them.
  add unfinished boolean not null generated always as (due_at is not null) stored;
select setval(pg_get_serial_sequence('message', 'seq'), max(seq)) from message;

create index message_queue on message (student_id, recipient, seq) where unfinished;
create index on message (student_id, seq);
create index on message (academy_id, seq) where status = 'failed';

alter table message_tally add lms int not null default 0;

comment on column message.seq is
  'The order in which messages were queued, whatever any clock said.';
comment on column message.channel is
  'How it arrived; null until it has.';
comment on column message.status is
  'State and channel in one word, as the API and the exports show them.';
comment on column message.due_at is
  'When any worker may next take it up; null once nothing is left to do.';
comment on column message.unfinished is
  'It has a dueAt. The queue''s index holds these rows alone.';
comment on column message.turn is
  'Rises whenever it changes hands. A worker''s writes count only under its own turn.';
comment on column message.attempt is
  'Rises after each certain failure, which gives the next attempt a new reference.';
comment on column message.retried is
  'The one retry for a recipient who could not be reached is spent.';
comment on column message.left_at is
  'Written before the gateway is called. While it is null, the message has reached nobody.';
comment on column message.called_at is
  'Like leftAt, but a repeat moves it on.';
comment on column message.accepted is
  'The gateway has said that it has this attempt.';
comment on column message.holds_line is
  'While it is unfinished, later messages about this child to this number must wait.';
comment on column message.trouble is
  'A fault of the gateway or the account that this message met, even if it then went by SMS.';
`;
