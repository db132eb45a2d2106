// Which of a device's answers a change outdates. The app and the rush-hour benchmark both ask here.
import { listAlerts, listRepeatedSightings } from '../contract/alerts.ts';
import { getDayNews } from '../contract/announcements.ts';
import { getBoard, listRuns } from '../contract/board.ts';
import type { Answer, Endpoint } from '../contract/endpoint.ts';
import type { RouteChange } from '../contract/live.ts';
import { getGatewayState, getNoticeLog, listNotices } from '../contract/notices.ts';
import { getStudentDay, getToday, listVans } from '../contract/today.ts';
import { getTrip, listTrips } from '../contract/trips.ts';

export interface Staleness extends Omit<RouteChange, 'routeId'> {
  /** Without it, any route may have changed. */
  routeId?: string;
  /** This device made the change, and has its receipt. */
  isOwn?: boolean;
}

export interface Held<Data = unknown> {
  path: string;
  input?: { params?: { id?: string }; query?: { routeId?: string; status?: string } };
  /** Absent while it is being fetched, since it may then turn out to be anything. */
  answer?: Data;
}

type Rule<Data> = (change: Staleness, held: Held<Data>) => boolean;

const rule = <E extends Endpoint>(
  { path }: E,
  outdates: Rule<Answer<E>>,
): [string, Rule<unknown>] => [path, outdates as Rule<unknown>];

const concerns = ({ routeId }: Staleness, id: string | undefined): boolean =>
  !routeId || !id || routeId === id;

const changesRun = ({ kind }: Staleness): boolean => kind !== 'delivery';
const isOthersRunChange = (change: Staleness): boolean => changesRun(change) && !change.isOwn;
const isUnexplained = ({ kind }: Staleness): boolean => !kind;

/** A tap can alter or end a warning. Only the watchdog raises one. */
const changesWarnings: Rule<unknown[]> = (change, { answer }) =>
  isUnexplained(change) || (changesRun(change) && answer?.length !== 0);

const RULES = new Map([
  rule(
    getBoard,
    (change, { input }) =>
      isOthersRunChange(change) && (isUnexplained(change) || concerns(change, input?.params?.id)),
  ),
  rule(listRuns, isOthersRunChange),
  rule(listAlerts, changesWarnings),
  rule(listRepeatedSightings, changesWarnings),
  rule(listNotices, (change, { input, answer }) => {
    const { delivered, isOwn } = change;
    const isShown = answer?.some(
      ({ id, status }) => id === delivered?.id && status === delivered.status,
    );
    return concerns(change, input?.query?.routeId) && !isOwn && !isShown;
  }),
  rule(getNoticeLog, (change, { input, answer }) => {
    const hasNoFailure = input?.query?.status === 'failed' && answer?.notices.length === 0;
    return isUnexplained(change) || !hasNoFailure;
  }),
  rule(getGatewayState, (change, { answer }) => isUnexplained(change) || answer?.trouble !== null),
  // A run that has changed is fetched by itself, with `getTodayRuns`.
  rule(getToday, isUnexplained),
  rule(listVans, isUnexplained),
  // A tap can end a run that has news, and with it the news.
  rule(getDayNews, (change, { answer }) => {
    const run = answer?.runs.find(({ routeId }) => routeId === change.routeId);
    const hasNews =
      run && (run.delayMinutes > 0 || run.cancelled || run.vehicleId !== run.usualVehicleId);
    const mayHaveNews = !answer || hasNews === true;
    return isUnexplained(change) || (changesRun(change) && !change.indirect && mayHaveNews);
  }),
  rule(getStudentDay, () => true),
  rule(listTrips, changesRun),
  rule(
    getTrip,
    ({ routeId }, { answer }) =>
      !answer || (routeId ? answer.routeIds.includes(routeId) : answer.state === 'active'),
  ),
]);

/** Whether an answer has to be fetched again, once it shows all that the change itself told. */
export function isOutdated(held: Held, change: Staleness): boolean {
  if (change.scope === 'academy') return true;
  if (change.scope === 'position' && held.path !== getTrip.path) return false;
  return RULES.get(held.path)?.(change, held) ?? false;
}
