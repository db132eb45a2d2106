import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import type * as Twin from './service-worker';

/** A page may stay open for weeks. It moves to a new release only while nobody is using it. */
function followReleases(registration: ServiceWorkerRegistration): void {
  let usedAt = Date.now();
  for (const type of ['pointerdown', 'keydown', 'click', 'wheel', 'visibilitychange']) {
    addEventListener(type, () => (usedAt = Date.now()), { capture: true, passive: true });
  }

  // The first worker to take over brings the release that is already running.
  let hadWorker = navigator.serviceWorker.controller !== null;
  let outdated = false;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    outdated = hadWorker;
    hadWorker = true;
  });

  setInterval(() => {
    // A sheet may hold a half-filled form.
    const unused = Date.now() - usedAt >= HOUR && !document.querySelector('[role=dialog]');
    if (outdated && unused) location.reload();
    else void Promise.allSettled([registration.update()]);
  }, 10 * MINUTE);
}

export const startServiceWorker: typeof Twin.startServiceWorker = () => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A private window may refuse, and the app then needs a signal to open.
  void Promise.allSettled([navigator.serviceWorker.register('/service-worker.js')]);
  void navigator.serviceWorker.ready.then(followReleases);
};
