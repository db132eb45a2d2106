import type { Entry, Outcome } from '@pickup/core/contract/crew-log';
import type { Notice } from '@pickup/core/contract/notice';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import { requireRoute } from '../../access/route-reach.ts';
import { afterCommit } from '../../db/database.ts';
import { recordConsent } from '../accounts/index.ts';
import {
  carry,
  checkBelts,
  checkEmptyVan,
  closeTrip,
  depart,
  endTripOfRunIfOver,
  limitGuesses,
  moveToVan,
  recordRunException,
  undoRunException,
  withdraw,
  type Act,
} from '../runs/index.ts';
import { attendToSighting, recordSighting } from '../watchdog/index.ts';
import { applyTap } from './apply-tap.ts';
import { eventMeant, idMeant, tripMeant, type Earlier } from './references.ts';

export interface Effect extends Partial<Omit<Outcome, 'localId'>> {
  notices?: Notice[];
  /** The run that it changed, if that is not the one on which it was done. */
  routeId?: string;
  /** As the entries that follow must see them. */
  caller?: Staff;
}

/** Hands a deed to the function that serves its own endpoint. */
export async function applyDeed(
  act: Act,
  { localId, deed }: Entry,
  earlier: Earlier,
): Promise<Effect> {
  const { db, services, caller, now } = act;
  const realId = (id: string): string => idMeant(earlier, id);
  if (deed.kind === 'tap') return applyTap(act, localId, deed, realId);
  if (deed.kind !== 'consent') await requireRoute(db, caller, seoulDay(now), deed.routeId);

  switch (deed.kind) {
    case 'correction': {
      const eventId = await eventMeant(act, { ...deed, studentId: realId(deed.studentId) });
      if (eventId) await withdraw(act, eventId);
      return {};
    }
    case 'departure':
      await depart(act, { localId, routeId: deed.routeId, ageMs: 0 });
      return {};
    case 'carrying': {
      const { studentId, namesakes } = await limitGuesses(services, caller, () =>
        carry(act, deed.routeId, deed.child),
      );
      return studentId ? { madeId: studentId } : { refusal: 'ambiguous_name', namesakes };
    }
    case 'exception': {
      const studentId = realId(deed.exception.studentId);
      const { id } = await recordRunException(act, { ...deed.exception, studentId });
      await endTripOfRunIfOver(act, deed.routeId);
      return { madeId: id };
    }
    case 'exception_undone':
      await undoRunException(act, realId(deed.exceptionId));
      return {};
    case 'belts_check':
      await checkBelts(act, await tripMeant(act, deed, earlier));
      return {};
    case 'empty_van_check': {
      const { routeId } = await checkEmptyVan(act, await tripMeant(act, deed, earlier));
      return { routeId };
    }
    case 'sighting': {
      const tripId = await tripMeant(act, deed, earlier);
      const sighting = { localId, ageMs: 0, studentIds: deed.studentIds?.map(realId) };
      await recordSighting(db, caller, { tripId, sighting, now });
      afterCommit(db, () => void attendToSighting(services, caller.academyId, tripId));
      return {};
    }
    case 'closure': {
      const reasons = new Map(deed.children.map((it) => [realId(it.studentId), it.reason]));
      await closeTrip(act, await tripMeant(act, deed, earlier), reasons);
      return {};
    }
    case 'van_change':
      await moveToVan(act, await tripMeant(act, deed, earlier), {
        localId,
        vehicleId: deed.vehicleId,
      });
      return {};
    case 'consent': {
      const { locationConsent } = await recordConsent(db, services, caller, deed, now);
      return { caller: { ...caller, locationConsent } };
    }
  }
}
