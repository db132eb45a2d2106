import type { FamilyChild } from '@pickup/core/contract/family';
import { html, type TemplateResult } from 'lit-html';
import { redraw } from '../draw.ts';
import { dayName } from '../parts.ts';
import { t } from '../text/index.ts';
import { changeButton } from './change.ts';
import { dayList, daysOf } from './day.ts';
import type { Family } from './family.ts';

const WEEK = 7;
let firstShown = 0;

function turnBy(days: number): void {
  firstShown += days;
  redraw();
  window.scrollTo(0, 0);
}

export function weekTab(family: Family, child: FamilyChild): TemplateResult {
  const now = family.today.now();
  const coming = daysOf(child, family.today.view?.rides ?? []);
  const days = coming.slice(firstShown, firstShown + WEEK).map(
    (day) => html`
      <section class="tight" aria-label=${t.day(day.day)}>
        <div class="heading">
          <h2>${dayName(day.day, now)} <span class="small soft">${t.date(day.day)}</span></h2>
          ${changeButton(child, day)}
        </div>
        ${dayList(family, child, day)}
      </section>
    `,
  );
  return html`
    ${days}
    <div class="pager">
      <button class="button" ?disabled=${firstShown === 0} @click=${() => turnBy(-WEEK)}>
        ${t.week.earlier}
      </button>
      <button
        class="button"
        ?disabled=${firstShown + WEEK >= child.days.length}
        @click=${() => turnBy(WEEK)}
      >
        ${t.week.later}
      </button>
    </div>
  `;
}
