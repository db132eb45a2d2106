import { API_PREFIX } from '@pickup/core/contract/endpoint';

const node = { fetch, AbortController, URL };

/** What lies between the app and the real server. A call reads like `POST /sends`. */
export const network = {
  airplaneMode: false,
  listeners: new Set<(state: { isConnected: boolean }) => void>(),
  /** Holds each request back until its promise resolves. */
  hold: null as ((call: string) => Promise<unknown>) | null,
  answered: [] as { call: string; status: number }[],
  statusesOf: (call: RegExp) =>
    network.answered.filter((each) => call.test(each.call)).map(({ status }) => status),
};

export function setAirplaneMode(on: boolean) {
  network.airplaneMode = on;
  network.listeners.forEach((listener) => listener({ isConnected: !on }));
}

export function resetNetwork() {
  Object.assign(network, { hold: null, answered: [] });
  setAirplaneMode(false);
}

class NativeResponse extends globalThis.expo.SharedObject<
  Record<string, (data?: unknown) => void>
> {
  source!: Response;
  get _rawHeaders() {
    return [...this.source.headers];
  }
  get status() {
    return this.source.status;
  }
  text() {
    return this.source.text();
  }
  arrayBuffer() {
    return this.source.arrayBuffer();
  }
  startStreaming() {
    this.relay().catch((error: unknown) => this.emit('didFailWithError', String(error)));
    return Promise.resolve(null);
  }
  cancelStreaming() {
    this.removeAllListeners('didReceiveResponseData');
  }
  private async relay() {
    const reader = this.source.body?.getReader();
    for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
      this.emit('didReceiveResponseData', new Uint8Array(next.value));
    }
    this.emit('didComplete');
  }
}

class NativeRequest {
  private readonly response: NativeResponse;
  private readonly controller = new node.AbortController();
  constructor(response: NativeResponse) {
    this.response = response;
  }
  async start(url: string, { method, headers }: RequestInit, body: BodyInit | null) {
    if (network.airplaneMode) throw new Error('The Internet connection appears to be offline.');
    const call = `${method!} ${new node.URL(url).pathname.replace(API_PREFIX, '')}`;
    await network.hold?.(call);
    const { signal } = this.controller;
    this.response.source = await node.fetch(url, { method, headers, body, signal });
    network.answered.push({ call, status: this.response.source.status });
  }
  cancel() {
    this.controller.abort();
  }
}

/** Swaps Node's networking for the phone's: React Native's classes, and Expo's fetch down to its native half. */
export function installPhoneNetworking() {
  Object.assign(globalThis.expo.modules, { ExpoFetchModule: { NativeRequest, NativeResponse } });
  const fromExpo = { URL, URLSearchParams };
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  // React Native installs its classes when one is first read, and only while there is no fetch.
  expect(new Headers()).toHaveProperty('map');
  Object.assign(globalThis, fromExpo, { fetch: jest.requireActual('expo/fetch').fetch });
}
