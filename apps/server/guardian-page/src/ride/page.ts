import type { ApproachWish } from '@pickup/core/contract/guardian-link';
import type { LinkView } from '@pickup/core/contract/link-view';
import { REFETCH_INTERVAL } from '@pickup/core/live/intervals';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { TEST_LINK_TOKEN } from '@pickup/core/test-link';
import { html, nothing, type TemplateResult } from 'lit-html';
import { createAction } from '../action.ts';
import { follow, type Followed } from '../follow.ts';
import {
  approachSwitches,
  awaiting,
  callButton,
  cautions,
  languageSwitch,
  notice,
} from '../parts.ts';
import { requestsTo } from '../request.ts';
import { t } from '../text/index.ts';
import { vanMap } from '../van-map.ts';
import { isVanFlowing, vanStream, type VanSource } from '../van-stream.ts';
import { absenceSection } from './absence.ts';
import { headline, routeLine, statusChip } from './route-line.ts';

const familyButton = (): TemplateResult =>
  html`<a class="button" href="/family">${t.ride.familyPage}</a>`;

function lifeOf({ ride }: LinkView): number {
  // After the ride, a correction can still put the child back aboard.
  if (ride.end) return MINUTE;
  // The stream ends at any tap for the child.
  return isVanFlowing() ? REFETCH_INTERVAL : 10 * SECOND;
}

/** The page behind a notice's link: one ride of one child. */
export function ridePage(): () => TemplateResult {
  const token = location.hash.slice(1);
  // A second link, opened in the same window, differs only in its fragment.
  window.addEventListener('hashchange', () => location.reload());
  if (token === TEST_LINK_TOKEN) return () => notice(t.ride.testPassed);

  const request = requestsTo('/ride', token);
  const link: Followed<LinkView> = follow<LinkView>({
    load: () => request('GET', link.view ? '/view?refresh' : '/view'),
    lifeOf,
    endsWith: 'not_found',
  });
  const moves: VanSource = {
    path: '/ride/van',
    token,
    onMove(van) {
      if (link.view) link.view.van = van;
    },
    onEnd: link.refresh,
  };
  const change = async (path: string, body: object): Promise<void> =>
    link.accept(await request('PUT', path, body));

  const absence = absenceSection((body) => change('/absence', body));
  const choosing = createAction();
  const choose = (wish: ApproachWish): unknown => choosing.run(() => change('/approach', wish));
  const approachSection = (wishes: ApproachWish[]): TemplateResult => html`
    <section>
      <h2>${t.approach.title}</h2>
      ${approachSwitches(wishes, choose)} ${choosing.outcome()}
    </section>
  `;

  return () => {
    const { view, state } = link;
    if (state === 'dead') return notice(t.ride.dead, familyButton());
    if (!view) return awaiting(state === 'unreachable', link.refresh);
    const now = link.now();
    const isWatching = typeof view.van !== 'string' || view.van === 'no_fix_yet';
    return html`
      <main>
        ${cautions(link)}
        <header>
          <div>
            <p class="soft">${view.academy.name}</p>
            <h1>${t.ride.student(view.student)}</h1>
          </div>
          ${statusChip(view.ride)}
        </header>
        ${headline(view, now)} ${isWatching ? vanStream(moves) : nothing}
        ${typeof view.van === 'string' ? nothing : vanMap(view.van, view.tiles, token, now, view.ride.to ?? '')}
        <section>${routeLine(view, now)} ${callButton(view.academy.phone)}</section>
        ${view.approach.length > 0 ? approachSection(view.approach) : nothing}
        ${view.days.length > 0 ? absence(view.days, now) : nothing}
        <footer>
          ${familyButton()}
          <p class="small soft">${t.ride.keepPrivate}</p>
          ${languageSwitch()}
        </footer>
      </main>
    `;
  };
}
