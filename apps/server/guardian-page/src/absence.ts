import type { LinkView, RideDay } from '@pickup/core/contract/link-view';
import { koreanDate, koreanDay, koreanWeekday } from '@pickup/core/families/korean-day';
import { addDays, seoulDay, type Day } from '@pickup/core/seoul-time';
import { html, type TemplateResult } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import type { Link } from './link.ts';

const CONFIRMATION = '보호자 모두에게 확인 메시지를 보내 드립니다.';

function dayName(day: Day, today: Day): string {
  if (day === today) return '오늘';
  return day === addDays(today, 1) ? '내일' : `${koreanWeekday(day)}요일`;
}

export function absenceSection(link: Link, redraw: () => void): (view: LinkView) => TemplateResult {
  const ticked = new Set<Day>();
  let saving = false;
  let success: string | null = null;
  let failure: string | null = null;

  function tick(day: Day): void {
    if (!ticked.delete(day)) ticked.add(day);
    redraw();
  }

  async function say(days: Day[], absent: boolean): Promise<void> {
    if (saving) return;
    [saving, success, failure] = [true, null, null];
    redraw();
    failure = await link.change('absence', { days, absent });
    if (!failure) {
      for (const day of days) ticked.delete(day);
      success = `${absent ? '학원에 알렸습니다.' : '결석을 취소했습니다.'} ${CONFIRMATION}`;
    }
    saving = false;
    redraw();
  }

  // An absent day keeps its place, so that no day moves under the finger.
  const dayBox = ({ day, state }: RideDay): TemplateResult => html`
    <button
      class="day"
      role="checkbox"
      aria-checked=${state === 'riding' && ticked.has(day)}
      ?disabled=${state !== 'riding'}
      @click=${() => tick(day)}
    >
      <span class="strong"
        >${state === 'riding' ? dayName(day, seoulDay(link.now())) : '결석'}</span
      >
      <span class="small">${koreanDate(day)}</span>
    </button>
  `;

  const undoButton = (day: Day): TemplateResult => html`
    <button
      class="button"
      aria-label="${koreanDay(day)} 결석 취소"
      @click=${() => say([day], false)}
    >
      결석 취소
    </button>
  `;

  const absenceRow = ({ day, state }: RideDay): TemplateResult => html`
    <li class="row">
      <span class="strong">${koreanDay(day)} 결석</span>
      ${state === 'absent' ? undoButton(day) : html`<span class="small soft">학원에서 등록</span>`}
    </li>
  `;

  return ({ days }) => {
    if (days.length === 0) return html``;
    const chosen = days
      .filter(({ day, state }) => state === 'riding' && ticked.has(day))
      .map(({ day }) => day);
    const absences = days.filter(({ state }) => state !== 'riding');
    return html`
      <section>
        <h2>결석 알리기</h2>
        <p class="small soft" id="which-days">차량을 타지 않는 날을 모두 골라 주세요.</p>
        <div class="days" role="group" aria-labelledby="which-days">${days.map(dayBox)}</div>
        <button
          class="button next"
          ?disabled=${chosen.length === 0}
          aria-busy=${saving}
          @click=${() => say(chosen, true)}
        >
          ${chosen.length > 0 ? `결석 알리기 (${chosen.length}일)` : '결석 알리기'}
        </button>
        <ul ?hidden=${absences.length === 0}>
          ${repeat(absences, ({ day }) => day, absenceRow)}
        </ul>
        <p class="success" role="alert" ?hidden=${!success}>${success}</p>
        <p class="failure" role="alert" ?hidden=${!failure}>${failure}</p>
      </section>
    `;
  };
}
