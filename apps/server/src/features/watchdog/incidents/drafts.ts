import type { Medium } from '@pickup/core/contract/ladder';
import type { MessageVariables } from '@pickup/core/messages/compose';
import { RUNGS, type Rung } from '@pickup/core/watchdog/ladder';
import { isVanUnreachable } from '@pickup/core/watchdog/ladder-incidents';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/database.ts';
import type { MessageDraft } from '../../messages/index.ts';
import type { AlertRow, IncidentRow } from './load.ts';
import type { People, Person } from './people.ts';

/** A message, yet to be addressed. */
export type News = Omit<MessageDraft, 'recipient'>;

/** One name stands for all, so that the message stays short. */
const firstOf = ([first = '', ...others]: string[], counter: string): string =>
  others.length > 0 ? `${first} 외 ${others.length}${counter}` : first;

function wordingFor(
  incident: IncidentRow,
  alerts: AlertRow[],
  now: Date,
): MessageVariables['wording'] {
  if (incident.ladder === 'drill') return 'drill';
  return isVanUnreachable(alerts, now) ? 'van_unreachable' : undefined;
}

/** It tells of the gravest kind, and names only the routes and children of which that is true. */
export async function newsOf(
  db: Db,
  incident: IncidentRow,
  alerts: AlertRow[],
  now: Date,
): Promise<News> {
  const [gravest] = alerts;
  const alike = alerts.filter(({ kind }) => kind === gravest?.kind);
  const routeIds = alike.map(({ routeId }) => routeId);
  const studentIds = alike.flatMap((alert) => alert.studentIds);
  const namesIn = (table: string, ids: string[]): RawBuilder<string[]> =>
    sql<string[]>`array(select name from ${sql.table(table)} where id = any(${ids}) order by name)`;

  const { academy, routes, students } = await db
    .selectFrom('academy')
    .select('name as academy')
    .select(namesIn('route', routeIds).as('routes'))
    .select(namesIn('student', studentIds).as('students'))
    .executeTakeFirstOrThrow();

  return {
    type: 'staff_alert',
    academyId: incident.academyId,
    incidentId: incident.id,
    alertId: gravest?.id,
    routeId: gravest?.routeId,
    tripId: gravest?.tripId,
    occurredAt: now,
    variables: {
      academy,
      route: firstOf(routes, '개 노선'),
      student: firstOf(students, '명'),
      kind: gravest?.kind,
      wording: wordingFor(incident, alerts, now),
    },
  };
}

function address(news: News, { name, phone, sessionIds }: Person, medium: Medium): MessageDraft[] {
  const draft = { ...news, medium, recipient: phone, variables: { ...news.variables, to: name } };
  return medium === 'push' ? sessionIds.map((sessionId) => ({ ...draft, sessionId })) : [draft];
}

function inPlaceOfCall(draft: MessageDraft): MessageDraft {
  if (draft.medium !== 'call') return draft;
  const wording = draft.variables.wording === 'drill' ? 'drill' : 'no_calls';
  return { ...draft, medium: 'text', variables: { ...draft.variables, wording } };
}

/** What these rungs send. Someone who is in several audiences gets one of each medium. */
export function draftsFor(
  news: News,
  rungs: Rung[],
  people: People,
  canCall: boolean,
): MessageDraft[] {
  const drafts = rungs
    .map((rung) => RUNGS[rung])
    .flatMap(({ audiences, media }) =>
      audiences
        .flatMap((audience) => people[audience])
        .flatMap((person) => media.flatMap((medium) => address(news, person, medium))),
    )
    .map((draft) => (canCall ? draft : inPlaceOfCall(draft)));
  const keyOf = (it: MessageDraft): string => [it.medium, it.recipient, it.sessionId].join();
  return [...new Map(drafts.map((draft) => [keyOf(draft), draft])).values()];
}
