import { expect, test } from 'vitest';
import { simulateNhn } from '../testing/nhn.ts';
import { gatewayClient, turnedAway } from './http.ts';

test('a refused connection certainly did nothing, and a broken one may have', async () => {
  const gateway = simulateNhn();
  gateway.conditions.fault = () => 'lose_request';
  const limits = { GATEWAY_TIMEOUT_MS: 5000, GATEWAY_RATE: 10 };
  const http = gatewayClient((await gateway.openDoor()).NHN_URL!, limits, () => ['x-key', 'key']);
  const wasTurnedAway = () => http('send').post('send', { retry: 0 }).catch(turnedAway);

  expect(await wasTurnedAway()).toBe(false);
  await gateway[Symbol.asyncDispose]();
  expect(await wasTurnedAway()).toBe(true);
});
