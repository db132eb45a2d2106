import type { ApproachWish } from '@pickup/core/contract/guardian-link';
import { addDays, seoulDay, type Day } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import { redraw } from './draw.ts';
import type { Followed } from './follow.ts';
import { icon } from './icons.ts';
import { language, LANGUAGE_NAMES, switchLanguage, t } from './text/index.ts';

export function dayName(day: Day, now: number): string {
  const today = seoulDay(now);
  if (day === today) return t.today;
  return day === addDays(today, 1) ? t.tomorrow : t.weekday(day);
}

export const caution = (text: string): TemplateResult =>
  html`<p class="caution" role="status">${icon('info')} ${text}</p>`;

export const cautions = ({
  state,
  view,
}: Pick<Followed<{ trial: boolean }>, 'state' | 'view'>): TemplateResult =>
  html`${view?.trial ? caution(t.trial) : nothing}
  ${state === 'unreachable' ? caution(t.reconnecting) : nothing}`;

export const callButton = (phone: string, label = t.call): TemplateResult | typeof nothing =>
  phone
    ? html`<a class="button" href="tel:${phone.replace(/[^\d+]/g, '')}"
        >${icon('phone')} ${label}</a
      >`
    : nothing;

export const switchRow = (label: string, on: boolean, flip: () => unknown): TemplateResult => html`
  <button class="row" role="switch" aria-checked=${on} @click=${flip}>
    ${label} <span class="switch"></span>
  </button>
`;

export const approachSwitches = (
  wishes: readonly ApproachWish[],
  choose: (wish: ApproachWish) => unknown,
): TemplateResult => html`
  <p class="small soft">${t.approach.hint}</p>
  <div>
    ${wishes.map(({ leg, wanted }) => switchRow(t.approach[leg], wanted, () => choose({ leg, wanted: !wanted })))}
  </div>
`;

export function languageSwitch(): TemplateResult {
  function onChange({ target }: Event): void {
    switchLanguage((target as HTMLSelectElement).value);
    redraw();
  }
  const options = Object.entries(LANGUAGE_NAMES).map(
    ([code, name]) =>
      html`<option value=${code} lang=${code} .selected=${code === language}>${name}</option>`,
  );
  return html`<label class="language"
    >${icon('globe')}<select aria-label=${t.language} @change=${onChange}>
      ${options}
    </select></label
  >`;
}

/** A page that has only one thing to say. */
export const notice = ([title, advice]: string[], more?: TemplateResult): TemplateResult => html`
  <main class="blank">
    ${icon('van')}
    <h1>${title}</h1>
    <p class="soft">${advice}</p>
    ${more} ${languageSwitch()}
  </main>
`;

/** What stands in for a view that has not come. */
export const awaiting = (failed: boolean, retry: () => unknown): TemplateResult =>
  failed
    ? notice(t.unreachable, html`<button class="button next" @click=${retry}>${t.retry}</button>`)
    : html`<main class="blank">
        ${icon('van')}
        <p class="soft" role="status">${t.loading}</p>
      </main>`;
