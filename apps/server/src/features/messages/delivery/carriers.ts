import type { Medium } from '@pickup/core/contract/ladder';
import type { Carrier, Outcome } from '@pickup/core/dispatcher';
import { pushWords } from '@pickup/core/messages/push-words';
import type { Services } from '../../../services.ts';
import { forgetPushAddress } from '../push-addresses.ts';
import type { Claim } from './claims.ts';

/** For what was queued by a server that had an ability which this one lacks. */
const NO_CARRIER: Carrier = { send: () => Promise.resolve({ result: 'failed' }) };

export const gatewayFor = ({ dispatcher }: Services, medium: Medium): Carrier | undefined =>
  ({ text: dispatcher, call: dispatcher.voice, push: undefined })[medium];

/** The pusher as a carrier of one message, so that the queue treats a push like any other. */
function pushCarrier({ pusher, database }: Services, claim: Claim): Carrier | undefined {
  const { pushAddress, variables, incidentId, id } = claim;
  if (!pusher || !pushAddress) return undefined;
  const push = { ...pushWords(variables), tag: (incidentId ?? id).replaceAll('-', '') };

  const forgetIfGone = async (outcome: Outcome): Promise<Outcome> => {
    const isGone = outcome.reason === 'recipient_removed';
    if (isGone) await forgetPushAddress(database.acrossAcademies, pushAddress);
    return outcome;
  };

  return {
    send: () => pusher.send(pushAddress, push).then(forgetIfGone),
    lookup: (attempt) => pusher.lookup(attempt).then(forgetIfGone),
  };
}

export const carrierOf = (services: Services, claim: Claim): Carrier =>
  gatewayFor(services, claim.medium) ?? pushCarrier(services, claim) ?? NO_CARRIER;
