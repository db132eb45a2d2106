import { millisOf, SECOND } from '@pickup/core/seoul-time';
import { redraw } from './draw.ts';
import { isRefused } from './request.ts';

const WHILE_UNREACHABLE = 10 * SECOND;

export interface Followed<View> {
  state: 'connected' | 'unreachable' | 'dead';
  view: View | null;
  /** The server's time, since the phone's own clock may be wrong. */
  now: () => number;
  refresh: () => Promise<void>;
  /** Shows a view that came some other way, as in the answer to a change. */
  accept: (view: View) => void;
}

interface Source<View> {
  load: () => Promise<View>;
  /** How long a view stays fresh. */
  lifeOf: (view: View) => number;
  /** The refusal which means that there will be no more views. */
  endsWith: string;
}

/** Keeps a view up to date for as long as the page is in sight. */
export function follow<View extends { now: string }>(source: Source<View>): Followed<View> {
  const followed: Followed<View> = {
    state: 'connected',
    view: null,
    now: Date.now,
    refresh,
    accept,
  };
  let nextRefresh: number | undefined;

  function accept(view: View): void {
    if (followed.state === 'dead') return;
    followed.state = 'connected';
    // A slow refresh must not undo what a later change has shown.
    if (followed.view && view.now < followed.view.now) return;
    const skew = millisOf(view.now) - Date.now();
    followed.view = view;
    followed.now = () => Date.now() + skew;
  }

  function fail(error: unknown): void {
    if (isRefused(error, source.endsWith)) {
      followed.state = 'dead';
      followed.view = null;
    } else if (followed.state !== 'dead') {
      followed.state = 'unreachable';
    }
  }

  async function refresh(): Promise<void> {
    if (document.hidden || followed.state === 'dead') return;
    await source.load().then(accept, fail);
    const { state, view } = followed;
    const wait = state === 'connected' && view ? source.lifeOf(view) : WHILE_UNREACHABLE;
    window.clearTimeout(nextRefresh);
    nextRefresh = window.setTimeout(() => void refresh(), wait);
    redraw();
  }

  document.addEventListener('visibilitychange', () => void refresh());
  window.addEventListener('online', () => void refresh());
  queueMicrotask(() => void refresh());
  return followed;
}
