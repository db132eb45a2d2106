import type { FamilyToday, FamilyView } from '@pickup/core/contract/family';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { createAction, type Action } from '../action.ts';
import { follow, type Followed } from '../follow.ts';
import { requestsTo, type Request } from '../request.ts';

export const FAMILY_API = '/api/v1/family';

/** A signed-in family's part of the server. */
export interface Family {
  /** The vans and what has happened, apart from the rest because it changes far more often. */
  today: Followed<FamilyToday>;
  overview: Followed<FamilyView>;
  /** Resolves once the page shows the change. */
  change: Request;
  action: Action;
}

const isAfoot = ({ rides }: FamilyToday): boolean =>
  rides.some(({ late, standing }) => late && (standing === 'waiting' || standing === 'aboard'));

export function openFamily(token: string): Family {
  const request = requestsTo(FAMILY_API, token);
  const today = follow<FamilyToday>({
    load: () => request('GET', '/today'),
    lifeOf: (view) => (isAfoot(view) ? 10 * SECOND : MINUTE),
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
  return { today, overview, change, action: createAction() };
}
