import { ApiError, found } from '@pickup/core/api-error';
import {
  getFamily,
  getFamilyToday,
  makeOwnChoices,
  reportAbsence,
  streamChildsVan,
  type FamilyAbsence,
  type FamilyDay,
} from '@pickup/core/contract/family';
import { makeRequest, takeBackRequest } from '@pickup/core/contract/family-requests';
import {
  askFamilyCode,
  checkFamilyInvitation,
  endOwnSignIn,
  resumeFamilySession,
  startFamilySession,
  withdrawOwnConsent,
} from '@pickup/core/contract/family-sign-in';
import { admitFamily, type Family, type Guardianship } from '../../access/family.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Feature } from '../../http/feature.ts';
import { recordLinkConsent } from '../roster/index.ts';
import { changeAbsence } from './absence.ts';
import { changeChoices } from './choices.ts';
import { deviceName } from './device-name.ts';
import { viewFamily, viewToday } from './family-view.ts';
import { followVan } from './follow-van.ts';
import { addRequest, removeRequest } from './requests.ts';
import { sendCode } from './send-code.ts';
import { checkInvitation, signIn } from './sign-in.ts';
import { signInCookie, tokenInCookies } from './sign-in-cookie.ts';
import { isSignedIn, signInsOf } from './sign-ins.ts';
import { watchersInFamily } from './van-watchers.ts';

function daysWithin({ fromDay, toDay, routeId }: FamilyAbsence, days: FamilyDay[]): FamilyDay[] {
  const within = days.filter(({ day }) => fromDay <= day && day <= toDay);
  if (within[0]?.day !== fromDay || within.at(-1)?.day !== toDay) {
    throw new ApiError('beyond_family_days');
  }
  const rides = within.flatMap((day) => day.rides);
  if (!rides.some((ride) => (routeId ?? ride.routeId) === ride.routeId)) {
    throw new ApiError('not_a_ride_day');
  }
  return within;
}

/** What the family's page calls. */
export const serveFamilyEndpoints: Feature = (api, services) => {
  const { acrossAcademies, withAcademy } = services.database;

  /** One transaction in the academy of the child whom the path names. */
  function aboutChild<Result>(
    { family, params }: { family: Family; params: { id: string } },
    work: (db: Db, child: Guardianship) => Promise<Result>,
  ): Promise<Result> {
    const child = found(family.children.find(({ studentId }) => studentId === params.id));
    return withAcademy(child.academyId, (db) => work(db, child));
  }

  api.serve(askFamilyCode, ({ body, request }) => sendCode(services, body.phone, request.ip));

  api.serve(checkFamilyInvitation, ({ body }) => checkInvitation(services, body.invitation));

  api.serve(startFamilySession, async ({ body, request, reply }) => {
    const browser = { address: request.ip, device: deviceName(request.headers['user-agent']) };
    const accessToken = await signIn(services, body, browser);
    reply.header('set-cookie', signInCookie(services, accessToken));
    return { accessToken };
  });

  api.serve(resumeFamilySession, async ({ request, now }) => {
    const token = tokenInCookies(request.headers.cookie);
    return { accessToken: (await isSignedIn(acrossAcademies, token, now)) ? token : null };
  });

  api.serve(endOwnSignIn, async ({ family, params }) => {
    const ended = await acrossAcademies
      .deleteFrom('familySignIn')
      .where('id', '=', params.id)
      .where(signInsOf(family))
      .returning('id')
      .executeTakeFirst();
    found(ended);
    // The word ends that sign-in's streams.
    for (const { academyId } of family.children) services.changes.announce({ academyId });
  });

  api.serve(getFamily, ({ family }) => viewFamily(services, family));
  api.serve(getFamilyToday, ({ family }) => viewToday(services, family));

  api.serve(streamChildsVan, async ({ family, params, query, request, reply }) => {
    const child = found(family.children.find(({ studentId }) => studentId === params.id));
    const watchers = await watchersInFamily(services, family, child);
    const watcher = found(watchers.find(({ routeId }) => routeId === query.routeId));
    const stream = api.openStream(reply, family.signInId);
    followVan(services, stream, watcher, async () => {
      const { children } = await admitFamily(services, request.headers.authorization);
      found(children.find(({ guardianId }) => guardianId === child.guardianId));
    });
  });

  api.serve(reportAbsence, (call) => {
    const pickDays = (days: FamilyDay[]): FamilyDay[] => daysWithin(call.body, days);
    return aboutChild(call, (db, child) =>
      changeAbsence(db, services, child, { ...call.body, pickDays }),
    );
  });

  api.serve(makeRequest, (call) =>
    aboutChild(call, (db, child) => addRequest(db, services, child, call.body)),
  );

  api.serve(takeBackRequest, (call) =>
    aboutChild(call, (db, child) => removeRequest(db, services, child, call.params.requestId)),
  );

  api.serve(makeOwnChoices, (call) =>
    aboutChild(call, (db, { guardianId }) => changeChoices(db, guardianId, call.body)),
  );

  api.serve(withdrawOwnConsent, (call) =>
    aboutChild(call, async (db, { academyId, guardianId: id }) => {
      await lockRoster(db);
      await recordLinkConsent(db, [id], false, { actor: { id, name: '' }, at: call.now });
      afterCommit(db, () => services.changes.announce({ academyId }));
    }),
  );
};
