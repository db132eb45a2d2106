import type { BrowserContext } from '@playwright/test';

// `data:` and `blob:` addresses have no host.
const OWN_HOSTS = ['127.0.0.1', 'localhost', ''];

/** Reports every uncaught error, and every request for anything beyond this machine. */
export function guard(context: BrowserContext, report: (fault: string) => void) {
  context.on('weberror', (event) => report(event.error().stack ?? event.error().message));
  context.on('request', (request) => {
    if (!OWN_HOSTS.includes(new URL(request.url()).hostname)) report(`Requested ${request.url()}`);
  });
}
