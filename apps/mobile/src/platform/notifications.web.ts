import type * as Twin from './notifications';

const ACCESS = { granted: 'allowed', default: 'unasked', denied: 'blocked' } as const;

// Safari on an iPhone has none until the app is on the home screen.
export const notificationAccess: typeof Twin.notificationAccess = () =>
  Promise.resolve('Notification' in window ? ACCESS[Notification.permission] : 'unsupported');

export const askForNotifications: typeof Twin.askForNotifications = async () => {
  await Notification.requestPermission();
};

export const remind: typeof Twin.remind = async ({ title, body }) => {
  const worker = await navigator.serviceWorker.getRegistration();
  await worker?.showNotification(title, { body, tag: 'reminder' });
};

export const openNotificationSettings: typeof Twin.openNotificationSettings = null;

const bytesOf = (base64url: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(base64url.replaceAll('-', '+').replaceAll('_', '/')), (it) =>
    it.charCodeAt(0),
  );

export const subscribeToPush: typeof Twin.subscribeToPush = async (serverKey) => {
  const { pushManager } = await navigator.serviceWorker.ready;
  const applicationServerKey = bytesOf(serverKey);
  // A browser keeps one subscription for a site, and the server's key changes with its secrets.
  const former = await pushManager.getSubscription();
  const formerKey = new Uint8Array(former?.options.applicationServerKey ?? new ArrayBuffer(0));
  if (formerKey.join() !== applicationServerKey.join()) await former?.unsubscribe();

  const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
  return { service: 'web', endpoint: subscription.endpoint, keys: { p256dh, auth } };
};
