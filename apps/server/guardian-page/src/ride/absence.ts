import type { AbsenceChange } from '@pickup/core/contract/guardian-link';
import type { RideDay } from '@pickup/core/contract/link-view';
import type { Day } from '@pickup/core/seoul-time';
import { html, type TemplateResult } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import { createAction } from '../action.ts';
import { redraw } from '../draw.ts';
import { dayName } from '../parts.ts';
import { t } from '../text/index.ts';

export function absenceSection(
  change: (body: AbsenceChange) => Promise<void>,
): (days: RideDay[], now: number) => TemplateResult {
  const ticked = new Set<Day>();
  const saying = createAction();

  function tick(day: Day): void {
    if (!ticked.delete(day)) ticked.add(day);
    redraw();
  }

  const say = (days: RideDay[], absent: boolean): Promise<void> =>
    saying.run(async () => {
      await change({ days: days.map(({ day }) => day), absent });
      for (const { day } of days) ticked.delete(day);
      if (days.some(({ mustCall }) => mustCall)) return t.absence.late;
      return absent ? t.absence.reported : t.absence.undone;
    });

  // An absent day keeps its place, so that no day moves under the finger.
  const dayBox = ({ day, state }: RideDay, now: number): TemplateResult => html`
    <button
      class="day"
      role="checkbox"
      aria-checked=${state === 'riding' && ticked.has(day)}
      ?disabled=${state !== 'riding'}
      @click=${() => tick(day)}
    >
      <span class="strong">${state === 'riding' ? dayName(day, now) : t.ride.absent}</span>
      <span class="small">${t.date(day)}</span>
    </button>
  `;

  const undoButton = (absence: RideDay): TemplateResult => html`
    <button
      class="button"
      aria-label="${t.day(absence.day)} ${t.ride.undo}"
      @click=${() => say([absence], false)}
    >
      ${t.ride.undo}
    </button>
  `;

  const absenceRow = (absence: RideDay): TemplateResult => html`
    <li class="row">
      <span class="strong">${t.day(absence.day)} ${t.ride.absent}</span>
      ${absence.state === 'absent' ? undoButton(absence) : html`<span class="small soft">${t.absence.byAcademy}</span>`}
    </li>
  `;

  return (days, now) => {
    const chosen = days.filter(({ day, state }) => state === 'riding' && ticked.has(day));
    const absences = days.filter(({ state }) => state !== 'riding');
    return html`
      <section>
        <h2>${t.ride.absence}</h2>
        <p class="small soft" id="which-days">${t.ride.whichDays}</p>
        <div class="days" role="group" aria-labelledby="which-days">
          ${days.map((day) => dayBox(day, now))}
        </div>
        <button
          class="button next"
          ?disabled=${chosen.length === 0}
          aria-busy=${saying.busy}
          @click=${() => say(chosen, true)}
        >
          ${chosen.length > 0 ? t.ride.report(chosen.length) : t.ride.absence}
        </button>
        <ul ?hidden=${absences.length === 0}>
          ${repeat(absences, ({ day }) => day, absenceRow)}
        </ul>
        ${saying.outcome()}
      </section>
    `;
  };
}
