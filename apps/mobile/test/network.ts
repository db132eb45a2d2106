import { API_PREFIX } from '@pickup/core/contract/endpoint';

type Meddler = (call: string, forward: () => Promise<Response>) => Promise<Response>;

const realFetch = globalThis.fetch;

/** What lies between the app and the real server. A call reads like `POST /sends`. */
export const network = {
  airplaneMode: false,
  meddle: null as Meddler | null,
  answered: [] as { call: string; status: number }[],
  statusesOf: (call: RegExp) => network.answered.filter((each) => call.test(each.call)).map(({ status }) => status),
};

export const resetNetwork = () => void Object.assign(network, { airplaneMode: false, meddle: null, answered: [] });

export const phoneFetch: typeof fetch = async (input, init) => {
  // Expo's fetch fails with a plain Error, where a browser's fails with a TypeError.
  if (network.airplaneMode) throw new Error('fetch failed: The Internet connection appears to be offline.');
  const { method = 'GET', url } = input instanceof Request ? input : { ...init, url: input };
  const call = `${method} ${new URL(url).pathname.replace(API_PREFIX, '')}`;
  const forward = () => realFetch(input, init);
  const response = await (network.meddle?.(call, forward) ?? forward());
  network.answered.push({ call, status: response.status });
  return response;
};
