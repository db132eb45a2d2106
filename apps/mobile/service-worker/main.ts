import { showPushes } from './push.ts';
import { keepShell } from './shell.ts';

declare const self: ServiceWorkerGlobalScope;

keepShell();
showPushes();

// A phone's tab may never be closed, so a new release does not wait for that. This reloads no page.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
