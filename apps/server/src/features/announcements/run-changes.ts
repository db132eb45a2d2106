import { newsOf, ridersConcerned } from '@pickup/core/announcements/run-change';
import { ApiError } from '@pickup/core/api-error';
import type { Announcement, Mailing, RunChange } from '@pickup/core/contract/announcements';
import type { Board } from '@pickup/core/contract/board';
import { koreanDay } from '@pickup/core/families/korean-day';
import { DIRECTION_NAMES } from '@pickup/core/messages/compose';
import { RIDE_SEPARATOR } from '@pickup/core/messages/news';
import { groupsOf } from '@pickup/core/messages/share';
import { isActive } from '@pickup/core/runs/trip-rules';
import { seoulDay } from '@pickup/core/seoul-time';
import { v7 as newId } from 'uuid';
import { routesInReach } from '../../access/route-reach.ts';
import { afterCommit } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import { endTripIfOver, loadBoards, lockOwnRuns, type Act } from '../runs/index.ts';
import { changeRuns, loadAnnouncedVans, requireVehicle } from '../timetable/index.ts';
import { draftsOf, mail, mailingOf, type ChildNews } from './mailing.ts';

/** Whether the change says anything that the run's families have not been told already. */
function isNews(change: RunChange, run: Board, announcedVan?: string | null): boolean {
  const { cancelled, delayMinutes } = run;
  if (change.kind === 'cancellation') {
    // Cancelling a run that has been made would hide any child whom it missed.
    return change.cancelled ? !cancelled && run.trip?.state !== 'ended' : cancelled;
  }
  if (cancelled) return false;
  if (change.kind === 'delay') return change.minutes !== delayMinutes;
  const usual = run.route.vehicleId;
  const wanted = change.vehicleId ?? usual;
  return wanted !== (announcedVan ?? usual) || wanted !== run.vehicleId;
}

const tripUnderWay = ({ trip, day }: Board): Board['trip'] =>
  trip && isActive(trip) && trip.day === day ? trip : null;

/** The runs for which an announcement is news. */
async function loadChangedRuns(
  { db, caller, now }: Act,
  { day, routeIds, change }: Announcement,
): Promise<Board[]> {
  const today = seoulDay(now);
  const [inReach, boards, announcedVans] = await Promise.all([
    routesInReach(db, caller, today, routeIds),
    loadBoards(db, routeIds, day, now),
    loadAnnouncedVans(db, day),
  ]);
  if (inReach.length < new Set(routeIds).size) throw new ApiError('not_found');
  if (day < today) throw new ApiError('day_passed');
  // A substitute's reach is for today, and says nothing of whose run it is tomorrow.
  if (day > today && caller.role !== 'admin') throw new ApiError('only_todays_runs');

  const runs = boards.filter(
    (run) =>
      (run.scheduled || run.cancelled) && isNews(change, run, announcedVans.get(run.route.id)),
  );
  if (runs.length === 0) throw new ApiError('nothing_to_announce');
  if (change.kind === 'van_change') {
    const isInAnotherVan = (run: Board): boolean => {
      const trip = tripUnderWay(run);
      return trip !== null && trip.vehicleId !== (change.vehicleId ?? run.route.vehicleId);
    };
    if (runs.some(isInAnotherVan)) throw new ApiError('run_on_the_road');
  }
  return runs;
}

async function detailsOf({ db }: Act, change: RunChange): Promise<ChildNews['variables']> {
  if (change.kind === 'delay') return { minutes: String(change.minutes) };
  if (change.kind === 'cancellation' || !change.vehicleId) return {};
  const { name, plate } = await requireVehicle(db, change.vehicleId);
  return { van: plate ? `${name}(${plate})` : name };
}

/** A child who is on several of the runs is told of them all at once. */
async function planAnnouncement(
  act: Act,
  announcement: Announcement,
): Promise<{ runs: Board[]; news: ChildNews[] }> {
  const { day, change } = announcement;
  const details = await detailsOf(act, change);
  const runs = await loadChangedRuns(act, announcement);
  const seats = runs.flatMap((run) =>
    ridersConcerned(run, change).map((rider) => ({ rider, route: run.route })),
  );
  const news = groupsOf(seats, ({ rider }) => rider.id).map((own): ChildNews => {
    const names = own.map(({ rider: { direction }, route }) =>
      direction ? DIRECTION_NAMES[direction] : route.name,
    );
    const rides = [...new Set(names)].join(RIDE_SEPARATOR);
    return {
      child: own[0].rider,
      routeId: own[0].route.id,
      variables: { ...details, news: newsOf(change), days: koreanDay(day), rides },
    };
  });
  return { runs, news };
}

export async function tryAnnouncement(act: Act, announcement: Announcement): Promise<Mailing> {
  const { news } = await planAnnouncement(act, announcement);
  return mailingOf(await draftsOf(act, newId(), news));
}

/** Changes the plan and queues the messages, in one transaction. It takes no child off a van. */
export async function makeAnnouncement(
  act: Act,
  { localId, ...announcement }: Announcement & { localId: string },
): Promise<Mailing> {
  const { db, services, caller, now } = act;
  const { day, routeIds, change } = announcement;
  const vehicleIds = change.kind === 'van_change' && change.vehicleId ? [change.vehicleId] : [];
  const [, first] = await inOrder(
    () => lockOwnRuns(act, { routeIds, vehicleIds }),
    () =>
      db
        .selectFrom('announcement')
        .select(['children', 'messages'])
        .where('localId', '=', localId)
        .executeTakeFirst(),
  );
  if (first) return { ...first, example: null };

  const { runs, news } = await planAnnouncement(act, announcement);
  const changedIds = runs.map(({ route }) => route.id);
  await changeRuns(db, changedIds, day, change);
  const mailing = await mail(act, await draftsOf(act, localId, news));
  await db
    .insertInto('announcement')
    .values({ localId, children: mailing.children, messages: mailing.messages, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // An empty van may now have nobody left to collect.
  if (change.kind === 'cancellation') {
    for (const trip of runs.flatMap((run) => tripUnderWay(run) ?? [])) {
      await endTripIfOver(db, trip, now);
    }
  }
  // Word of a route would refresh only its board, and not the screens that show the plan.
  afterCommit(db, () => services.changes.announce({ academyId: caller.academyId }));
  return mailing;
}
