import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { addBusyAcademy, rowsOf, textOf, type BusyAcademy } from '../busy-academy.ts';
import { startTestServer } from '../server.ts';
import { operationsIn, requestsFor, type Operation } from './requests.ts';

// The long run: FUZZ_REQUESTS=50000.
const REQUESTS = Number(process.env.FUZZ_REQUESTS ?? 700);
const REQUESTS_PER_VISIT = 5;
const SECRET = '남의학원';

const server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '100000' } });
afterAll(server.close);
const openApi = await fetch(`${server.url}/api/v1/openapi.json`);
const operations = operationsIn((await openApi.json()) as Parameters<typeof operationsIn>[0]);
const theirs = await addBusyAcademy(server, SECRET);

/** Ids of the kind that a field or its path names: mostly ours, sometimes theirs. */
const idsFor =
  (ours: BusyAcademy, { path }: Operation) =>
  (field: string) => {
    const subject = (field === 'id' ? path.split('/{id}')[0]!.split('/').at(-1)! : field)
      .toLowerCase()
      .replace('sign-in', 'signIn')
      .replace(/staff|chaperone/, 'user');
    const ofKind = ({ ids }: BusyAcademy) =>
      Object.entries(ids).flatMap(([kind, id]) => (subject.includes(kind) ? id : []));
    return [ours, ours, ours, theirs].flatMap(ofKind);
  };

/** Someone who may make the call, mostly, and the academy as far as it is theirs. */
async function callerOf({ description }: Operation, ours: BusyAcademy, seed: number) {
  if (!description?.includes('guardian')) {
    return {
      caller: await ours.addStaff({ role: seed % 8 === 0 ? 'chaperone' : 'admin' }),
      own: ours,
    };
  }
  // Staff may have deleted this round's children by now.
  const fresh = await addBusyAcademy(server);
  const ids = { ...fresh.ids, student: fresh.ids.student.slice(0, 1) };
  return { caller: fresh.family, own: { ...fresh, ids } };
}

test('generated requests get no 5xx, and nothing of another academy', { timeout: 0 }, async () => {
  const before = await rowsOf(server, theirs.id);
  const faults = new Map<string, string>();
  let seed = fc.readConfigureGlobal().seed!;
  let [sent, succeeded] = [0, 0];

  while (sent < REQUESTS) {
    // A round may delete its own students or sign its callers out, so each starts afresh.
    const ours = await addBusyAcademy(server);
    const everything = fc.shuffledSubarray(operations, { minLength: operations.length });
    for (const operation of (await fc.sample(everything, { seed: seed++, numRuns: 1 })).flat()) {
      const { caller, own } = await callerOf(operation, ours, seed);
      const requests = requestsFor(operation, idsFor(own, operation));
      const sample = { seed: seed++, numRuns: REQUESTS_PER_VISIT, unbiased: true };
      for (const { url, type, body } of await fc.sample(requests, sample)) {
        const { method, path } = operation;
        const authorization = `Bearer ${await caller.token()}`;
        const headers = { authorization, ...(type && { 'content-type': type }) };
        const response = await fetch(server.url + url, { method, headers, body });
        const answer = await textOf(response);
        const asked = `${url} ${String(body)}`;
        const leaks = [SECRET, theirs.id, ...Object.values(theirs.ids).flat()].filter(
          (secret) => answer.includes(secret) && !asked.includes(secret),
        );
        if (response.status >= 500 || leaks.length > 0) {
          faults.set(`${method} ${path}: ${response.status} ${leaks.join()}`, asked.slice(0, 400));
        }
        sent++;
        if (response.ok) succeeded++;
      }
    }
  }

  expect(Object.fromEntries(faults)).toEqual({});
  expect(await rowsOf(server, theirs.id)).toEqual(before);
  expect(succeeded / sent, 'the share that gets past validation').toBeGreaterThan(0.3);
});
