import type { FamilyToday, FamilyView, TodaysRide } from '@pickup/core/contract/family';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { createAction, type Action } from '../action.ts';
import { follow, type Followed } from '../follow.ts';
import { requestsTo, type Request } from '../request.ts';
import { isVanFlowing, type VanSource } from '../van-stream.ts';

export const FAMILY_API = '/api/v1/family';

/** A signed-in family's part of the server. */
export interface Family {
  token: string;
  /** The vans and what has happened, apart from the rest because it changes far more often. */
  today: Followed<FamilyToday>;
  overview: Followed<FamilyView>;
  /** Resolves once the page shows the change. */
  change: Request;
  action: Action;
}

const isAfoot = ({ late, standing }: TodaysRide): boolean =>
  late && (standing === 'waiting' || standing === 'aboard');

/** A ride whose van is on its stream tells of its own changes. */
const needsAsking = (ride: TodaysRide): boolean => isAfoot(ride) && !(ride.van && isVanFlowing());

export function movesOf({ token, today }: Family, { studentId, routeId }: TodaysRide): VanSource {
  return {
    path: `${FAMILY_API}/students/${studentId}/van?routeId=${routeId}`,
    token,
    onMove(van) {
      for (const ride of today.view?.rides ?? []) {
        if (ride.studentId === studentId && ride.routeId === routeId) ride.van = van;
      }
    },
    onEnd: today.refresh,
  };
}

export function openFamily(token: string): Family {
  const request = requestsTo(FAMILY_API, token);
  const today = follow<FamilyToday>({
    load: () => request('GET', '/today'),
    lifeOf: ({ rides }) => (rides.some(needsAsking) ? 10 * SECOND : MINUTE),
    endsWith: 'unauthenticated',
  });
  const overview = follow<FamilyView>({
    load: () => request('GET', ''),
    lifeOf: () => MINUTE,
    endsWith: 'unauthenticated',
  });

  async function change<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const answer = await request<Answer>(method, path, body);
    await Promise.all([today.refresh(), overview.refresh()]);
    return answer;
  }
  return { token, today, overview, change, action: createAction() };
}
