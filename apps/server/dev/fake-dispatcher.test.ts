import { describeDispatcher } from '@pickup/gateways/testing/conformance';
import type { Delivery } from '@pickup/gateways/testing/simulator';
import { createFakeDispatcher } from './fake-dispatcher.ts';

describeDispatcher('The fake', () => {
  const ledger: Delivery[] = [];
  const dispatcher = createFakeDispatcher(({ recipient, text }, channel) => {
    ledger.push({ recipient, text, channel });
  });
  return Promise.resolve({ dispatcher, ledger });
});
