import { expect, test } from 'vitest';
import { simulateNhn } from '../testing/nhn.ts';
import { gatewayClient, turnedAway } from './http.ts';

test('a refused connection certainly did nothing, and a broken one may have', async () => {
  const gateway = simulateNhn();
  gateway.conditions.fault = () => 'lose_request';
  const http = gatewayClient((await gateway.openDoor()).NHN_URL!, 5000, () => ['x-key', 'key']);
  const wasTurnedAway = () => http.post('send', { retry: 0 }).catch(turnedAway);

  expect(await wasTurnedAway()).toBe(false);
  await gateway[Symbol.asyncDispose]();
  expect(await wasTurnedAway()).toBe(true);
});
