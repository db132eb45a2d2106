import { randomUUID } from 'node:crypto';
import { setLocationConsent } from '@pickup/core/contract/accounts';
import { createSighting } from '@pickup/core/contract/alerts';
import { carryChild } from '@pickup/core/contract/board';
import type { Deed } from '@pickup/core/contract/crew-log';
import { createException, deleteException } from '@pickup/core/contract/exceptions';
import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import { closeTrip, createSend, withdrawEvent } from '@pickup/core/contract/sends';
import { changeVan, startTrip } from '@pickup/core/contract/trips';
import type { Call } from '../../../server/src/http/client';

/** Does a deed at once, through its own endpoint and with no log. */
export function doOnline(call: Call, deed: Deed): Promise<unknown> {
  const localId = randomUUID();
  const params = { id: 'tripId' in deed ? deed.tripId : '' };
  switch (deed.kind) {
    case 'tap': {
      const studentIds = deed.children.map(({ studentId }) => studentId);
      return call(createSend, { body: { ...deed, localId, studentIds } });
    }
    case 'correction':
      return call(withdrawEvent, { params: { id: deed.eventId! } });
    case 'departure':
      return call(startTrip, { body: { ...deed, localId } });
    case 'carrying':
      return call(carryChild, { params: { id: deed.routeId }, body: deed.child });
    case 'exception':
      return call(createException, { body: deed.exception });
    case 'exception_undone':
      return call(deleteException, { params: { id: deed.exceptionId } });
    case 'belts_check':
      return call(confirmBelts, { params });
    case 'empty_van_check':
      return call(confirmEmptyVan, { params });
    case 'sighting':
      return call(createSighting, { params, body: { localId } });
    case 'closure':
      return call(closeTrip, { params, body: deed });
    case 'van_change':
      return call(changeVan, { params, body: { ...deed, localId } });
    case 'consent':
      return call(setLocationConsent, { body: deed });
  }
}
