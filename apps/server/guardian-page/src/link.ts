import type { AbsenceChange, ApproachWish } from '@pickup/core/contract/guardian-link';
import type { LinkView } from '@pickup/core/contract/link-view';
import type { ErrorCatalogue } from '@pickup/core/errors/catalogue';
import { generalErrors } from '@pickup/core/errors/general';
import { guardianErrors } from '@pickup/core/errors/guardian';
import { millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';

const TIMEOUT = 8 * SECOND;
const WHILE_RIDING = 10 * SECOND;
/** A correction can still put the child back aboard. */
const AFTER_THE_RIDE = MINUTE;

const REFUSALS: ErrorCatalogue = { ...generalErrors, ...guardianErrors };

interface Changes {
  absence: AbsenceChange;
  approach: ApproachWish;
}

export interface Link {
  state: 'connected' | 'unreachable' | 'dead';
  view: LinkView | null;
  /** The server's time, since the phone's own clock may be wrong. */
  now: () => number;
  refresh: () => Promise<void>;
  /** Resolves to what went wrong, in words, or to null. */
  change: <What extends keyof Changes>(what: What, body: Changes[What]) => Promise<string | null>;
}

/** Keeps a link's view up to date for as long as the page is in sight. */
export function followLink(token: string, onChange: () => void): Link {
  const link: Link = { state: 'connected', view: null, now: Date.now, refresh, change: ask };
  let nextRefresh: number | undefined;

  function accept(view: LinkView): void {
    link.state = 'connected';
    // A slow refresh must not undo what a later change has shown.
    if (link.view && view.now < link.view.now) return;
    const skew = millisOf(view.now) - Date.now();
    link.view = view;
    link.now = () => Date.now() + skew;
  }

  async function ask(path: string, body?: object): Promise<string | null> {
    const giveUp = new AbortController();
    window.setTimeout(() => giveUp.abort(), TIMEOUT);
    try {
      const response = await fetch(`/ride/${path}`, {
        method: body ? 'PUT' : 'GET',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: giveUp.signal,
      });
      if (response.ok) {
        accept((await response.json()) as LinkView);
        return null;
      }
      const { code } = (await response.json()) as { code: string };
      if (code === 'not_found') Object.assign(link, { state: 'dead', view: null });
      else if (!body) link.state = 'unreachable';
      return (REFUSALS[code] ?? generalErrors.internal).ko;
    } catch {
      if (link.state !== 'dead') link.state = 'unreachable';
      return '연결이 끊겨 결과를 확인하지 못했습니다. 다시 시도해 주세요.';
    } finally {
      onChange();
    }
  }

  async function refresh(): Promise<void> {
    if (document.hidden || link.state === 'dead') return;
    await ask(link.view ? 'view?refresh' : 'view');
    const settled = link.state === 'connected' && link.view?.ride.end;
    window.clearTimeout(nextRefresh);
    nextRefresh = window.setTimeout(() => void refresh(), settled ? AFTER_THE_RIDE : WHILE_RIDING);
  }

  document.addEventListener('visibilitychange', () => void refresh());
  window.addEventListener('online', () => void refresh());
  void refresh();
  return link;
}
