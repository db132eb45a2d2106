import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import type { Notice } from '@pickup/core/contract/notice';
import type { Trip, TripDetail } from '@pickup/core/contract/trips';
import type { Driver } from './driver.ts';
import type { Account, Cast, Child, Stage } from './stage-client.ts';

export const [MINJUN, SEOYEON] = ['김민준', '이서연'];

export async function signIn(app: Driver, { email, password }: Account) {
  await app.type({ label: 'Email' }, email);
  await app.type({ label: 'Password' }, password);
  await app.tap({ button: 'Sign in' });
  await app.seeNo({ button: 'Sign in' });
}

/** Signs a new academy's chaperone in, and opens their route. */
export async function openBoard(
  app: Driver,
  stage: Stage,
  children: Child[] = [{ name: MINJUN }, { name: SEOYEON }],
) {
  const cast = await stage.addAcademy(children);
  await signIn(app, cast.chaperone);
  await app.tap({ id: `run-${cast.route.name}` });
  await app.see({ id: `card-${children[0]!.name}` });
  return { ...cast, ...recordsOf(stage, cast) };
}

export async function tapBoarding(app: Driver, ...names: string[]) {
  for (const name of names) await app.tap({ id: `tick-${name}` });
  await app.tap({ button: `Send boarding (${names.length})` });
  await app.see({ id: 'countdown' });
}

export const seeStatus = (app: Driver, name: string, status: string) =>
  app.see({ id: `status-${name}` }, status);

export async function board(app: Driver, ...names: string[]) {
  await tapBoarding(app, ...names);
  await app.pass(CANCEL_WINDOW);
  for (const name of names) await seeStatus(app, name, 'aboard');
  await app.see({ id: 'trip-state' }, 'On trip');
}

/** What the server holds, as the academy's administrator reads it. */
function recordsOf(stage: Stage, { admin, route }: Cast) {
  return {
    notices: () => stage.ask<Notice[]>(admin, `GET /notices?routeId=${route.id}`),
    trip: async () => {
      const [trip] = await stage.ask<Trip[]>(admin, 'GET /trips');
      return stage.ask<TripDetail>(admin, `GET /trips/${trip!.id}`);
    },
  };
}
