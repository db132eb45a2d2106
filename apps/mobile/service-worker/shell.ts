import { addRoute, matchPrecache, precache, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** The app's own files, which scripts/build/service-worker.ts lists. Nothing else is ever cached. */
declare const SHELL_FILES: PrecacheEntry[];

/** The server draws these itself, so the app is no substitute for them. */
const SERVER_PAGES = /^\/(api|ride|family|trial|healthz|metrics)([/?]|$)/;

/** In a car park a request more often hangs than fails. */
const PATIENCE_MS = 2000;

/** The server comes first, so that a reload always brings its release and its security headers. */
async function openScreen({ request }: { request: Request }): Promise<Response> {
  const fresh = fetch(request);
  const timely = await Promise.race([
    fresh.catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null)),
  ]);
  if (timely && timely.status < 500) return timely;
  return (await matchPrecache('/index.html')) ?? fresh;
}

/** Lets every screen open with no signal. */
export function keepShell(): void {
  precache(SHELL_FILES);
  // The first route that matches answers, and the files' own route would take `/` as well.
  registerRoute(new NavigationRoute(openScreen, { denylist: [SERVER_PAGES] }));
  addRoute();
}
