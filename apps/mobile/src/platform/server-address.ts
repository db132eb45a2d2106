const address: unknown = process.env.EXPO_PUBLIC_SERVER_URL;

// Only a development build may use plain HTTP, to reach a trial on the developer's computer.
const allowed = __DEV__ ? /^https?:\/\// : /^https:\/\//;
if (typeof address !== 'string' || !allowed.test(address)) {
  throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set to the server’s https address.');
}

/** Fixed when the app is built, so that nobody can be talked into typing a false one. */
export const SERVER_URL = new URL(address).origin;
