import type { FamilyView } from '@pickup/core/contract/family';
import type { TemplateResult } from 'lit-html';
import { redraw } from '../draw.ts';
import { awaiting } from '../parts.ts';
import { requestsTo } from '../request.ts';
import { recall, remember } from '../storage.ts';
import { changeScreen } from './change.ts';
import { FAMILY_API, openFamily, type Family } from './family.ts';
import { signInScreen } from './sign-in.ts';
import { TABS, tabsScreen, type Tab } from './tabs.ts';

type Screen = () => TemplateResult;

const invitationInFragment = (): string | undefined => /^#([\w-]{43})$/.exec(location.hash)?.[1];

/** A guardian's lasting page. The fragment names the screen, or else is an invitation's token. */
export function familyPage(): Screen {
  const request = requestsTo(FAMILY_API);
  let token = recall('family.token');
  let family = token ? openFamily(token) : null;
  /** With no token stored, the server may still know the browser by its cookie. */
  let resuming: 'waiting' | 'failed' | 'done' = token ? 'done' : 'waiting';
  let tab: Tab = 'today';
  /** A form keeps what was chosen in it until the fragment changes. */
  let form: Screen | undefined;

  function arrive(): void {
    form = undefined;
    tab = TABS.find((name) => location.hash === `#${name}`) ?? tab;
    redraw();
    window.scrollTo(0, 0);
    void tryInvitation();
  }

  function returnToTab(): void {
    history.replaceState(null, '', `#${tab}`);
    arrive();
  }

  function keep(newToken: string): void {
    token = newToken;
    remember('family.token', token);
    family = openFamily(token);
  }

  async function resume(): Promise<void> {
    try {
      const { accessToken } = await request<{ accessToken: string | null }>('GET', '/session');
      if (accessToken && !family) keep(accessToken);
      resuming = 'done';
    } catch {
      resuming = 'failed';
    }
    arrive();
  }

  function onSignedIn(newToken: string): void {
    // The sign-in that this one replaces runs out by itself if it cannot be ended now.
    const replaced = family?.overview.view?.signIns.find(({ current }) => current);
    if (replaced) void family?.change('DELETE', `/sign-ins/${replaced.id}`).catch(() => undefined);
    keep(newToken);
    tab = 'today';
    returnToTab();
  }

  function forgetIfEnded(): void {
    if (family?.today.state !== 'dead' && family?.overview.state !== 'dead') return;
    // Another window may have signed in afresh.
    if (recall('family.token') === token) remember('family.token', null);
    family = null;
    form = undefined;
  }

  function formFor(signedIn: Family, view: FamilyView, fragment: string): Screen | undefined {
    if (fragment === 'add') return signInScreen({ adding: true, onSignedIn });
    const [, childId, dayId] = fragment.split('/');
    const child = view.children.find(({ id }) => id === childId);
    const day = child?.days.find((it) => it.day === dayId);
    return child && day && changeScreen(signedIn, child, day, returnToTab);
  }

  /** A guardian comes back by the invitation that they used, so only a fresh one leads anywhere. */
  async function tryInvitation(): Promise<void> {
    const invitation = invitationInFragment();
    if (!invitation || !family) return;
    const isFresh = await request('POST', '/invitation', { invitation }).then(
      () => true,
      () => false,
    );
    if (isFresh) form = signInScreen({ invitation, adding: true, onSignedIn });
    redraw();
  }

  window.addEventListener('hashchange', arrive);
  // What came of the last press stays in sight until the next.
  document.addEventListener('click', () => family?.action.clear(), { capture: true });
  if (token) arrive();
  else void resume();

  return () => {
    forgetIfEnded();
    if (!family) {
      if (resuming !== 'done') return awaiting(resuming === 'failed', resume);
      form ??= signInScreen({ invitation: invitationInFragment(), onSignedIn });
      return form();
    }
    const { today, overview } = family;
    if (!today.view || !overview.view) {
      const failed = today.state === 'unreachable' || overview.state === 'unreachable';
      return awaiting(failed, () => Promise.all([today.refresh(), overview.refresh()]));
    }
    form ??= formFor(family, overview.view, location.hash.slice(1));
    return form ? form() : tabsScreen(family, tab, overview.view, today.view);
  };
}
