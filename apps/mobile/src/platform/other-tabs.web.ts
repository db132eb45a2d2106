import type * as Twin from './other-tabs';

const channel = new BroadcastChannel('other-tabs');

export const otherTabs: typeof Twin.otherTabs = {
  tell: () => channel.postMessage(null),
  onTold: (listener) => channel.addEventListener('message', listener),
};
