import type { Push } from '@pickup/core/pusher';

declare const self: ServiceWorkerGlobalScope;

function show({ title, body, tag }: Push): Promise<void> {
  // Without `renotify`, each later round would replace the first in silence.
  const options = { body, tag, icon: '/icons/192.png', renotify: true, requireInteraction: true };
  return self.registration.showNotification(title, options);
}

/** Alerts show on every screen, so any window of the app will do. */
async function openApp(): Promise<void> {
  const [open] = await self.clients.matchAll({ type: 'window' });
  await (open ? open.focus() : self.clients.openWindow('/'));
}

export function showPushes(): void {
  self.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(show(event.data.json() as Push));
  });
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openApp());
  });
}
