import { seoulDay } from '@pickup/core/seoul-time';
import { dueRungs, rungsClimbed } from '@pickup/core/watchdog/ladder';
import {
  regroup,
  scopeOf,
  subjectsOf,
  type Regrouping,
} from '@pickup/core/watchdog/ladder-incidents';
import { sql } from 'kysely';
import { afterCommit, type Db } from '../../../db/database.ts';
import type { Services } from '../../../services.ts';
import { queueMessages } from '../../messages/index.ts';
import { draftsFor, newsOf } from './drafts.ts';
import { loadOpenTrouble, type AlertRow, type IncidentRow } from './load.ts';
import { peopleFor } from './people.ts';
import { ladderSettingsOf } from './settings.ts';

/** One academy's transaction, under the watchdog's lock. */
export interface Scene {
  db: Db;
  services: Services;
  academyId: string;
  now: Date;
}

const hasRungDue = (incident: IncidentRow, now: Date): boolean =>
  dueRungs(incident, ladderSettingsOf(incident), now).length > 0;

/** The academies for which `tellPeople` has work, even if none of their alerts changes. */
export async function academiesToTell(acrossAcademies: Db, now: Date): Promise<string[]> {
  const open = await loadOpenTrouble(acrossAcademies);
  const alertsOf = Map.groupBy(open.alerts, ({ academyId }) => academyId);
  const incidentsOf = Map.groupBy(open.incidents, ({ academyId }) => academyId);
  return [...new Set([...alertsOf.keys(), ...incidentsOf.keys()])].filter((academyId) => {
    const incidents = incidentsOf.get(academyId) ?? [];
    const changes = regroup(incidents, alertsOf.get(academyId) ?? [], now);
    return changes.length > 0 || incidents.some((incident) => hasRungDue(incident, now));
  });
}

/** Gathers an academy's open alerts into incidents, and takes each as far up its ladder as is due. */
export async function tellPeople(scene: Scene): Promise<void> {
  const { db, now } = scene;
  const before = await loadOpenTrouble(db);
  const changes = regroup(before.incidents, before.alerts, now);
  for (const change of changes) await store(scene, change);

  const { incidents, alerts } = changes.length > 0 ? await loadOpenTrouble(db) : before;
  for (const incident of incidents.filter((it) => hasRungDue(it, now))) {
    await climb(
      scene,
      incident,
      alerts.filter((alert) => scopeOf(alert) === incident.scope),
    );
  }
}

/** Has the screens that show these alerts reload. A drill has none, and is shown to everyone. */
export function announce({ db, services, academyId }: Scene, alerts: readonly AlertRow[]): void {
  const routeIds = alerts.length > 0 ? alerts.map(({ routeId }) => routeId) : [undefined];
  afterCommit(db, () =>
    routeIds.forEach((routeId) => services.changes.announce({ academyId, routeId })),
  );
}

async function store(scene: Scene, change: Regrouping): Promise<void> {
  const { db, now } = scene;
  if (change.action === 'open') {
    const { scope, ladder, alertIds } = change;
    await db
      .insertInto('incident')
      .values({ scope, ladder, alertIds, openedAt: now, climbedAt: now })
      .execute();
    return;
  }
  const incident = db.updateTable('incident').where('id', '=', change.id);
  if (change.action === 'follow') {
    await incident.set({ alertIds: change.alertIds, toldOf: change.toldOf }).execute();
    return;
  }
  const closed = await incident.set({ closedAt: now }).returning('ladder').executeTakeFirst();
  if (closed?.ladder === 'drill') announce(scene, []);
}

async function climb(scene: Scene, incident: IncidentRow, alerts: AlertRow[]): Promise<void> {
  const { db, services, now } = scene;
  const settings = ladderSettingsOf(incident);
  const [people, news] = await Promise.all([
    peopleFor(db, alerts, settings, seoulDay(now)),
    newsOf(db, incident, alerts, now),
  ]);
  const rungs = dueRungs(incident, settings, now, people.crew.length > 0);
  const climbed = incident.climbed + rungs.length;
  const isEscalated = rungsClimbed({ ...incident, climbed }).includes('administrators');
  const escalatedIds = isEscalated ? alerts.map(({ id }) => id) : [];
  const canCall = services.dispatcher.voice !== undefined;

  await queueMessages(db, services, draftsFor(news, rungs, people, canCall));
  await db
    .updateTable('incident')
    .set({ climbed, climbedAt: now, toldOf: subjectsOf(alerts) })
    .where('id', '=', incident.id)
    .execute();
  await db
    .updateTable('alert')
    .set({ escalatedAt: now })
    .where(sql<boolean>`id = any(${escalatedIds}) and escalated_at is null`)
    .execute();
  announce(scene, alerts);
}
